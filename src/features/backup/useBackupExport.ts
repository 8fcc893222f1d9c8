import { BACKUP_MIME_TYPE, exportBackup } from './exportBackup';
import type { RunTask } from './useBackupTask';
import { recordBackup } from '../../database/commands/backups';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';

/** Returns a function that exports and shares a backup, and resolves to whether the user saved it. */
export function useBackupExport(runTask: RunTask): () => Promise<boolean> {
  const { dialogs, sharing } = useServices();
  const { t } = useLocalization();
  const executeCommand = useExecuteCommand();

  /** The share sheet does not report a cancellation, and a cancelled backup must not count as the last one. */
  async function confirmSaved(missingFileCount: number): Promise<boolean> {
    const paragraphs = [t('backup.export.questionMessage')];
    if (missingFileCount > 0) paragraphs.push(t('backup.export.missingFiles', { count: missingFileCount }));
    const actionId = await dialogs.showDialog({
      title: t('backup.export.question'),
      message: paragraphs.join('\n\n'),
      actions: [
        { id: 'notSaved', label: t('backup.export.notSaved'), style: 'cancel' },
        { id: 'saved', label: t('backup.export.saved') },
      ],
    });
    return actionId === 'saved';
  }

  return async function shareBackup() {
    const backup = await runTask('export', async (context, onProgress) => {
      const exportedBackup = await exportBackup(context, onProgress);
      await sharing.shareFile({ uri: exportedBackup.uri, mimeType: BACKUP_MIME_TYPE });
      return exportedBackup;
    });
    if (!backup || !(await confirmSaved(backup.missingFileCount))) return false;
    executeCommand(recordBackup, backup.createdAt, { message: t('backup.export.done') });
    return true;
  };
}
