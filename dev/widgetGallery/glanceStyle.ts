import type { CSSProperties } from 'react';

import type { ViewModifier, ViewNode } from './viewTree';

const BOX_ALIGNMENTS: Record<string, CSSProperties> = {
  center: { justifyContent: 'center', alignItems: 'center' },
  centerEnd: { justifyContent: 'flex-end', alignItems: 'center' },
  bottomStart: { alignItems: 'flex-end' },
};

/** Approximates a Glance view with flexbox. A length of `100%` means that the view takes the space left. */
export function getGlanceStyle(node: ViewNode): CSSProperties {
  const modifierStyles = (node.props.modifiers ?? []).map(getModifierStyle);
  return Object.assign(
    { overflow: 'clip', overflowClipMargin: 'content-box' },
    getViewStyle(node),
    ...modifierStyles,
  );
}

function getViewStyle({ type, props }: ViewNode): CSSProperties {
  switch (type) {
    case 'BoxView':
      return BOX_ALIGNMENTS[String(props.contentAlignment)] ?? {};
    case 'RowView':
      return {
        flexDirection: 'row',
        justifyContent: getAlignment(props.horizontalArrangement),
        alignItems: getAlignment(props.verticalAlignment),
      };
    case 'ColumnView':
      return {
        flexDirection: 'column',
        justifyContent: getAlignment(props.verticalArrangement),
        alignItems: getAlignment(props.horizontalAlignment),
      };
    case 'TextView':
      return {
        color: String(props.color),
        fontSize: Number(props.fontSize),
        fontWeight: String(props.fontWeight),
        // A TextView adds font padding above and below its line.
        lineHeight: 1.33,
        textAlign: props.textAlign === 'center' ? 'center' : 'start',
        textDecoration: props.textDecoration === 'lineThrough' ? 'line-through' : 'none',
        whiteSpace: props.maxLines === 1 ? 'nowrap' : 'normal',
      };
    case 'LinearProgressIndicatorView':
      return {
        background: `linear-gradient(to right, ${props.color} ${Number(props.progress) * 100}%, ${props.trackColor} 0)`,
      };
    default:
      return {};
  }
}

function getModifierStyle(modifier: ViewModifier): CSSProperties {
  const styles: Record<string, CSSProperties> = {
    background: { background: String(modifier.color) },
    cornerRadius: { borderRadius: Number(modifier.radius) },
    fillMaxHeight: { height: '100%' },
    fillMaxSize: { width: '100%', height: '100%' },
    fillMaxWidth: { width: '100%' },
    height: { height: Number(modifier.height) },
    padding: { padding: `${modifier.top}px ${modifier.end}px ${modifier.bottom}px ${modifier.start}px` },
    paddingAll: { padding: Number(modifier.all) },
    size: { width: Number(modifier.width), height: Number(modifier.height) },
    width: { width: Number(modifier.width) },
  };
  return styles[modifier.$type] ?? {};
}

function getAlignment(alignment: unknown): string {
  return alignment === 'center' ? 'center' : 'flex-start';
}
