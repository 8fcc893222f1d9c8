import type { ClockTime, FirstWeekday } from './dates';
import type { Language } from './language';
import type { NonzeroWithholdingRate } from './tax';

export type ColorScheme = 'light' | 'dark';

export const REMINDER_KINDS = ['deadline', 'visit', 'meeting', 'payday', 'overdue'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface ReminderSetting {
  isEnabled: boolean;
  time: ClockTime;
}

export interface Settings {
  language: Language | 'system';
  colorScheme: ColorScheme | 'system';
  firstWeekday: FirstWeekday;
  defaultWithholdingRate: NonzeroWithholdingRate;
  hasAnsweredRateQuestion: boolean;
  /** `null` until the user chooses, which shows every device calendar. */
  visibleCalendarIds: string[] | null;
  writeCalendarId: string | null;
  shouldHideWidgetAmounts: boolean;
  reminders: Record<ReminderKind, ReminderSetting>;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  colorScheme: 'system',
  firstWeekday: 'sunday',
  defaultWithholdingRate: 'business3Percent',
  hasAnsweredRateQuestion: false,
  visibleCalendarIds: null,
  writeCalendarId: null,
  shouldHideWidgetAmounts: false,
  reminders: {
    deadline: { isEnabled: false, time: '09:00' },
    visit: { isEnabled: false, time: '20:00' },
    meeting: { isEnabled: false, time: '20:00' },
    payday: { isEnabled: false, time: '18:00' },
    overdue: { isEnabled: false, time: '10:00' },
  },
};
