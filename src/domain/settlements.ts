import { groupBy, sumBy } from 'es-toolkit';

import { countMonthsBetween, getYearMonth, type YearMonth } from './dates';
import { getJobFee, upsertWorkItem, type Job } from './job';
import { addMonthsToPayday, type Payday } from './payday';
import type { Payment } from './payment';
import {
  appendPayments,
  createJobPayment,
  isEmptyPayment,
  listUnsettledPayments,
  lowerPayments,
  raisePayment,
  removePayments,
  sortPayments,
} from './paymentAmounts';
import type { WorkItem } from './workItem';

export interface SeriesFee {
  basis: 'occurrence' | 'month';
  amount: number;
  /** The payday for the work done in `workMonth`. Every other month's payday keeps the same distance. */
  payday: Payday;
  workMonth: YearMonth;
}

/** An occurrence at its new date, with the month whose payment holds its fee. */
export interface OccurrenceMove {
  item: WorkItem;
  previousMonth: YearMonth;
}

/** Adds one payment for each month in which the series `seriesId` has an occurrence. */
export function addSettlements(job: Job, seriesId: string, fee: SeriesFee, generateId: () => string): Job {
  const items = job.workItems.filter((item) => item.seriesId === seriesId);
  const payments = Object.entries(groupBy(items, getWorkMonth)).map(([workMonth, monthItems]) => {
    const amount = fee.basis === 'month' ? fee.amount : fee.amount * monthItems.length;
    const payday = addMonthsToPayday(fee.payday, countMonthsBetween(fee.workMonth, workMonth));
    return { ...createJobPayment(job, generateId(), amount, payday), settlement: { seriesId, workMonth } };
  });
  return sortPayments(appendPayments(job, payments));
}

/**
 * Takes the fee for `removedItems`, which `job` no longer holds, off the unpaid part of their months.
 * A fee per month is divided equally between that month's occurrences.
 */
export function lowerSettlements(job: Job, removedItems: WorkItem[]): Job {
  let nextJob = job;
  for (const payment of listUnsettledPayments(job)) {
    const isCovered = (item: WorkItem) => isSettlementOf(payment, item.seriesId, getWorkMonth(item));
    const monthItems = removedItems.filter(isCovered);
    if (monthItems.length === 0) continue;
    const occurrenceCount = monthItems.length + job.workItems.filter(isCovered).length;
    const proratedAmount = Math.floor((payment.enteredAmount * monthItems.length) / occurrenceCount);
    const amount = sumBy(monthItems, (item) => item.occurrenceAmount ?? 0) || proratedAmount;
    nextJob = lowerPayments(nextJob, [payment], amount);
  }
  return removeEmptySettlements(nextJob);
}

/** Moves the unpaid `occurrenceAmount` of each item to the payment of its new month. The fee does not change. */
export function transferOccurrenceFees(job: Job, moves: OccurrenceMove[], generateId: () => string): Job {
  const nextJob = moves.reduce(
    (currentJob, move) => transferOccurrenceFee(currentJob, move, generateId),
    job,
  );
  return sortPayments(removeEmptySettlements(nextJob));
}

/** Gives `item` the fee `occurrenceAmount`, and its month's payment the difference. A settled month does not change. */
export function setOccurrenceFee(job: Job, item: WorkItem, occurrenceAmount: number): Job {
  const payment = findUnsettledPayment(job, item.seriesId, getWorkMonth(item));
  if (!payment) return job;
  const difference = occurrenceAmount - (item.occurrenceAmount ?? 0);
  const nextJob = upsertWorkItem(job, { ...item, occurrenceAmount });
  return difference > 0
    ? raisePayment(nextJob, payment, difference)
    : lowerPayments(nextJob, [payment], -difference);
}

export function getWorkMonth(item: WorkItem): YearMonth {
  return getYearMonth(item.startDate);
}

function transferOccurrenceFee(
  job: Job,
  { item, previousMonth }: OccurrenceMove,
  generateId: () => string,
): Job {
  const { seriesId, occurrenceAmount } = item;
  const workMonth = getWorkMonth(item);
  if (seriesId === null || occurrenceAmount === null || workMonth === previousMonth) return job;

  const source = findUnsettledPayment(job, seriesId, previousMonth);
  if (!source) return job;
  const loweredJob = lowerPayments(job, [source], occurrenceAmount);
  const amount = getJobFee(job) - getJobFee(loweredJob);

  const target = findUnsettledPayment(job, seriesId, workMonth);
  if (target) return raisePayment(loweredJob, target, amount);
  const payday =
    source.payday && addMonthsToPayday(source.payday, countMonthsBetween(previousMonth, workMonth));
  const payment = createJobPayment(job, generateId(), amount, payday);
  return appendPayments(loweredJob, [{ ...payment, settlement: { seriesId, workMonth } }]);
}

function findUnsettledPayment(job: Job, seriesId: string | null, workMonth: YearMonth): Payment | undefined {
  return listUnsettledPayments(job).find((payment) => isSettlementOf(payment, seriesId, workMonth));
}

function isSettlementOf({ settlement }: Payment, seriesId: string | null, workMonth: YearMonth): boolean {
  return settlement?.seriesId === seriesId && settlement.workMonth === workMonth;
}

function removeEmptySettlements(job: Job): Job {
  return removePayments(job, (payment) => payment.settlement !== null && isEmptyPayment(payment));
}
