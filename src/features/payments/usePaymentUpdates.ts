import { sumBy } from 'es-toolkit';

import {
  applyPaymentUpdates,
  revertPaymentUpdates,
  type PaymentUpdate,
} from '../../database/commands/receipts';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { showToast } from '../../ui/toast/showToast';

export function sumSavedReceipts(updates: readonly PaymentUpdate[]): number {
  return sumBy(updates, ({ change }) => (change.kind === 'saveReceipt' ? change.receipt.amount : 0));
}

/** The writes to stored payments, with their haptics and their Undo toasts. */
export function usePaymentUpdates() {
  const executeCommand = useExecuteCommand();
  const { haptics } = useServices();
  const { t, formatAmount } = useLocalization();

  function showUndoToast(message: string, updates: readonly PaymentUpdate[]): void {
    const revertUpdates = () =>
      executeCommand(revertPaymentUpdates, updates, { message: t('payments.toasts.reverted') });
    showToast({ message, action: { label: t('common.undo'), onPress: revertUpdates } });
  }

  /** Stores `update` and offers Undo. Returns false when the write fails. */
  function updatePayment(update: PaymentUpdate): boolean {
    if (!executeCommand(applyPaymentUpdates, [update]).isCommitted) return false;
    haptics.playSelection();
    showUndoToast(t(`payments.toasts.${update.change.kind}`), [update]);
    return true;
  }

  /** Stores new receipts in one transaction. Returns false when the write fails. */
  function markReceived(updates: readonly PaymentUpdate[]): boolean {
    const { isCommitted } = executeCommand(applyPaymentUpdates, updates);
    if (isCommitted) haptics.playSuccess();
    return isCommitted;
  }

  /** Offers Undo for `markReceived`. It is a separate step because it follows the confirmation. */
  function showReceivedToast(updates: readonly PaymentUpdate[]): void {
    const message =
      updates.length === 1
        ? t('payments.toasts.receivedAmount', { amount: formatAmount(sumSavedReceipts(updates)) })
        : t('payments.toasts.receivedSeveral', { paymentCount: updates.length });
    showUndoToast(message, updates);
  }

  return { updatePayment, markReceived, showReceivedToast };
}
