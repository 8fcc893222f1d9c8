import type { CSSProperties } from 'react';

import { findModifier, listChildNodes, type ViewNode } from './viewTree';

interface NodeViewProps {
  node: ViewNode;
  getStyle: (node: ViewNode) => CSSProperties;
  /** Object URLs by file URI. */
  imageUrls: Record<string, string>;
  isInColumn?: boolean;
}

/** Draws a native view and its descendants as HTML. */
export function NodeView({ node, getStyle, imageUrls, isInColumn }: NodeViewProps) {
  const viewStyle = getStyle(node);
  const mainLength = isInColumn ? viewStyle.height : viewStyle.width;
  const canShrink = !isInColumn && mainLength === undefined;
  const fixedFlex = canShrink ? 'initial' : 'none';
  const style = { flex: mainLength === '100%' ? 1 : fixedFlex, ...viewStyle };

  if (node.type === 'TextView') {
    return (
      <span style={style} ref={findModifier(node, 'minimumScaleFactor') && shrinkTextToFit}>
        {String(node.props.text)}
      </span>
    );
  }
  if (node.type === 'ImageView') {
    const { uiImage, source } = node.props as { uiImage?: string; source?: { uri: string } };
    return <img alt="" style={style} src={imageUrls[uiImage ?? source?.uri ?? '']} />;
  }
  return (
    <div style={style}>
      {listChildNodes(node).map((child, index) => (
        <NodeView
          key={index}
          node={child}
          getStyle={getStyle}
          imageUrls={imageUrls}
          isInColumn={style.flexDirection === 'column'}
        />
      ))}
    </div>
  );
}

function shrinkTextToFit(element: HTMLElement | null): void {
  if (!element || element.scrollWidth <= element.clientWidth) return;
  const fontSize = (parseFloat(element.style.fontSize) * element.clientWidth) / element.scrollWidth;
  element.style.fontSize = `${Math.floor(fontSize)}px`;
}
