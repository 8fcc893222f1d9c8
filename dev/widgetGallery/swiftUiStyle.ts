import type { CSSProperties } from 'react';

import { listChildNodes, type ViewModifier, type ViewNode } from './viewTree';

const FONT_WEIGHTS: Record<string, number> = { regular: 400, semibold: 600, bold: 700 };
const START_ALIGNMENTS = { x: ['leading', 'topLeading'], y: ['top', 'topLeading'] };

/** Approximates a SwiftUI view with flexbox. A length of `100%` means that the view takes the space left. */
export function getSwiftUiStyle(node: ViewNode): CSSProperties {
  const modifiers = node.props.modifiers ?? [];
  return Object.assign(getViewStyle(node), ...modifiers.map((modifier) => getModifierStyle(modifier, node)));
}

function getViewStyle(node: ViewNode): CSSProperties {
  const [firstChild, ...otherChildren] = listChildNodes(node);
  const length = otherChildren.some((child) => child.type === 'SpacerView') ? '100%' : undefined;
  const gap = Math.max(0, Number(node.props.spacing ?? 0));
  switch (node.type) {
    case 'HStackView':
      return {
        flexDirection: 'row',
        gap,
        alignItems: getAlignment(node.props.alignment, 'y'),
        width: length,
      };
    case 'VStackView':
      return {
        flexDirection: 'column',
        gap,
        alignItems: getAlignment(node.props.alignment, 'x'),
        height: length,
        width: length,
      };
    case 'ZStackView':
      return { position: 'relative', width: '100%', height: '100%' };
    case 'AccessoryWidgetBackgroundView':
      return { position: 'absolute', inset: 0, background: '#ffffff2e' };
    case 'LinkView': {
      const { width, height } = firstChild ? getSwiftUiStyle(firstChild) : {};
      return { width, height };
    }
    case 'SpacerView':
      return { flex: 1 };
    case 'CapsuleView':
      return { background: 'currentcolor', borderRadius: 999 };
    case 'RectangleView':
      return { background: 'currentcolor', width: '100%', height: '100%', marginRight: -1 };
    default:
      return {};
  }
}

function getModifierStyle(modifier: ViewModifier, node: ViewNode): CSSProperties {
  switch (modifier.$type) {
    case 'frame':
      return getFrameStyle(modifier, node);
    case 'padding':
      return { padding: `${modifier.all ?? modifier.vertical}px ${modifier.all ?? modifier.horizontal}px` };
    case 'background':
    case 'containerBackground':
      return { background: String(modifier.color) };
    case 'foregroundStyle':
      return { color: String(modifier.color) };
    case 'clipShape':
      return { overflow: 'hidden', borderRadius: Number(modifier.cornerRadius ?? 999) };
    case 'font':
      return { fontSize: Number(modifier.size), fontWeight: FONT_WEIGHTS[String(modifier.weight)] };
    case 'multilineTextAlignment':
      return { textAlign: 'center', whiteSpace: 'normal' };
    case 'strikethrough':
      return { textDecoration: 'line-through' };
    default:
      return {};
  }
}

function getFrameStyle(
  { width, maxWidth, height, maxHeight, alignment }: ViewModifier,
  node: ViewNode,
): CSSProperties {
  const justifyContent = getAlignment(alignment, node.type === 'HStackView' ? 'x' : 'y');
  if (maxWidth) return { justifyContent, width: '100%' };
  if (maxHeight) return { justifyContent, height: '100%' };
  if (width && height) return { width: Number(width), height: Number(height) };
  return width ? { justifyContent, width: Number(width) } : { justifyContent, height: Number(height) };
}

function getAlignment(alignment: unknown, axis: 'x' | 'y'): string {
  return START_ALIGNMENTS[axis].includes(String(alignment)) ? 'flex-start' : 'center';
}
