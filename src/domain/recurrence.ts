import {
  addDays,
  addMonths,
  createDate,
  getDayOfMonth,
  getMonthRange,
  getWeekdayIndex,
  getYearMonth,
  type IsoDate,
} from './dates';
import { getHolidays } from './holidays';

export const MAX_OCCURRENCE_COUNT = 200;

export const FREQUENCIES = ['weekly', 'monthly'] as const;

export interface Recurrence {
  frequency: (typeof FREQUENCIES)[number];
  /** 0 for Sunday through 6 for Saturday. Read only when `frequency` is `weekly`. */
  weekdayIndexes: number[];
  /** Inclusive. */
  untilDate: IsoDate;
  shouldSkipHolidays: boolean;
}

/** Keeps the day of `date`, or uses the last day of a month that is too short for it. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  const yearMonth = addMonths(getYearMonth(date), monthCount);
  const lastDay = getDayOfMonth(getMonthRange(yearMonth).endDate);
  return createDate(yearMonth, Math.min(getDayOfMonth(date), lastDay));
}

/** Returns the last day of a period of `monthCount` months that begins on `startDate`. */
export function getPeriodEndDate(startDate: IsoDate, monthCount: number): IsoDate {
  return addDays(addMonthsToDate(startDate, monthCount), -1);
}

/** Stops at `MAX_OCCURRENCE_COUNT + 1` dates, which is enough to tell that `recurrence` is over the limit. */
export function listOccurrenceDates(startDate: IsoDate, recurrence: Recurrence): IsoDate[] {
  const addSteps = recurrence.frequency === 'weekly' ? addDays : addMonthsToDate;
  const dates: IsoDate[] = [];
  for (let stepCount = 0; dates.length <= MAX_OCCURRENCE_COUNT; stepCount += 1) {
    const date = addSteps(startDate, stepCount);
    if (date > recurrence.untilDate) break;
    if (isOccurrenceDate(date, recurrence)) dates.push(date);
  }
  return dates;
}

function isOccurrenceDate(date: IsoDate, recurrence: Recurrence): boolean {
  if (recurrence.shouldSkipHolidays && getHolidays(date).length > 0) return false;
  return recurrence.frequency === 'monthly' || recurrence.weekdayIndexes.includes(getWeekdayIndex(date));
}
