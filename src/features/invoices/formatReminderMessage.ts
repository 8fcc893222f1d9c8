import { compact } from 'es-toolkit';

import type { IsoDate } from '../../domain/dates';
import type { PaymentEntry } from '../../domain/entries';
import { getAccountHolder, type InvoiceSender } from '../../domain/invoiceSender';
import { getPaymentState } from '../../domain/payment';
import type { Localization } from '../../i18n/localization';

export function formatReminderMessage(
  payment: PaymentEntry,
  sender: InvoiceSender,
  currentDate: IsoDate,
  { t, formatAmount, formatPayday }: Localization,
): string {
  const requestKey =
    getPaymentState(payment, currentDate) === 'overdue' ? 'overdueRequest' : 'upcomingRequest';
  const amountKey = payment.paidAmount > 0 ? 'remainingAmountLine' : 'amountLine';
  const paragraphs = [
    [
      t('invoices.reminder.greeting', { sender: sender.name }),
      t(`invoices.reminder.${requestKey}`, { title: payment.job.title }),
    ],
    [
      t(`invoices.reminder.${amountKey}`, { amount: formatAmount(payment.outstandingAmount) }),
      payment.payday &&
        t('invoices.reminder.paydayLine', { payday: formatPayday(payment.payday, currentDate) }),
      t('invoices.reminder.accountLine', {
        bank: sender.bankName,
        number: sender.accountNumber,
        holder: getAccountHolder(sender),
      }),
    ],
    [t('invoices.reminder.closing')],
  ];
  return paragraphs.map((lines) => compact(lines).join('\n')).join('\n\n');
}
