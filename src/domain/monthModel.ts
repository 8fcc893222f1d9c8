import { chunk } from 'es-toolkit';

import { listCalendarEntries, type CalendarEntry, type CalendarSources } from './calendarEntries';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthGridRange,
  listDates,
  type DateRange,
  type FirstWeekday,
  type IsoDate,
  type YearMonth,
} from './dates';
import { getDayKind, getHolidays, type DayKind, type Holiday } from './holidays';

export interface CalendarDay {
  date: IsoDate;
  kind: DayKind;
  holidays: Holiday[];
  /** Paydays, then work items and events by start, then receipts. An entry is on every day that it covers. */
  entries: CalendarEntry[];
}

/** What the calendar screen and the widgets draw. It holds no text formatting and no sizes. */
export interface MonthModel {
  yearMonth: YearMonth;
  currentDate: IsoDate;
  /** Four to six whole weeks, so the first and last can include days of the adjacent months. */
  weeks: CalendarDay[][];
}

/** `sources` must cover `getMonthGridRange(yearMonth, firstWeekday)`. */
export function buildMonthModel(
  yearMonth: YearMonth,
  firstWeekday: FirstWeekday,
  sources: CalendarSources,
): MonthModel {
  const days = buildCalendarDays(getMonthGridRange(yearMonth, firstWeekday), sources);
  return { yearMonth, currentDate: sources.currentDate, weeks: chunk(days, DAYS_PER_WEEK) };
}

export function buildCalendarDays(range: DateRange, sources: CalendarSources): CalendarDay[] {
  const days = listDates(range).map((date): CalendarDay => ({
    date,
    kind: getDayKind(date),
    holidays: getHolidays(date),
    entries: [],
  }));
  for (const entry of listCalendarEntries(sources)) {
    const startIndex = Math.max(0, countDaysBetween(range.startDate, entry.startDate));
    const endIndex = Math.max(0, countDaysBetween(range.startDate, entry.endDate) + 1);
    for (const day of days.slice(startIndex, endIndex)) day.entries.push(entry);
  }
  return days;
}
