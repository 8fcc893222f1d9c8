import { groupBy } from 'es-toolkit';

import { getYearMonth, type IsoDate, type YearMonth } from './dates';
import type { PaymentEntry } from './entries';
import { sumOutstandingAmounts } from './payment';

export interface UnpaidGroup {
  /** The month of the estimate date, for payments that are neither overdue nor undated. */
  key: 'overdue' | 'undated' | YearMonth;
  outstandingAmount: number;
  payments: PaymentEntry[];
}

/** `unpaidPayments` must be in order of estimate date, which puts `overdue` first and `undated` last. */
export function groupUnpaidPayments(unpaidPayments: PaymentEntry[], currentDate: IsoDate): UnpaidGroup[] {
  const paymentsByKey = groupBy(unpaidPayments, ({ estimateDate }) => {
    if (estimateDate === null) return 'undated';
    return estimateDate < currentDate ? 'overdue' : getYearMonth(estimateDate);
  });
  return Object.entries(paymentsByKey).map(([key, payments]) => ({
    key,
    outstandingAmount: sumOutstandingAmounts(payments),
    payments,
  }));
}
