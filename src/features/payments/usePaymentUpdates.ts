import { sumBy } from 'es-toolkit';

import {
  applyPaymentUpdates,
  revertPaymentUpdates,
  type PaymentUpdate,
} from '../../database/commands/receipts';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';

export function sumSavedReceipts(updates: readonly PaymentUpdate[]): number {
  return sumBy(updates, ({ change }) => (change.kind === 'saveReceipt' ? change.receipt.amount : 0));
}

/** The writes to stored payments, with their haptics and their Undo toasts. */
export function usePaymentUpdates() {
  const executeCommand = useExecuteCommand();
  const { haptics } = useServices();
  const { t, formatAmount } = useLocalization();

  function commitWithUndo(updates: readonly PaymentUpdate[], message: string): boolean {
    const revertUpdates = () =>
      executeCommand(revertPaymentUpdates, updates, { message: t('payments.toasts.reverted') });
    const action = { label: t('common.undo'), onPress: revertUpdates };
    return executeCommand(applyPaymentUpdates, updates, { message, action }).isCommitted;
  }

  /** Returns false when the write fails. */
  function updatePayment(update: PaymentUpdate): boolean {
    const isCommitted = commitWithUndo([update], t(`payments.toasts.${update.change.kind}`));
    if (isCommitted) haptics.playSelection();
    return isCommitted;
  }

  /** Stores new receipts in one transaction. Returns false when the write fails. */
  function markReceived(updates: readonly PaymentUpdate[]): boolean {
    const message = t('payments.toasts.receivedAmount', { amount: formatAmount(sumSavedReceipts(updates)) });
    const isCommitted = commitWithUndo(updates, message);
    if (isCommitted) haptics.playSuccess();
    return isCommitted;
  }

  return { updatePayment, markReceived };
}
