import { partition } from 'es-toolkit';

import { clipChipTitle } from './clipChipTitle';
import { getDayUrl, getJobUrl } from './widgetUrls';
import type { AgendaEntry, CalendarEntry, PaydayEntry } from '../../domain/calendarEntries';
import type { ClockTime, IsoDate } from '../../domain/dates';
import type { CalendarDay } from '../../domain/monthModel';
import type { ScheduleType } from '../../domain/scheduleType';
import type { Localization } from '../../i18n/localization';
import type { WidgetTone } from '../../services/widgetSnapshot';

/** A calendar entry on one day, in words. It has no amount, so that a schedule widget never shows one. */
export interface DayItem {
  key: string;
  kind: CalendarEntry['kind'];
  title: string;
  chipTitle: string;
  /** The schedule type's name or the payday's timing. `null` for a device event. */
  category: string | null;
  /** `null` except on the entry's first day. */
  startTime: ClockTime | null;
  /** `null` except on the entry's last day. */
  endTime: ClockTime | null;
  tone: WidgetTone;
  isDone: boolean;
  url: string;
}

export interface ScheduleDay extends Omit<CalendarDay, 'entries'> {
  items: DayItem[];
}

interface ScheduleContext {
  localization: Localization;
  scheduleTypes: readonly ScheduleType[];
  doneEventKeys: readonly string[];
}

/** Puts paydays last, because a widget shows only a day's first few items and an appointment matters more. */
export function describeCalendarDay({ entries, ...day }: CalendarDay, context: ScheduleContext): ScheduleDay {
  const items = entries.flatMap((entry) => describeEntry(entry, day.date, context) ?? []);
  const [paydays, otherItems] = partition(items, (item) => item.kind === 'payday');
  return { ...day, items: [...otherItems, ...paydays] };
}

function describeEntry(entry: CalendarEntry, date: IsoDate, context: ScheduleContext): DayItem | null {
  const { key, kind } = entry;
  const defaults = {
    key,
    kind,
    category: null,
    startTime: null,
    endTime: null,
    isDone: false,
    url: getDayUrl(date),
  };
  switch (entry.kind) {
    case 'receipt': {
      const title = context.localization.t('widgets.paid');
      return entry.amount > 0 ? { ...defaults, title, chipTitle: title, tone: 'received' } : null;
    }
    case 'payday':
      // A widget has no room for a banner, so a fuzzy payday shows on its estimate date alone.
      return date === entry.endDate ? { ...defaults, ...describePayday(entry, context.localization) } : null;
    default:
      return { ...defaults, ...describeAgendaEntry(entry, date, context) };
  }
}

function describePayday({ payday, payments, endDate }: PaydayEntry, { t, formatPayday }: Localization) {
  const title = payments[0]?.job.title ?? '';
  const otherCount = payments.length - 1;
  return {
    title: otherCount > 0 ? t('widgets.titleAndMore', { title, otherCount }) : title,
    chipTitle: t('widgets.payday'),
    category:
      payday.kind === 'exact'
        ? t('widgets.payday')
        : t('widgets.fuzzyPayday', { timing: formatPayday(payday, endDate) }),
    tone: 'expected',
  } as const;
}

function describeAgendaEntry(entry: AgendaEntry, date: IsoDate, context: ScheduleContext) {
  const { t, formatScheduleTypeName } = context.localization;
  const title = entry.title || t('deviceCalendar.untitled');
  const { startTime, endTime, endDate } = entry.kind === 'workItem' ? entry.item : entry.event;
  const common = {
    title,
    chipTitle: clipChipTitle(title),
    startTime: date === entry.startDate ? startTime : null,
    endTime: date === endDate ? endTime : null,
  };
  if (entry.kind === 'deviceEvent') {
    return { ...common, tone: 'neutral', isDone: context.doneEventKeys.includes(entry.key) } as const;
  }
  const { job, typeId, doneAt } = entry.item;
  const scheduleType = context.scheduleTypes.find(({ id }) => id === typeId);
  return {
    ...common,
    category: scheduleType ? formatScheduleTypeName(scheduleType) : null,
    tone: job.color,
    isDone: doneAt !== null,
    url: getJobUrl(job.id),
  };
}
