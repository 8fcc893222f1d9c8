import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getYearMonth,
  type ClockTime,
  type IsoDate,
  type YearMonth,
} from './dates';
import { listWeekNumbers, resolveFuzzyPayday, type FuzzyPayday, type PaydaySpan } from './fuzzyPayday';
import { addMonthsToDate } from './recurrence';

export interface ExactPayday {
  kind: 'exact';
  date: IsoDate;
  time?: ClockTime;
}

export type PaydayTiming = ExactPayday | FuzzyPayday;

/** A payment-kind schedule item. `typeId` refers to a schedule type whose `isPayment` is true. */
export type Payday = PaydayTiming & { typeId: string };

export function resolvePayday(payday: PaydayTiming): PaydaySpan {
  if (payday.kind === 'exact') return { startDate: payday.date, estimateDate: payday.date };
  return resolveFuzzyPayday(payday);
}

/** Returns the trade's most common term: the end of the month after `workDate`. */
export function createDefaultPayday(typeId: string, workDate: IsoDate): Payday {
  return { typeId, kind: 'monthEnd', yearMonth: addMonths(getYearMonth(workDate), 1) };
}

export function addMonthsToPayday(payday: Payday, monthCount: number): Payday {
  if (payday.kind === 'exact') return { ...payday, date: addMonthsToDate(payday.date, monthCount) };
  return setPaydayMonth(payday, addMonths(payday.yearMonth, monthCount));
}

/** Week 5 becomes the last week when `yearMonth` has only four. */
export function setPaydayMonth<Timing extends FuzzyPayday>(payday: Timing, yearMonth: YearMonth): Timing {
  if (payday.weekNumber === undefined) return { ...payday, yearMonth };
  return { ...payday, yearMonth, weekNumber: Math.min(payday.weekNumber, listWeekNumbers(yearMonth).length) };
}

/** Follows work that moves from `fromDate` to `toDate`: an exact `payday` by days, a fuzzy one by months. */
export function shiftPayday(payday: Payday, fromDate: IsoDate, toDate: IsoDate): Payday {
  if (payday.kind === 'exact') {
    return { ...payday, date: addDays(payday.date, countDaysBetween(fromDate, toDate)) };
  }
  return addMonthsToPayday(payday, countMonthsBetween(getYearMonth(fromDate), getYearMonth(toDate)));
}
