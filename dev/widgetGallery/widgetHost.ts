import type { WidgetEnvironment } from 'expo-widgets';

import type { ColorScheme } from '../../src/domain/settings';
import type { WidgetSnapshot } from '../../src/services/widgetSnapshot';
import type { WidgetProps } from '../../src/widgetLayouts/layoutTypes';
import {
  WIDGET_DEFINITIONS,
  type WidgetDefinition,
  type WidgetPlatform,
} from '../../src/widgetLayouts/widgetCatalog';
import {
  createWidgetProps,
  createWidgetTimeline,
  selectStoredSnapshot,
} from '../../src/widgetLayouts/widgetProps';

export const IMAGE_DIRECTORY_URI = 'file:///widgets/';

/** One widget in one size on one platform. */
export interface WidgetVariant {
  definition: WidgetDefinition;
  platform: WidgetPlatform;
  family: WidgetDefinition['iosFamilies'][number];
}

/** What the operating system passes to a layout when the device's clock shows `timestamp`. */
export interface RenderRequest extends WidgetVariant {
  props: WidgetProps | null;
  environment: Partial<WidgetEnvironment> & { timestamp?: number };
  timestamp: number;
}

export function listWidgetVariants(platform: WidgetPlatform): WidgetVariant[] {
  return WIDGET_DEFINITIONS.flatMap((definition) => {
    const families = platform === 'ios' ? definition.iosFamilies : [definition.androidFamily];
    return families.filter((family) => family !== null).map((family) => ({ definition, platform, family }));
  });
}

/** `snapshot` is `null` before the app's first launch. */
export function createRenderRequest(
  variant: WidgetVariant,
  snapshot: WidgetSnapshot | null,
  timestamp: number,
  colorScheme: ColorScheme = 'light',
): RenderRequest {
  const storedSnapshot =
    snapshot && selectStoredSnapshot(snapshot, variant.definition.name, IMAGE_DIRECTORY_URI);
  if (variant.platform === 'android') {
    const props = storedSnapshot && createWidgetProps(storedSnapshot);
    return { ...variant, props, environment: { colorScheme }, timestamp };
  }
  const timeline = storedSnapshot ? createWidgetTimeline(storedSnapshot) : [];
  const entry = timeline.findLast(({ date }) => date.getTime() <= timestamp);
  const environment: RenderRequest['environment'] = {
    colorScheme,
    timestamp: entry?.date.getTime() ?? timestamp,
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    widgetFamily: variant.family,
    widgetRenderingMode: variant.family.startsWith('accessory') ? 'vibrant' : 'fullColor',
  };
  return { ...variant, props: entry?.props ?? null, environment, timestamp };
}
