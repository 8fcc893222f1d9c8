import { useStoredPaymentLinks } from './useStoredPaymentLinks';
import { DraftPaymentPanel } from '../../payments/DraftPaymentPanel';
import type { DraftController } from '../useJobDraft';

interface ReceiptsPanelProps {
  draft: DraftController;
  paymentId: string;
  onClose: () => void;
}

export function ReceiptsPanel({ draft, paymentId, onClose }: ReceiptsPanelProps) {
  const links = useStoredPaymentLinks(draft, paymentId, onClose);
  return (
    <DraftPaymentPanel
      job={draft.job}
      paymentId={paymentId}
      links={links}
      onChange={draft.setFields}
      onClose={onClose}
    />
  );
}
