import { PROJECT_DIRECTORY, readTextFile } from './expoCommands';
import { listMatches } from './listMatches';
import { findModifier, listChildNodes, listNodes, type ViewNode } from '../../dev/widgetGallery/viewTree';
import type { WidgetPlatform } from '../../src/widgetLayouts/widgetCatalog';

/** Glance drops the children of a row, column or box after this many. */
const GLANCE_MAX_CHILD_COUNT = 10;

export interface RendererSupport {
  nodeTypes: string[];
  modifierTypes: string[];
  requiredRootModifierTypes: string[];
  maxChildCount: number;
}

/** Reads what the native renderer supports from the installed Swift and Kotlin sources. */
export function readRendererSupport(platform: WidgetPlatform): RendererSupport {
  return platform === 'ios' ? readSwiftUiSupport() : readGlanceSupport();
}

/** Describes each part of `root` that a release build would leave blank or ignore. */
export function listRenderErrors(root: ViewNode, support: RendererSupport): string[] {
  const nodes = listNodes(root);
  return [
    ...support.requiredRootModifierTypes
      .filter((type) => !findModifier(root, type))
      .map((type) => `The root has no ${type} modifier`),
    ...nodes
      .filter(({ type }) => !support.nodeTypes.includes(type))
      .map(({ type }) => `Unsupported node ${type}`),
    ...nodes
      .flatMap((node) => node.props.modifiers ?? [])
      .filter(({ $type }) => !support.modifierTypes.includes($type))
      .map(({ $type }) => `Unsupported modifier ${$type}`),
    ...nodes
      .filter((node) => listChildNodes(node).length > support.maxChildCount)
      .map(({ type }) => `${type} has more than ${support.maxChildCount} children`),
  ];
}

function readSwiftUiSupport(): RendererSupport {
  const modifierSource =
    readPackageFile('@expo/ui/ios/Modifiers/ViewModifierRegistry.swift') +
    readPackageFile('expo-widgets/ios/Widgets/WidgetModifiers.swift');
  const rendererSource = readPackageFile('expo-widgets/ios/Widgets/ViewRenderer.swift');
  return {
    nodeTypes: listMatches(rendererSource.replace(/#if DEBUG.*?#else/s, ''), /case "([\w.]+)":/g),
    modifierTypes: listMatches(modifierSource, /register\("(\w+)"/g).concat(
      // ImageView applies these two itself, so the registry does not list them.
      ['resizable', 'widgetAccentedRenderingMode'],
    ),
    requiredRootModifierTypes: ['containerBackground', 'widgetURL'],
    maxChildCount: Infinity,
  };
}

function readGlanceSupport(): RendererSupport {
  const source = readPackageFile(
    'expo-widgets/android/src/main/java/expo/modules/widgets/ExpoWidgetEmittableTree.kt',
  );
  return {
    nodeTypes: listMatches(source, /"(\w+View)" -> listOf/g),
    modifierTypes: listMatches(source, /"(\w+)" -> asRecord/g),
    requiredRootModifierTypes: ['background', 'openURL'],
    maxChildCount: GLANCE_MAX_CHILD_COUNT,
  };
}

function readPackageFile(filePath: string): string {
  return readTextFile(PROJECT_DIRECTORY, 'node_modules', filePath);
}
