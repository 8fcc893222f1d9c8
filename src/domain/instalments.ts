import { orderBy } from 'es-toolkit';

import { replacePayment, type Job } from './job';
import { removeEmptyUndatedPayments, type JobChange } from './jobFee';
import type { Payday } from './payday';
import type { Payment } from './payment';
import {
  appendPayments,
  createJobPayment,
  getPaidAmount,
  isBelowReceipts,
  listUnsettledPayments,
  lowerPayments,
  raisePayment,
  resizePayment,
  sortPayments,
} from './paymentAmounts';

export interface Instalment {
  /** The payment to change, or an unused id to add one. */
  paymentId: string;
  payday: Payday | null;
  enteredAmount: number;
}

/** Returns the percentage in `text` (above 0, up to 100, at most two decimals), or `null` when it is invalid. */
export function parsePercent(text: string): number | null {
  const match = /^(\d{1,3}(?:\.\d{1,2})?) ?%?$/.exec(text.normalize('NFKC').trim());
  const percent = Number(match?.[1]);
  return percent > 0 && percent <= 100 ? percent : null;
}

/** Returns `percent` of `fee`, rounded down to the won. */
export function calculateShare(fee: number, percent: number): number {
  return Math.floor((fee * Math.round(percent * 100)) / 10_000);
}

/** Returns `amount` as a percentage of `fee`, to two decimals. */
export function calculatePercent(amount: number, fee: number): number {
  return fee === 0 ? 0 : Math.round((amount * 10_000) / fee) / 100;
}

/** Returns the part of the fee that the next payday takes with no typing. */
export function findUndatedPayment(job: Job): Payment | undefined {
  return [...listUnsettledPayments(job), ...job.payments].find((payment) => payment.payday === null);
}

/** Returns half of the payment that a new instalment is split from, or 0 when there is none. */
export function suggestInstalmentAmount(job: Job): number {
  const [largestPayment] = listPaymentsBySize(job);
  return Math.floor((largestPayment?.enteredAmount ?? 0) / 2);
}

/**
 * Stores `instalment` and balances it against the other unsettled payments, so that the fee stays the same
 * unless they have too little to give. `remainderId` identifies a new part with no payday, if one is needed.
 */
export function setInstalment(job: Job, instalment: Instalment, remainderId: string): JobChange {
  const { paymentId, payday, enteredAmount } = instalment;
  const payment = job.payments.find(({ id }) => id === paymentId);
  if (!payment) return { job: addInstalment(job, instalment), refusal: null };
  if (enteredAmount === payment.enteredAmount) return { job: setPayday(job, payment, payday), refusal: null };

  const nextPayment = { ...resizePayment(job, payment, enteredAmount), payday };
  if (enteredAmount < payment.enteredAmount && isBelowReceipts(nextPayment)) {
    return { job, refusal: { reason: 'belowReceipts', paidAmount: getPaidAmount(payment) } };
  }
  const nextJob = sortPayments(replacePayment(job, nextPayment));
  if (payment.settlement) return { job: nextJob, refusal: null };
  const remainder = payment.enteredAmount - enteredAmount;
  return { job: absorbRemainder(nextJob, paymentId, remainder, remainderId), refusal: null };
}

/** With `payday` of `null`, the payment keeps its amount and receipts. */
export function setPayday(job: Job, payment: Payment, payday: Payday | null): Job {
  return removeEmptyUndatedPayments(sortPayments(replacePayment(job, { ...payment, payday })));
}

function addInstalment(job: Job, { paymentId, payday, enteredAmount }: Instalment): Job {
  const loweredJob = removeEmptyUndatedPayments(lowerPayments(job, listPaymentsBySize(job), enteredAmount));
  return sortPayments(appendPayments(loweredJob, [createJobPayment(job, paymentId, enteredAmount, payday)]));
}

/** `remainder` is what the payment `changedId` gave up, and is negative when that payment grew. */
function absorbRemainder(job: Job, changedId: string, remainder: number, remainderId: string): Job {
  const payments = listSplittablePayments(job).reverse();
  if (remainder < 0) {
    const otherPayments = payments.filter(({ id }) => id !== changedId);
    return removeEmptyUndatedPayments(lowerPayments(job, otherPayments, -remainder));
  }
  const [lastPayment] = payments;
  if (lastPayment && lastPayment.id !== changedId) return raisePayment(job, lastPayment, remainder);
  return appendPayments(job, [createJobPayment(job, remainderId, remainder, null)]);
}

/** A payment that settles one month of a repeating item belongs to that month, so it takes no part in a split. */
function listSplittablePayments(job: Job): Payment[] {
  return listUnsettledPayments(job).filter((payment) => payment.settlement === null);
}

function listPaymentsBySize(job: Job): Payment[] {
  return orderBy(listSplittablePayments(job), ['enteredAmount'], ['desc']);
}
