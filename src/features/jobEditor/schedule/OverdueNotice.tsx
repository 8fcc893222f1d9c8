import CircleAlert from 'lucide-react-native/icons/circle-alert';

import type { Job } from '../../../domain/job';
import { getPaymentState } from '../../../domain/payment';
import { createPaymentEntry } from '../../../domain/paymentEntry';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Notice } from '../../../ui/Notice';
import { describePaymentStatus } from '../../payments/describePayment';

interface OverdueNoticeProps {
  job: Job;
  onOpenPayment: (paymentId: string) => void;
}

/** Leads to the oldest overdue payment of `job`, whose row can be off screen. It draws nothing when there is none. */
export function OverdueNotice({ job, onOpenPayment }: OverdueNoticeProps) {
  const localization = useLocalization();
  const { currentDate } = useStoreState();
  const { t, formatAmount } = localization;
  const entry = job.payments
    .map((payment) => createPaymentEntry(job, payment))
    .find((payment) => getPaymentState(payment, currentDate) === 'overdue');
  if (!entry) return null;

  const delay = describePaymentStatus(entry, currentDate, localization).text;
  return (
    <Notice
      icon={CircleAlert}
      tone="overdue"
      message={t('jobEditor.schedule.overdueNotice', { delay })}
      value={formatAmount(entry.outstandingAmount)}
      onPress={() => onOpenPayment(entry.id)}
    />
  );
}
