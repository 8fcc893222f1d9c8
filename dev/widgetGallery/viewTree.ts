/** A modifier as @expo/ui passes it to the native renderer. */
export interface ViewModifier {
  $type: string;
  [parameter: string]: unknown;
}

/** A view as the widget runtime passes it to the native renderer. */
export interface ViewNode {
  type: string;
  props: { modifiers?: ViewModifier[]; children?: unknown; [name: string]: unknown };
}

export function listChildNodes(node: ViewNode): ViewNode[] {
  const children: unknown[] = [node.props.children].flat(Infinity);
  return children.filter((child): child is ViewNode => typeof child === 'object' && child !== null);
}

/** Returns `node` and its descendants, in document order. */
export function listNodes(node: ViewNode): ViewNode[] {
  return [node, ...listChildNodes(node).flatMap(listNodes)];
}

export function findModifier(node: ViewNode, type: string): ViewModifier | undefined {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

export function listTexts(root: ViewNode): string[] {
  return listNodes(root)
    .map((node) => node.props.text)
    .filter((text) => typeof text === 'string');
}

export function listUrls(root: ViewNode): string[] {
  return listNodes(root)
    .map(
      (node) =>
        node.props.destination ?? (findModifier(node, 'widgetURL') ?? findModifier(node, 'openURL'))?.url,
    )
    .filter((url) => typeof url === 'string');
}
