import { setJobStatus } from '../../../database/commands/jobs';
import { getRestoredStatus, type Job } from '../../../domain/job';
import type { WorkStatus } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { useExecuteCommand } from '../../../store/useExecuteCommand';

/** Both actions are stored at once. An open draft merges the new status and keeps its own edits. */
export function useJobStatusActions(job: Job) {
  const { t } = useLocalization();
  const executeCommand = useExecuteCommand();

  function restoreStatus(status: WorkStatus) {
    executeCommand(setJobStatus, { jobId: job.id, status }, { message: t('jobEditor.actions.restored') });
  }

  function cancelJob() {
    const action = { label: t('common.undo'), onPress: () => restoreStatus(job.status) };
    executeCommand(
      setJobStatus,
      { jobId: job.id, status: 'cancelled' },
      { message: t('jobEditor.actions.cancelled'), action },
    );
  }

  return { cancelJob, restoreJob: () => restoreStatus(getRestoredStatus(job)) };
}
