import { useCallback } from 'react';

import { useStore } from './useStore';
import type { Command } from '../database/database';
import { useLocalization } from '../i18n/useLocalization';
import { useServices } from '../services/services';
import { showToast, type ToastOptions } from '../ui/toast/showToast';

export type CommandResult<Output> =
  { isCommitted: true; output: Output } | { isCommitted: false; error: unknown };

/** `successToast` is shown after the commit, together with any jelly that the command earned. */
export type ExecuteCommand = <Input, Output>(
  command: Command<Input, Output>,
  input: Input,
  successToast?: Pick<ToastOptions, 'message' | 'action'>,
) => CommandResult<Output>;

/** Returns the write path of every screen. A failed command rolls back and shows a toast. */
export function useExecuteCommand(): ExecuteCommand {
  const store = useStore();
  const { haptics } = useServices();
  const { t } = useLocalization();

  return useCallback<ExecuteCommand>(
    (command, input, successToast) => {
      const previousBalance = store.state.jelly.balance;
      try {
        const output = store.runCommand(command, input);
        const jellyAmount = Math.max(0, store.state.jelly.balance - previousBalance);
        if (successToast || jellyAmount > 0) {
          showToast({ message: t('common.jellyEarned'), ...successToast, jellyAmount });
        }
        return { isCommitted: true, output };
      } catch (error) {
        haptics.playError();
        showToast({ message: t('common.saveFailed'), tone: 'error' });
        return { isCommitted: false, error };
      }
    },
    [store, haptics, t],
  );
}
