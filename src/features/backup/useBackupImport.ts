import { useRef, useState } from 'react';

import { applyImport } from './applyImport';
import { deleteStagedFiles, stageImport, type StagedImport } from './stageImport';
import type { RunTask } from './useBackupTask';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { showToast } from '../../ui/toast/showToast';
import { attemptCleanup } from '../attachments/attemptCleanup';

/** Picks and validates a backup, then holds it as `stagedImport` until the user confirms or cancels. */
export function useBackupImport(runTask: RunTask) {
  const { filePickers, fileStorage, haptics } = useServices();
  const { t } = useLocalization();
  const [stagedImport, setStagedImport] = useState<StagedImport | null>(null);
  // A closing sheet still takes presses and reports its dismissal, so only the first answer counts.
  const isAwaitingAnswer = useRef(false);

  async function pickBackup(): Promise<void> {
    await runTask('validate', async (context, onProgress) => {
      const [file] = await filePickers.pickFiles({ allowsMultiple: false });
      if (!file) return;
      try {
        setStagedImport(await stageImport(context, file.uri, onProgress));
        isAwaitingAnswer.current = true;
      } finally {
        attemptCleanup(() => fileStorage.deleteFile(file.uri));
      }
    });
  }

  async function answerReview(isConfirmed: boolean): Promise<void> {
    if (!stagedImport || !isAwaitingAnswer.current) return;
    isAwaitingAnswer.current = false;
    setStagedImport(null);
    if (!isConfirmed) return deleteStagedFiles(fileStorage);

    await runTask('import', async (context) => {
      await applyImport(context, stagedImport);
      haptics.playSuccess();
      showToast({ message: t('backup.import.done') });
    });
  }

  return {
    stagedImport,
    pickBackup,
    confirmImport: () => answerReview(true),
    cancelImport: () => answerReview(false),
  };
}
