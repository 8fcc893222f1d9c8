import type { AmountRowTexts } from './AmountRow';
import { countDaysBetween, type IsoDate } from '../../domain/dates';
import type { PaymentEntry } from '../../domain/entries';
import { getPaymentState } from '../../domain/payment';
import { findLatestReceipt } from '../../domain/receipts';
import { joinDetails } from '../../i18n/joinDetails';
import type { Localization } from '../../i18n/localization';
import type { ToneName } from '../../ui/theme/colors';

interface PaymentStatus {
  text: string;
  tone: ToneName;
}

interface RowAmounts {
  amount: number;
  outstandingAmount: number;
}

/** `7 days late`, `End of Feb`, `Received Feb 12`, `Written off` or `Cancelled`. */
export function describePaymentStatus(
  payment: PaymentEntry,
  currentDate: IsoDate,
  { t, formatDate, formatPayday }: Localization,
): PaymentStatus {
  switch (getPaymentState(payment, currentDate)) {
    case 'overdue': {
      const count = countDaysBetween(payment.estimateDate ?? currentDate, currentDate);
      return { text: t('common.money.daysLate', { count }), tone: 'overdue' };
    }
    case 'expected':
      return { text: formatPayday(payment.payday, currentDate), tone: 'expected' };
    case 'received': {
      const date = formatDate(findLatestReceipt(payment)?.date ?? currentDate, currentDate);
      return { text: t('payments.status.receivedOn', { date }), tone: 'received' };
    }
    case 'writtenOff': {
      const reason = payment.job.status === 'cancelled' ? 'cancelled' : 'writtenOff';
      return { text: t(`payments.status.${reason}`), tone: 'neutral' };
    }
  }
}

/** Describes a row that shows `amount`, the state of `payment`, and `outstandingAmount` when that differs. */
export function describePaymentRow(
  payment: PaymentEntry,
  currentDate: IsoDate,
  localization: Localization,
  { amount = payment.netAmount, outstandingAmount = payment.outstandingAmount }: Partial<RowAmounts> = {},
): AmountRowTexts {
  const { t, formatAmount, formatPayday } = localization;
  const status = describePaymentStatus(payment, currentDate, localization);
  const paydayText = formatPayday(payment.payday, currentDate);
  const isOverdue = status.tone === 'overdue';
  const isPartlyOutstanding = outstandingAmount > 0 && outstandingAmount !== amount;
  const texts = {
    details: joinDetails(payment.job.client, (isOverdue || isPartlyOutstanding) && paydayText),
    amountText: formatAmount(amount),
    statusText: status.text,
    statusColor: status.tone,
  };
  if (!isPartlyOutstanding) return texts;

  const amountLeftText = t('payments.status.amountLeft', { amount: formatAmount(outstandingAmount) });
  return { ...texts, statusText: isOverdue ? `${amountLeftText}\n${status.text}` : amountLeftText };
}
