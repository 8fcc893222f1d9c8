import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';

import type { Job } from '../../../domain/job';
import { getPaymentBalance, type Payment } from '../../../domain/payment';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';

interface PaymentShortcutsProps {
  payment: Payment;
  storedJob: Job | null;
  onOpenReceipts: () => void;
  onClose: () => void;
}

export function PaymentShortcuts({ payment, storedJob, onOpenReceipts, onClose }: PaymentShortcutsProps) {
  const { t } = useLocalization();
  const hasHistory = payment.receipts.length > 0 || payment.isWrittenOff;
  // The invoice screen reads the stored payment, so it would not show unsaved amounts.
  const canInvoice =
    storedJob?.payments.some((storedPayment) => isEqual(storedPayment, payment)) &&
    getPaymentBalance(payment, storedJob.status).outstandingAmount > 0;
  if (!hasHistory && !canInvoice) return null;

  function openInvoice() {
    onClose();
    router.push({ pathname: '/invoice', params: { paymentId: payment.id } });
  }

  return (
    <ListCard>
      {hasHistory && <ListRow title={t('jobEditor.payday.receipts')} onPress={onOpenReceipts} />}
      {canInvoice && <ListRow title={t('payments.actions.invoice')} onPress={openInvoice} />}
    </ListCard>
  );
}
