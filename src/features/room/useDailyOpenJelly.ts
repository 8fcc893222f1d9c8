import { useEffect } from 'react';

import { grantDailyOpenJelly } from '../../database/commands/jelly';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStoreState } from '../../store/useStore';

/** Grants the reward for opening the app, at launch and whenever the Korea date changes. */
export function useDailyOpenJelly(): void {
  const executeCommand = useExecuteCommand();
  const { koreaDate } = useStoreState();

  useEffect(() => {
    executeCommand(grantDailyOpenJelly, undefined);
  }, [executeCommand, koreaDate]);
}
