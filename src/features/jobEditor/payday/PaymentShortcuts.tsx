import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { useStoredPaymentLinks } from './useStoredPaymentLinks';
import type { Payment } from '../../../domain/payment';
import { useLocalization } from '../../../i18n/useLocalization';
import { PaymentActions } from '../../payments/PaymentActions';
import type { DraftController } from '../useJobDraft';

interface PaymentShortcutsProps {
  draft: DraftController;
  payment: Payment;
  onOpenReceipts: () => void;
  onClose: () => void;
}

export function PaymentShortcuts({ draft, payment, onOpenReceipts, onClose }: PaymentShortcutsProps) {
  const { t } = useLocalization();
  const links = useStoredPaymentLinks(draft, payment.id, onClose);
  const hasHistory = payment.receipts.length > 0 || payment.isWrittenOff;
  const historyAction = { label: t('jobEditor.payday.receipts'), icon: ReceiptText, onPress: onOpenReceipts };
  return <PaymentActions actions={hasHistory ? [historyAction, ...links] : links} />;
}
