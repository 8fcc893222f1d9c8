import { DateTime } from 'luxon';

/** `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type YearMonth = string;
/** `HH:mm` on a 24-hour clock. */
export type ClockTime = string;
export type FirstWeekday = 'sunday' | 'monday';

/** Both `startDate` and `endDate` are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const DAYS_PER_WEEK = 7;
export const SUNDAY_INDEX = 0;
export const SATURDAY_INDEX = 6;

/** Asia/Seoul has no daylight saving time, and a fixed offset does not need Hermes's `Intl`. */
export const KOREA_TIME_ZONE = 'UTC+9';

const MILLISECONDS_PER_DAY = 86_400_000;

// The functions that run once per row or cell use `Date` in UTC: luxon is too slow without a JIT.

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addMonths(yearMonth: YearMonth, monthCount: number): YearMonth {
  const timestamp = Date.UTC(getYear(yearMonth), getMonthNumber(yearMonth) - 1 + monthCount);
  return new Date(timestamp).toISOString().slice(0, 7);
}

/** Returns a negative number when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function countMonthsBetween(startMonth: YearMonth, endMonth: YearMonth): number {
  const yearCount = getYear(endMonth) - getYear(startMonth);
  return yearCount * 12 + getMonthNumber(endMonth) - getMonthNumber(startMonth);
}

export function getYear(date: IsoDate | YearMonth): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonthNumber(date: IsoDate | YearMonth): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getYearMonth(date: IsoDate): YearMonth {
  return date.slice(0, 7);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function createYearMonth(year: number, monthNumber: number): YearMonth {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

export function createDate(yearMonth: YearMonth, dayOfMonth: number): IsoDate {
  return `${yearMonth}-${String(dayOfMonth).padStart(2, '0')}`;
}

export function getMonthRange(yearMonth: YearMonth): DateRange {
  return {
    startDate: createDate(yearMonth, 1),
    endDate: addDays(createDate(addMonths(yearMonth, 1), 1), -1),
  };
}

export function getWeekRange(date: IsoDate, firstWeekday: FirstWeekday): DateRange {
  const columnIndex = listWeekdayIndexes(firstWeekday).indexOf(getWeekdayIndex(date));
  const startDate = addDays(date, -columnIndex);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the whole weeks that cover `yearMonth`. */
export function getMonthGridRange(yearMonth: YearMonth, firstWeekday: FirstWeekday): DateRange {
  const { startDate, endDate } = getMonthRange(yearMonth);
  return {
    startDate: getWeekRange(startDate, firstWeekday).startDate,
    endDate: getWeekRange(endDate, firstWeekday).endDate,
  };
}

export function listWeekdayIndexes(firstWeekday: FirstWeekday): number[] {
  return firstWeekday === 'sunday' ? [0, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5, 6, 0];
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function isDateInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function isIsoDate(value: unknown): value is IsoDate {
  return typeof value === 'string' && /^[12]\d{3}-\d\d-\d\d$/.test(value) && DateTime.fromISO(value).isValid;
}

export function isYearMonth(value: unknown): value is YearMonth {
  return typeof value === 'string' && isIsoDate(createDate(value, 1));
}

/** Returns the date of `dateTime` in its own time zone. */
export function getLocalDate(dateTime: DateTime): IsoDate {
  return createDate(createYearMonth(dateTime.year, dateTime.month), dateTime.day);
}

export function getKoreaDate(dateTime: DateTime): IsoDate {
  return getLocalDate(dateTime.setZone(KOREA_TIME_ZONE));
}

export function getClockTime({ hour, minute }: { hour: number; minute: number }): ClockTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}
