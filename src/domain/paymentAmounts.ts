import { sortBy } from 'es-toolkit';

import { replacePayment, type Job } from './job';
import type { Payday } from './payday';
import {
  createPayment,
  getPaymentBalance,
  recalculatePayment,
  sumPositiveReceipts,
  type Payment,
} from './payment';

/** Sorts after every date. */
const NO_PAYDAY_SORT_KEY = '9999';

export function getPaidAmount(payment: Payment): number {
  return sumPositiveReceipts(payment.receipts);
}

/** True when `payment` is written off or received in full. Cancelling its job does not settle it. */
export function isSettled(payment: Payment): boolean {
  const paidAmount = getPaidAmount(payment);
  return payment.isWrittenOff || (paidAmount > 0 && paidAmount >= payment.netAmount);
}

export function isBelowReceipts(payment: Payment): boolean {
  return payment.netAmount < getPaidAmount(payment);
}

export function isEmptyPayment(payment: Payment): boolean {
  return payment.enteredAmount === 0 && payment.receipts.length === 0;
}

export function listUnsettledPayments(job: Job): Payment[] {
  return job.payments.filter((payment) => !isSettled(payment));
}

export function getPaymentSortKey(payment: Payment): string {
  return getPaymentBalance(payment, 'open').estimateDate ?? NO_PAYDAY_SORT_KEY;
}

/** Orders the payments by estimate date, with the undated ones last. */
export function sortPayments(job: Job): Job {
  return { ...job, payments: sortBy(job.payments, [getPaymentSortKey]) };
}

/** Returns a payment with the tax options of `job`. */
export function createJobPayment(
  job: Job,
  id: string,
  enteredAmount: number,
  payday: Payday | null,
): Payment {
  const { vatMode, withholdingRate } = job;
  return createPayment(id, { enteredAmount, vatMode, withholdingRate }, payday);
}

export function appendPayments(job: Job, payments: Payment[]): Job {
  return { ...job, payments: [...job.payments, ...payments] };
}

export function removePayments(job: Job, shouldRemove: (payment: Payment) => boolean): Job {
  return { ...job, payments: job.payments.filter((payment) => !shouldRemove(payment)) };
}

export function raisePayment(job: Job, payment: Payment, amount: number): Job {
  return replacePayment(job, resizePayment(job, payment, payment.enteredAmount + amount));
}

/** Takes up to `amount` from `payments`, in their order, and leaves each net at or above its receipts. */
export function lowerPayments(job: Job, payments: Payment[], amount: number): Job {
  let nextJob = job;
  let remainingAmount = amount;
  for (const payment of payments) {
    const enteredAmount = findAllowedAmount(
      job,
      payment,
      Math.max(0, payment.enteredAmount - remainingAmount),
    );
    if (enteredAmount === payment.enteredAmount) continue;
    nextJob = replacePayment(nextJob, resizePayment(job, payment, enteredAmount));
    remainingAmount -= payment.enteredAmount - enteredAmount;
  }
  return nextJob;
}

export function resizePayment({ vatMode }: Job, payment: Payment, enteredAmount: number): Payment {
  return recalculatePayment(payment, { enteredAmount, vatMode, withholdingRate: payment.withholdingRate });
}

/** Returns `targetAmount` when its net covers the receipts, else bisects up to the current amount for one that does. */
function findAllowedAmount(job: Job, payment: Payment, targetAmount: number): number {
  const isAllowed = (amount: number) => !isBelowReceipts(resizePayment(job, payment, amount));
  if (isAllowed(targetAmount)) return targetAmount;
  if (getPaidAmount(payment) >= payment.netAmount) return payment.enteredAmount;

  let refusedAmount = targetAmount;
  let allowedAmount = payment.enteredAmount;
  while (allowedAmount - refusedAmount > 1) {
    const middleAmount = Math.floor((refusedAmount + allowedAmount) / 2);
    if (isAllowed(middleAmount)) allowedAmount = middleAmount;
    else refusedAmount = middleAmount;
  }
  return allowedAmount;
}
