import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import type { ProgressListener } from './archive/createProgressCounter';
import type { BackupContext } from './backupContext';
import { BackupError, type BackupErrorReason } from '../../domain/backupManifest';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useStore } from '../../store/useStore';
import { showToast } from '../../ui/toast/showToast';

type TaskName = 'export' | 'validate' | 'import' | 'undo' | 'clear';

export interface RunningTask {
  status: 'running';
  name: TaskName;
  /** `null` until the task reports progress. */
  percent: number | null;
}

export interface FailedTask {
  status: 'failed';
  name: TaskName;
  reason: BackupErrorReason | 'storage';
}

/** Resolves to the result of `performTask`, or to `null` when it fails. */
export type RunTask = <Result>(
  name: TaskName,
  performTask: (context: BackupContext, onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result | null>;

/** Tracks the one long operation that the screen runs at a time, and keeps the screen open until it ends. */
export function useBackupTask() {
  const services = useServices();
  const store = useStore();
  const { t } = useLocalization();
  const [task, setTask] = useState<RunningTask | FailedTask | null>(null);

  usePreventRemove(task?.status === 'running', () =>
    showToast({ message: t('backup.progress.pleaseWait'), tone: 'error' }),
  );

  const runTask: RunTask = async (name, performTask) => {
    const setProgress = (percent: number | null) => setTask({ status: 'running', name, percent });
    setProgress(null);
    try {
      const result = await performTask({ ...services, store }, setProgress);
      setTask(null);
      return result;
    } catch (error) {
      services.haptics.playError();
      setTask({ status: 'failed', name, reason: error instanceof BackupError ? error.reason : 'storage' });
      return null;
    }
  };

  return { task, runTask, dismissFailure: () => setTask(null) };
}
