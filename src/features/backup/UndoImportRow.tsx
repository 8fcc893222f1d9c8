import Undo2 from 'lucide-react-native/icons/undo-2';

import { undoImport } from './undoImport';
import type { RunTask } from './useBackupTask';
import type { UndoSnapshot } from '../../database/queries/backups';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/toast/showToast';
import { useDestructiveConfirmation } from '../../ui/useDestructiveConfirmation';

interface UndoImportRowProps {
  snapshot: UndoSnapshot;
  isDisabled: boolean;
  runTask: RunTask;
}

export function UndoImportRow({ snapshot, isDisabled, runTask }: UndoImportRowProps) {
  const confirmAction = useDestructiveConfirmation();
  const { t, formatDate } = useLocalization();
  const date = formatDate(snapshot.importDate, useStoreState().currentDate);

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('backup.undo.question'),
      message: t('backup.undo.questionMessage', { date }),
      actionLabel: t('backup.undo.confirm'),
    });
    if (!isConfirmed) return;
    await runTask('undo', async (context) => {
      await undoImport(context);
      showToast({ message: t('backup.undo.done') });
    });
  }

  return (
    <ListRow
      title={t('backup.undo.action')}
      subtitle={t('backup.undo.hint', { date, count: snapshot.jobCount })}
      leading={<Avatar content={Undo2} tone="violet" />}
      isDisabled={isDisabled}
      onPress={confirmUndo}
    />
  );
}
