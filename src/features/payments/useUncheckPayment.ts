import { usePaymentUpdates } from './usePaymentUpdates';
import type { PaymentEntry } from '../../domain/entries';
import { getUncheckChange } from '../../domain/receipts';
import { useLocalization } from '../../i18n/useLocalization';
import { showToast } from '../../ui/toast/showToast';

/** Returns a function that clears a stored payment's write-off, or else removes its latest receipt, with Undo. */
export function useUncheckPayment(): (payment: PaymentEntry) => void {
  const { updatePayment } = usePaymentUpdates();
  const { t } = useLocalization();

  return function uncheckPayment(payment) {
    const change = getUncheckChange(payment);
    if (change) updatePayment({ payment, change });
    else showToast({ message: t('payments.toasts.cannotUncheck'), tone: 'error' });
  };
}
