import { partition, sumBy } from 'es-toolkit';

import { getJobFee, type Job } from './job';
import { recalculatePayment } from './payment';
import {
  appendPayments,
  createJobPayment,
  getPaidAmount,
  isBelowReceipts,
  isEmptyPayment,
  isSettled,
  listUnsettledPayments,
  lowerPayments,
  raisePayment,
  removePayments,
  resizePayment,
} from './paymentAmounts';
import type { VatMode, WithholdingRate } from './tax';

export type Refusal = { reason: 'belowReceipts'; paidAmount: number } | { reason: 'vatLocked' };

export interface JobChange {
  /** The job as it was, when `refusal` is set. */
  job: Job;
  refusal: Refusal | null;
}

export function hasReceipt(job: Job): boolean {
  return job.payments.some((payment) => payment.receipts.length > 0);
}

/**
 * The last unsettled payment absorbs the difference from `fee`. A cut that is too large for it continues to the
 * earlier payments. A rise with no unsettled payment adds an undated one, with the id `newPaymentId`.
 */
export function setJobFee(job: Job, fee: number, newPaymentId: string): JobChange {
  const difference = fee - getJobFee(job);
  if (difference === 0) return { job, refusal: null };
  if (difference > 0) return { job: raiseFee(job, difference, newPaymentId), refusal: null };

  const [settledPayments, unsettledPayments] = partition(job.payments, isSettled);
  const loweredJob = lowerPayments(job, [...settledPayments, ...unsettledPayments].reverse(), -difference);
  if (getJobFee(loweredJob) === fee) return { job: removeEmptyUndatedPayments(loweredJob), refusal: null };
  return { job, refusal: { reason: 'belowReceipts', paidAmount: sumBy(job.payments, getPaidAmount) } };
}

/** Unsettled payments copy `withholdingRate`. Settled ones keep their rate and tax amounts. */
export function setWithholdingRate(job: Job, withholdingRate: WithholdingRate): JobChange {
  const payments = [];
  for (const payment of job.payments) {
    if (isSettled(payment)) {
      payments.push(payment);
      continue;
    }
    const { enteredAmount } = payment;
    const nextPayment = recalculatePayment(payment, { enteredAmount, vatMode: job.vatMode, withholdingRate });
    if (isBelowReceipts(nextPayment)) {
      return { job, refusal: { reason: 'belowReceipts', paidAmount: getPaidAmount(payment) } };
    }
    payments.push(nextPayment);
  }
  return { job: { ...job, withholdingRate, payments }, refusal: null };
}

export function setVatMode(job: Job, vatMode: VatMode): JobChange {
  if (vatMode === job.vatMode) return { job, refusal: null };
  if (hasReceipt(job)) return { job, refusal: { reason: 'vatLocked' } };
  const nextJob = { ...job, vatMode };
  const payments = job.payments.map((payment) => resizePayment(nextJob, payment, payment.enteredAmount));
  return { job: { ...nextJob, payments }, refusal: null };
}

/** An emptied payment that has a payday stays in a draft, so that the user sees it before the save drops it. */
export function removeEmptyUndatedPayments(job: Job): Job {
  return removePayments(job, (payment) => payment.payday === null && isEmptyPayment(payment));
}

function raiseFee(job: Job, amount: number, newPaymentId: string): Job {
  const lastPayment = listUnsettledPayments(job).at(-1);
  if (lastPayment) return raisePayment(job, lastPayment, amount);
  return appendPayments(job, [createJobPayment(job, newPaymentId, amount, null)]);
}
