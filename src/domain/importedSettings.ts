import { z } from 'zod';

import { REMINDER_KINDS, type Settings } from './settings';
import { NONZERO_WITHHOLDING_RATES } from './tax';

/** Screens trust stored settings, so those from a backup are validated first. */
export const importedSettingsSchema: z.ZodType<Settings> = z.object({
  language: z.enum(['system', 'ko', 'en']),
  colorScheme: z.enum(['system', 'light', 'dark']),
  firstWeekday: z.enum(['sunday', 'monday']),
  defaultWithholdingRate: z.enum(NONZERO_WITHHOLDING_RATES),
  hasAnsweredRateQuestion: z.boolean(),
  visibleCalendarIds: z.array(z.string()).nullable(),
  writeCalendarId: z.string().nullable(),
  shouldHideWidgetAmounts: z.boolean(),
  reminders: z.record(
    z.enum(REMINDER_KINDS),
    z.object({ isEnabled: z.boolean(), time: z.iso.time({ precision: z.TimePrecision.Minute }) }),
  ),
});

/**
 * Returns the values of `current` that override `imported`. A calendar id has a meaning on one device only,
 * so an imported choice that names an id outside `deviceCalendarIds` is not used.
 */
export function selectRetainedSettings(
  current: Settings,
  imported: Settings,
  deviceCalendarIds: readonly string[],
): Partial<Settings> {
  const isUnknownId = (id: string | null) => id !== null && !deviceCalendarIds.includes(id);
  return {
    ...(imported.visibleCalendarIds?.some(isUnknownId) && { visibleCalendarIds: current.visibleCalendarIds }),
    ...(isUnknownId(imported.writeCalendarId) && { writeCalendarId: current.writeCalendarId }),
  };
}
