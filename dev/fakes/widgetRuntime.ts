import { mapValues, zipObject } from 'es-toolkit';

import { buildLayoutSource } from '../../src/widgetLayouts/buildLayoutSource';
import type { WidgetPlatform } from '../../src/widgetLayouts/widgetCatalog';
import type { ViewNode } from '../widgetGallery/viewTree';
import type { RenderRequest } from '../widgetGallery/widgetHost';

// A stand-in for the runtime of expo-widgets, which takes a Metro build. `npm run check:native` uses the real one.

/** The names that @expo/ui gives to each modifier's arguments. `null` stands for a single object argument. */
const MODIFIER_PARAMETERS: Record<WidgetPlatform, Record<string, string[] | null>> = {
  ios: {
    accessibilityHidden: [],
    accessibilityLabel: ['label'],
    aspectRatio: null,
    background: ['color'],
    clipShape: ['shape', 'cornerRadius'],
    containerBackground: ['color', 'container'],
    font: null,
    foregroundStyle: ['color'],
    frame: null,
    lineLimit: ['limit'],
    minimumScaleFactor: ['factor'],
    multilineTextAlignment: ['alignment'],
    padding: null,
    privacySensitive: [],
    resizable: [],
    strikethrough: null,
    widgetAccentedRenderingMode: ['renderingMode'],
    widgetURL: ['url'],
  },
  android: {
    background: ['color'],
    cornerRadius: ['radius'],
    fillMaxHeight: [],
    fillMaxSize: [],
    fillMaxWidth: [],
    height: ['height'],
    openURL: ['url'],
    padding: ['start', 'top', 'end', 'bottom'],
    paddingAll: ['all'],
    size: ['width', 'height'],
    width: ['width'],
  },
};

const VIEW_NAMES: Record<WidgetPlatform, string[]> = {
  ios: [
    'AccessoryWidgetBackground',
    'Capsule',
    'HStack',
    'Image',
    'Link',
    'Rectangle',
    'Spacer',
    'VStack',
    'ZStack',
  ],
  android: ['Box', 'Column', 'Image', 'LinearProgressIndicator', 'Row', 'Spacer'],
};

type NodeProps = ViewNode['props'];

function createNode(type: string | ((props: NodeProps) => ViewNode), props: NodeProps): ViewNode {
  return typeof type === 'string' ? { type, props } : type(props);
}

function createGlobals(platform: WidgetPlatform) {
  return {
    ...Object.fromEntries(VIEW_NAMES[platform].map((name) => [name, `${name}View`])),
    ...mapValues(MODIFIER_PARAMETERS[platform], (names, $type) => (...values: object[]) => ({
      $type,
      ...(names ? zipObject(names, values) : values[0]),
    })),
    Text: ({ children, style, ...props }: NodeProps & { style?: object }) =>
      createNode('TextView', { ...props, ...style, text: children }),
  };
}

/** Evaluates the same layout source as a phone does, and returns its view tree. */
export function renderLayout({
  definition,
  platform,
  props,
  environment,
  timestamp,
}: RenderRequest): ViewNode {
  const source = buildLayoutSource(definition, platform);
  const createLayout = new Function(
    'globalThis',
    'Date',
    '_jsx',
    '_jsxs',
    '_jsxDEV',
    '_jsxFileName',
    `return ${source}`,
  );
  const layout = createLayout(
    createGlobals(platform),
    { now: () => timestamp },
    createNode,
    createNode,
    createNode,
  );
  const date = environment.timestamp === undefined ? undefined : new Date(environment.timestamp);
  return layout(props, { ...environment, date });
}
