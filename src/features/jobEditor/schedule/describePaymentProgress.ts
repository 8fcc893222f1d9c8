import type { IsoDate } from '../../../domain/dates';
import { getJobColor, type Job } from '../../../domain/job';
import { getPaymentBalance, type Payment } from '../../../domain/payment';
import { isEmptyPayment } from '../../../domain/paymentAmounts';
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

  const balance = getPaymentBalance(payment, job.status);
  const entry = {
    ...payment,
    ...balance,
    job: { ...job, color: getJobColor(job, null), client: job.clientName },
  };
  const status = describePaymentStatus(entry, currentDate, localization);
  if (balance.paidAmount > 0 && balance.outstandingAmount > 0) {
    return {
      ...status,
      text: t('payments.status.amountLeft', { amount: formatAmount(balance.outstandingAmount) }),
    };
  }
  return status.tone === 'expected' ? null : status;
}
