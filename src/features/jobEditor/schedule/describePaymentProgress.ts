import type { IsoDate } from '../../../domain/dates';
import type { Job } from '../../../domain/job';
import type { Payment } from '../../../domain/payment';
import { isEmptyPayment } from '../../../domain/paymentAmounts';
import { createPaymentEntry } from '../../../domain/paymentEntry';
import type { Localization } from '../../../i18n/localization';
import type { ToneName } from '../../../ui/theme/colors';
import { describePaymentStatus } from '../../payments/describePayment';

/** Returns the line below a payment's net, or `null` while the whole net is expected and not late. */
export function describePaymentProgress(
  job: Job,
  payment: Payment,
  currentDate: IsoDate,
  localization: Localization,
): { text: string; tone: ToneName } | null {
  const { t, formatAmount } = localization;
  if (isEmptyPayment(payment)) {
    return job.payments.every(isEmptyPayment)
      ? null
      : { text: t('jobEditor.schedule.nothingLeft'), tone: 'neutral' };
  }

  const entry = createPaymentEntry(job, payment);
  const status = describePaymentStatus(entry, currentDate, localization);
  if (entry.paidAmount > 0 && entry.outstandingAmount > 0) {
    return {
      ...status,
      text: t('payments.status.amountLeft', { amount: formatAmount(entry.outstandingAmount) }),
    };
  }
  return status.tone === 'expected' ? null : status;
}
