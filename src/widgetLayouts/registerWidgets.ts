import { createWidget } from 'expo-widgets';

import { buildLayoutSource } from './buildLayoutSource';
import type { WidgetProps } from './layoutTypes';
import { listWidgetDefinitions, type WidgetPlatform } from './widgetCatalog';

/** `createWidget` declares a function, and at run time receives the source text that Babel made of it. */
type Layout = Parameters<typeof createWidget<WidgetProps>>[1];

/** Stores the layout of each widget of `platform` in the shared container. */
export function registerWidgets(platform: WidgetPlatform) {
  return listWidgetDefinitions(platform).map((definition) => {
    const layout = buildLayoutSource(definition, platform) as unknown as Layout;
    return { name: definition.name, widget: createWidget(definition.name, layout) };
  });
}
