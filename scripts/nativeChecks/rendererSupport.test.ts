import { listRenderErrors, readRendererSupport } from './rendererSupport';
import type { ViewNode } from '../../dev/widgetGallery/viewTree';

function createNode(type: string, modifierTypes: string[] = [], children: ViewNode[] = []): ViewNode {
  return { type, props: { modifiers: modifierTypes.map(($type) => ({ $type })), children } };
}

function listIosErrors(child: ViewNode): string[] {
  const root = createNode('ZStackView', ['containerBackground', 'widgetURL'], [child]);
  return listRenderErrors(root, readRendererSupport('ios'));
}

function listAndroidErrors(children: ViewNode[]): string[] {
  const root = createNode('BoxView', ['background', 'openURL'], children);
  return listRenderErrors(root, readRendererSupport('android'));
}

test('accepts a supported node and modifier', () => {
  expect(listIosErrors(createNode('TextView', ['font']))).toEqual([]);
});

test('rejects a grid, which the iOS renderer leaves blank', () => {
  expect(listIosErrors(createNode('GridView'))).toEqual(['Unsupported node GridView']);
});

test('rejects an iOS root without a container background', () => {
  const root = createNode('ZStackView', ['widgetURL']);

  expect(listRenderErrors(root, readRendererSupport('ios'))).toEqual([
    'The root has no containerBackground modifier',
  ]);
});

test('rejects a weight, which the Android renderer ignores', () => {
  expect(listAndroidErrors([createNode('TextView', ['weight'])])).toEqual(['Unsupported modifier weight']);
});

test('rejects an eleventh child on Android', () => {
  const children = Array.from({ length: 11 }, () => createNode('TextView'));

  expect(listAndroidErrors(children)).toEqual(['BoxView has more than 10 children']);
});
