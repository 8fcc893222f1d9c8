import { sumBy } from 'es-toolkit';

import type { IsoDate } from './dates';
import type { PaymentEntry } from './entries';
import { resolvePayday } from './payday';

export interface DayPayment {
  payment: PaymentEntry;
  /** `exact` when the payment is due or has a receipt on the date; `fuzzy` when only its span covers the date. */
  precision: 'exact' | 'fuzzy';
  /** The sum of the date's receipts, or `undefined` when it has none. */
  receivedAmount: number | undefined;
}

/** Returns each payment that is due or has a receipt on `date`, once. A cancelled job's payments are not due. */
export function listDayPayments(payments: readonly PaymentEntry[], date: IsoDate): DayPayment[] {
  return payments.flatMap((payment): DayPayment[] => {
    const receipts = payment.receipts.filter((receipt) => receipt.date === date);
    if (receipts.length > 0) {
      return [{ payment, precision: 'exact', receivedAmount: sumBy(receipts, (receipt) => receipt.amount) }];
    }

    if (payment.payday === null || payment.job.status === 'cancelled') return [];
    const { startDate, estimateDate } = resolvePayday(payment.payday);
    if (date < startDate || date > estimateDate) return [];
    return [
      { payment, precision: payment.payday.kind === 'exact' ? 'exact' : 'fuzzy', receivedAmount: undefined },
    ];
  });
}
