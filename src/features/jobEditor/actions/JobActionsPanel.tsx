import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { createDeletionDialog } from './createDeletionDialog';
import { DuplicatePanel } from './DuplicatePanel';
import { useJobStatusActions } from './useJobStatusActions';
import { deleteJob } from '../../../database/commands/jobs';
import type { IsoDate } from '../../../domain/dates';
import type { Job } from '../../../domain/job';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { Avatar } from '../../../ui/Avatar';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';

interface JobActionsPanelProps {
  /** The job as stored. */
  job: Job;
  /** Whether the editor has unsaved edits, which keep it open below a duplicate. */
  hasChanges: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function JobActionsPanel({ job, hasChanges, onClose, onDeleted }: JobActionsPanelProps) {
  const localization = useLocalization();
  const { dialogs } = useServices();
  const executeCommand = useExecuteCommand();
  const { cancelJob } = useJobStatusActions(job);
  const [isDuplicating, setIsDuplicating] = useState(false);
  const { t } = localization;

  function openDuplicate(startDate: IsoDate) {
    onClose();
    const href = { pathname: '/job/new', params: { copyOf: job.id, startDate } };
    if (hasChanges) router.push(href);
    else router.replace(href);
  }

  function closeAndCancelJob() {
    onClose();
    cancelJob();
  }

  async function confirmDeletion() {
    onClose();
    const choice = await dialogs.showDialog(createDeletionDialog(job, localization));
    if (choice === 'cancelJob') cancelJob();
    if (choice !== 'delete') return;
    if (executeCommand(deleteJob, job.id, { message: t('jobEditor.deletion.deleted') }).isCommitted) {
      onDeleted();
    }
  }

  if (isDuplicating) {
    return <DuplicatePanel job={job} onConfirm={openDuplicate} onBack={() => setIsDuplicating(false)} />;
  }
  return (
    <SheetPanel title={job.title}>
      <ListCard>
        <ListRow
          title={t('jobEditor.actions.duplicate')}
          subtitle={t('jobEditor.actions.duplicateHint')}
          leading={<Avatar content={Copy} tone="neutral" />}
          onPress={() => setIsDuplicating(true)}
        />
        {job.status !== 'cancelled' && (
          <ListRow
            title={t('jobEditor.actions.cancel')}
            subtitle={t('jobEditor.actions.cancelHint')}
            leading={<Avatar content={Ban} tone="neutral" />}
            trailing={null}
            onPress={closeAndCancelJob}
          />
        )}
        <ListRow
          title={t('jobEditor.actions.delete')}
          titleColor="overdue"
          subtitle={t('jobEditor.actions.deleteHint')}
          leading={<Avatar content={Trash} tone="overdue" />}
          trailing={null}
          onPress={confirmDeletion}
        />
      </ListCard>
    </SheetPanel>
  );
}
