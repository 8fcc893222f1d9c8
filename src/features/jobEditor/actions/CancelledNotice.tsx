import Ban from 'lucide-react-native/icons/ban';

import { useJobStatusActions } from './useJobStatusActions';
import type { Job } from '../../../domain/job';
import { useLocalization } from '../../../i18n/useLocalization';
import { Notice } from '../../../ui/Notice';

export function CancelledNotice({ job }: { job: Job }) {
  const { t } = useLocalization();
  const { restoreJob } = useJobStatusActions(job);
  return (
    <Notice
      icon={Ban}
      tone="expected"
      message={t('jobEditor.actions.cancelledNotice')}
      value={t('jobEditor.actions.restore')}
      onPress={restoreJob}
    />
  );
}
