import Trash2 from 'lucide-react-native/icons/trash-2';

import { clearAllData } from './clearAllData';
import { useBackupExport } from './useBackupExport';
import type { RunTask } from './useBackupTask';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/toast/showToast';
import { useDestructiveConfirmation } from '../../ui/useDestructiveConfirmation';

export function ClearDataRow({ isDisabled, runTask }: { isDisabled: boolean; runTask: RunTask }) {
  const { dialogs } = useServices();
  const confirmAction = useDestructiveConfirmation();
  const { t } = useLocalization();
  const shareBackup = useBackupExport(runTask);

  /** Resolves to whether to continue: the user saved a backup or chose to skip it. */
  async function offerBackup(): Promise<boolean> {
    const actionId = await dialogs.showDialog({
      title: t('backup.clear.offer'),
      message: t('backup.clear.offerMessage'),
      actions: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'skip', label: t('backup.clear.skipBackup'), style: 'destructive' },
        { id: 'export', label: t('backup.clear.backUpFirst') },
      ],
    });
    return actionId === 'export' ? shareBackup() : actionId === 'skip';
  }

  async function confirmClear(): Promise<void> {
    if (!(await offerBackup())) return;
    const isConfirmed = await confirmAction({
      title: t('backup.clear.question'),
      message: t('backup.clear.questionMessage'),
      actionLabel: t('backup.clear.confirm'),
    });
    if (!isConfirmed) return;
    await runTask('clear', async (context) => {
      clearAllData(context);
      showToast({ message: t('backup.clear.done') });
    });
  }

  return (
    <ListRow
      title={t('backup.clear.action')}
      titleColor="overdue"
      subtitle={t('backup.clear.hint')}
      leading={<Avatar content={Trash2} tone="overdue" />}
      isDisabled={isDisabled}
      onPress={confirmClear}
    />
  );
}
