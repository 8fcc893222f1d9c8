import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';

import { MissingPaymentPanel } from './MissingPaymentPanel';
import type { PaymentAction } from './PaymentActions';
import { PaymentEditor } from './PaymentEditor';
import { ReceivedConfirmation } from './ReceivedConfirmation';
import { usePaymentUpdates } from './usePaymentUpdates';
import { useRequestLinks } from './useRequestLinks';
import type { PaymentUpdate } from '../../database/commands/receipts';
import { listPaymentsByIds } from '../../database/queries/payments';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';

interface PaymentPanelProps {
  paymentId: string;
  /** Closes the sheet. */
  onClose: () => void;
  /** Returns to the panel that opened this one. After a change it is called instead of `onClose`. */
  onBack?: () => void;
}

/** Marks a stored payment received, or manages its receipts. */
export function PaymentPanel({ paymentId, onClose, onBack }: PaymentPanelProps) {
  const { t } = useLocalization();
  const [payment] = useQuery(listPaymentsByIds, [paymentId]);
  const { markReceived, updatePayment } = usePaymentUpdates();
  const [committedUpdates, setCommittedUpdates] = useState<PaymentUpdate[] | null>(null);
  const requestLinks = useRequestLinks(paymentId, onClose);
  const leavePanel = onBack ?? onClose;

  if (committedUpdates) return <ReceivedConfirmation updates={committedUpdates} onFinish={leavePanel} />;
  if (!payment) return <MissingPaymentPanel onClose={leavePanel} />;

  const jobLink: PaymentAction = {
    label: t('payments.actions.openJob'),
    icon: Briefcase,
    onPress() {
      onClose();
      router.navigate(`/job/${payment.job.id}`);
    },
  };

  return (
    <PaymentEditor
      key={paymentId}
      payment={payment}
      links={payment.outstandingAmount > 0 ? [jobLink, ...requestLinks] : [jobLink]}
      onMarkReceived={(change) => {
        const updates = [{ payment, change }];
        if (markReceived(updates)) setCommittedUpdates(updates);
      }}
      onChange={(change) => {
        if (updatePayment({ payment, change })) leavePanel();
      }}
      onBack={onBack}
    />
  );
}
