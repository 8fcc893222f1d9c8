import type { WidgetFamily } from 'expo-widgets';

import type { WidgetName } from '../services/widgetSnapshot';

export type WidgetPlatform = 'ios' | 'android';

/** Android gives a layout no size, so each widget declares one of these minimum sizes and draws for it. */
export const ANDROID_SIZES = {
  systemSmall: { minWidth: 140, minHeight: 160, targetCellWidth: 2, targetCellHeight: 2 },
  systemLarge: { minWidth: 304, minHeight: 340, targetCellWidth: 4, targetCellHeight: 4 },
};

export interface WidgetDefinition {
  name: WidgetName;
  iosFamilies: Exclude<WidgetFamily, 'systemExtraLarge'>[];
  /** `null` for a lock-screen widget, which only iOS has. */
  androidFamily: keyof typeof ANDROID_SIZES | null;
}

export const WIDGET_DEFINITIONS: WidgetDefinition[] = [
  { name: 'TodayWidget', iosFamilies: ['systemSmall', 'systemMedium'], androidFamily: 'systemSmall' },
  { name: 'IncomeWidget', iosFamilies: ['systemSmall', 'systemMedium'], androidFamily: 'systemSmall' },
  { name: 'WeekWidget', iosFamilies: ['systemMedium', 'systemLarge'], androidFamily: 'systemLarge' },
  { name: 'MonthWidget', iosFamilies: ['systemSmall', 'systemLarge'], androidFamily: 'systemLarge' },
  { name: 'RoomWidget', iosFamilies: ['systemSmall', 'systemLarge'], androidFamily: 'systemSmall' },
  { name: 'NextItemWidget', iosFamilies: ['accessoryRectangular', 'accessoryInline'], androidFamily: null },
  {
    name: 'ReceivedWidget',
    iosFamilies: ['accessoryRectangular', 'accessoryInline', 'accessoryCircular'],
    androidFamily: null,
  },
];

export function listWidgetDefinitions(platform: WidgetPlatform): WidgetDefinition[] {
  return WIDGET_DEFINITIONS.filter(({ androidFamily }) => platform === 'ios' || androidFamily !== null);
}
