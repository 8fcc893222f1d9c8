import { MissingPaymentPanel } from './MissingPaymentPanel';
import type { PaymentAction } from './PaymentActions';
import { PaymentEditor } from './PaymentEditor';
import type { Job } from '../../domain/job';
import { createPaymentEntry } from '../../domain/paymentEntry';
import { applyPaymentChange, type PaymentChange } from '../../domain/receipts';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useStoreState } from '../../store/useStore';

interface DraftPaymentPanelProps {
  job: Job;
  paymentId: string;
  links?: PaymentAction[];
  onChange: (job: Job) => void;
  /** Called after `onChange`. */
  onClose: () => void;
}

/** `PaymentPanel` for a job that is being edited. It stores nothing. */
export function DraftPaymentPanel({ job, paymentId, links, onChange, onClose }: DraftPaymentPanelProps) {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const tag = useStoreState().tags.find(({ id }) => id === job.tagId);
  const payment = job.payments.find(({ id }) => id === paymentId);
  if (!payment) return <MissingPaymentPanel onClose={onClose} />;

  const title = job.title.trim() || t('common.scheduleTypes.payment');
  const entry = createPaymentEntry({ ...job, title }, payment, tag);

  function applyChange(change: PaymentChange) {
    onChange(applyPaymentChange(job, paymentId, change));
    onClose();
  }

  function markReceived(change: PaymentChange) {
    haptics.playSuccess();
    applyChange(change);
  }

  return (
    <PaymentEditor
      key={paymentId}
      payment={entry}
      links={links}
      onMarkReceived={markReceived}
      onChange={applyChange}
    />
  );
}
