import type { DayKind } from '../domain/holidays';
import type { Language } from '../domain/language';
import type { PaletteColor } from '../domain/paletteColor';

// Every string in a snapshot is already translated and formatted, and every `url` is a link into the app.

export type WidgetTone = PaletteColor | 'received' | 'expected' | 'overdue' | 'neutral';

export interface WidgetRow {
  title: string;
  detail: string;
  tone: WidgetTone;
  isDone: boolean;
  url: string;
}

export type DayPeriod = 'allDay' | 'morning' | 'afternoon' | 'evening';

export interface WidgetChip {
  /** Short enough for the narrowest chip. */
  title: string;
  accessibilityLabel: string;
  /** `HH:mm`, or `null` for an item with no time. */
  time: string | null;
  period: DayPeriod;
  tone: WidgetTone | 'holiday';
}

export interface WidgetDay {
  dayOfMonth: number;
  kind: DayKind;
  isToday: boolean;
  accessibilityLabel: string;
  /** The first few of the day's `chipCount` chips. */
  chips: WidgetChip[];
  chipCount: number;
  url: string;
}

export interface WidgetAmount {
  label: string;
  text: string;
}

interface CalendarContent {
  url: string;
  title: string;
  weekdayNames: string[];
  /** `null` unless the period has no items. */
  emptyText: string | null;
}

export interface WidgetContents {
  TodayWidget: {
    url: string;
    title: string;
    rows: WidgetRow[];
    hiddenRowCount: number;
    emptyText: string;
    upcoming: { title: string; rows: WidgetRow[]; emptyText: string };
  };
  IncomeWidget: {
    url: string;
    received: WidgetAmount;
    expected: WidgetAmount;
    nextMonth: WidgetAmount & { url: string };
    overdue: (WidgetAmount & { url: string }) | null;
    /** Received as a share of received plus expected. `null` when amounts are hidden or there are none. */
    receivedFraction: number | null;
    /** `null` unless every amount is zero. */
    emptyText: string | null;
  };
  WeekWidget: CalendarContent & {
    subtitle: string;
    periodNames: Record<Exclude<DayPeriod, 'allDay'>, string>;
    days: WidgetDay[];
  };
  /** A day outside the month is `null`. */
  MonthWidget: CalendarContent & { weeks: (WidgetDay | null)[][] };
  RoomWidget: { url: string; imageName: string; accessibilityLabel: string; emptyText: string | null };
  NextItemWidget: { url: string; label: string; title: string; detail: string | null };
  ReceivedWidget: {
    url: string;
    received: WidgetAmount;
    compactReceived: WidgetAmount;
  };
}

export type WidgetName = keyof WidgetContents;

/** A widget shows `content` from `startsAt`, in milliseconds since the Unix epoch, until its next entry starts. */
export interface WidgetEntry<Content = unknown> {
  startsAt: number;
  content: Content;
}

export interface WidgetSnapshot {
  language: Language;
  /** From this time, in milliseconds since the Unix epoch, every widget shows "Open the app". */
  expiresAt: number;
  /** Each list is in chronological order, and starts at the time when the snapshot was built. */
  entries: { [Name in WidgetName]: WidgetEntry<WidgetContents[Name]>[] };
}

export const CAT_IMAGE_NAME = 'cat.png';
