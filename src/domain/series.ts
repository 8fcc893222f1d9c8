import { differenceBy, pick, windowed } from 'es-toolkit';

import { addDays, countDaysBetween, countMonthsBetween, getYearMonth, type IsoDate } from './dates';
import { setWorkItems, type Job } from './job';
import type { Payment } from './payment';
import { removePayments } from './paymentAmounts';
import { addMonthsToDate } from './recurrence';
import {
  addSettlements,
  getWorkMonth,
  setOccurrenceFee,
  transferOccurrenceFees,
  type SeriesFee,
} from './settlements';
import { moveWorkItem, sortWorkItems, type WorkItem } from './workItem';

export const SERIES_SCOPES = ['single', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

export interface SeriesPlan {
  /** The item to repeat. It becomes the first occurrence. */
  item: WorkItem;
  dates: IsoDate[];
  /** `null` when the job's own fee covers every occurrence. */
  fee: SeriesFee | null;
  /** Whether `fee` replaces the payments for which `isReplaceablePayment` is true. */
  shouldReplaceFee: boolean;
}

const SHORTEST_MONTH_DAYS = 28;

/** True when `payment` has no history and belongs to no series. */
export function isReplaceablePayment(payment: Payment): boolean {
  const { settlement, receipts, isWrittenOff, lastInvoicedDate } = payment;
  return settlement === null && receipts.length === 0 && !isWrittenOff && lastInvoicedDate === null;
}

export function addSeries(job: Job, plan: SeriesPlan, generateId: () => string): Job {
  const { item, dates, fee, shouldReplaceFee } = plan;
  const seriesId = generateId();
  const occurrenceAmount = fee?.basis === 'occurrence' ? fee.amount : null;
  const occurrences = dates.map((date, index) => {
    const occurrence = { ...moveWorkItem(item, date), seriesId, occurrenceAmount };
    return index === 0 ? occurrence : { ...occurrence, id: generateId(), doneAt: null };
  });
  const nextJob = setWorkItems(job, [...job.workItems.filter(({ id }) => id !== item.id), ...occurrences]);
  if (!fee) return nextJob;
  const baseJob = shouldReplaceFee ? removePayments(nextJob, isReplaceablePayment) : nextJob;
  return addSettlements(baseJob, seriesId, fee, generateId);
}

/** Returns `item`, and with the scope `following` also the later occurrences of its series, by date. */
export function listItemsInScope(job: Job, item: WorkItem, scope: SeriesScope): WorkItem[] {
  if (scope === 'single') return [item];
  const occurrences = listOccurrences(job, item);
  return occurrences.slice(occurrences.findIndex(({ id }) => id === item.id));
}

/** Returns every occurrence of the series of `item` by date, or `item` alone when it does not repeat. */
function listOccurrences(job: Job, item: WorkItem): WorkItem[] {
  if (item.seriesId === null) return [item];
  return sortWorkItems(job.workItems.filter(({ seriesId }) => seriesId === item.seriesId));
}

/**
 * Gives the items in `scope` the type, times, length and location of `nextItem`, and moves them as far as it moved.
 * They also take its `occurrenceAmount` when that differs from the one of `item`.
 */
export function changeWorkItems(
  job: Job,
  { item, nextItem, scope }: { item: WorkItem; nextItem: WorkItem; scope: SeriesScope },
  generateId: () => string,
): Job {
  const shiftDate = createDateShift(listOccurrences(job, item), item.startDate, nextItem.startDate);
  const moves = listItemsInScope(job, item, scope).map((occurrence) => ({
    item: {
      ...moveWorkItem(nextItem, shiftDate(occurrence.startDate)),
      ...pick(occurrence, ['id', 'doneAt', 'occurrenceAmount']),
    },
    previousMonth: getWorkMonth(occurrence),
  }));
  const changedItems = new Map(moves.map((move) => [move.item.id, move.item]));
  const workItems = job.workItems.map((existing) => changedItems.get(existing.id) ?? existing);
  const movedJob = transferOccurrenceFees(setWorkItems(job, workItems), moves, generateId);

  const { occurrenceAmount } = nextItem;
  if (occurrenceAmount === null || occurrenceAmount === item.occurrenceAmount) return movedJob;
  return moves.reduce((nextJob, move) => setOccurrenceFee(nextJob, move.item, occurrenceAmount), movedJob);
}

export function removeWorkItems(job: Job, items: WorkItem[]): Job {
  return setWorkItems(
    job,
    differenceBy(job.workItems, items, ({ id }) => id),
  );
}

/** Returns the function that moves the dates of `occurrences` when the one on `fromDate` moves to `toDate`. */
export function createDateShift(occurrences: WorkItem[], fromDate: IsoDate, toDate: IsoDate) {
  if (fromDate === toDate || !isMonthlySeries(occurrences)) {
    return (date: IsoDate) => addDays(date, countDaysBetween(fromDate, toDate));
  }
  return (date: IsoDate) =>
    addMonthsToDate(toDate, countMonthsBetween(getYearMonth(fromDate), getYearMonth(date)));
}

/** The frequency is not stored. Most gaps decide it, because single occurrences can be moved or deleted. */
function isMonthlySeries(occurrences: WorkItem[]): boolean {
  const pairs = windowed(occurrences, 2);
  const monthlyPairs = pairs.filter(
    ([first, second]) =>
      first && second && countDaysBetween(first.startDate, second.startDate) >= SHORTEST_MONTH_DAYS,
  );
  return monthlyPairs.length > pairs.length / 2;
}
