import { sortBy } from 'es-toolkit';

import type { PaymentEntry } from './entries';
import { findLatestReceipt } from './receipts';

/**
 * Returns the payment whose state stands for its job: the earliest unpaid one, or else the one received
 * last. `payments` must be in order of estimate date.
 */
export function findMostUrgentPayment(payments: PaymentEntry[]): PaymentEntry | null {
  const unpaidPayment = payments.find((payment) => payment.outstandingAmount > 0);
  if (unpaidPayment) return unpaidPayment;
  return sortBy(payments, [(payment) => findLatestReceipt(payment)?.date ?? '']).at(-1) ?? null;
}
