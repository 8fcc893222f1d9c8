import { compact, sumBy } from 'es-toolkit';

import type { Job } from '../../../domain/job';
import { getPaymentBalance, sumOutstandingAmounts, sumReceipts } from '../../../domain/payment';
import type { Localization } from '../../../i18n/localization';
import type { DialogAction, DialogOptions } from '../../../services/dialogs';

type DeletionChoice = 'keep' | 'cancelJob' | 'delete';

/** Says what goes with `job`, and offers to cancel it instead unless it is already cancelled. */
export function createDeletionDialog(
  job: Job,
  { t, formatAmount }: Localization,
): DialogOptions<DeletionChoice> {
  const { workItems, payments, attachments, status, title } = job;
  const itemCount = workItems.length + payments.filter((payment) => payment.payday !== null).length;
  const owedAmount = sumOutstandingAmounts(payments.map((payment) => getPaymentBalance(payment, status)));
  const receivedAmount = sumBy(payments, (payment) => sumReceipts(payment.receipts));
  const canCancel = status !== 'cancelled';

  const contents = compact([
    itemCount > 0 && t('jobEditor.deletion.items', { count: itemCount }),
    attachments.length > 0 && t('jobEditor.deletion.attachments', { count: attachments.length }),
    owedAmount > 0 && t('jobEditor.deletion.owed', { amount: formatAmount(owedAmount) }),
  ]).join(', ');
  const sentences = compact([
    contents && t('jobEditor.deletion.contents', { contents }),
    receivedAmount > 0 && t('jobEditor.deletion.received', { amount: formatAmount(receivedAmount) }),
    t('jobEditor.deletion.irreversible'),
    canCancel && t('jobEditor.deletion.cancelHint'),
  ]);
  return {
    title: t('jobEditor.deletion.title', { title }),
    message: sentences.join(' '),
    actions: compact<DialogAction<DeletionChoice> | false>([
      { id: 'keep', label: t('jobEditor.deletion.keep'), style: 'cancel' },
      canCancel && { id: 'cancelJob', label: t('jobEditor.deletion.cancelInstead') },
      { id: 'delete', label: t('common.delete'), style: 'destructive' },
    ]),
  };
}
