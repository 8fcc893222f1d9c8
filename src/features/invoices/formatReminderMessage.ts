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
  localization: Localization,
): string {
  const { t, formatPayday } = localization;
  const requestKey =
    getPaymentState(payment, currentDate) === 'overdue' ? 'overdueRequest' : 'upcomingRequest';
  const paragraphs = [
    [
      t('invoices.reminder.greeting', { sender: sender.name }),
      t(`invoices.reminder.${requestKey}`, { title: formatTitle(payment, localization) }),
    ],
    [
      formatAmountLine(payment, localization),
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

/** The monthly payments of a series share one job title, so each names its month of work. */
function formatTitle({ job: { title }, settlement }: PaymentEntry, { t, formatMonth }: Localization): string {
  if (!settlement) return title;
  return t('invoices.reminder.monthlyTitle', { title, month: formatMonth(settlement.workMonth) });
}

/** Names the taxes that make the net differ from the fee that the client agreed to. */
function formatAmountLine(payment: PaymentEntry, { t, formatAmount }: Localization): string {
  const amount = formatAmount(payment.outstandingAmount);
  if (payment.paidAmount > 0) return t('invoices.reminder.remainingAmountLine', { amount });

  const rate = t(`common.withholdingRates.${payment.withholdingRate}`);
  const taxNotes = compact([
    payment.vatAmount > 0 && t('invoices.reminder.vatNote'),
    payment.incomeTax > 0 && t('invoices.reminder.withholdingNote', { rate }),
  ]);
  const line = t('invoices.reminder.amountLine', { amount });
  return taxNotes.length === 0 ? line : `${line} (${taxNotes.join(', ')})`;
}
