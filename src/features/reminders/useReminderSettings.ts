import { useEffect, useState } from 'react';

import { updateSettings } from '../../database/commands/settings';
import { hasEnabledReminder } from '../../domain/reminders';
import type { ReminderKind, ReminderSetting } from '../../domain/settings';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStore, useStoreState } from '../../store/useStore';

export function useReminderSettings() {
  const { notifications, system } = useServices();
  const { t } = useLocalization();
  const store = useStore();
  const { reminders } = useStoreState().settings;
  const executeCommand = useExecuteCommand();
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);

  useEffect(() => {
    const checkPermission = () => void notifications.hasPermission().then(setHasPermission);
    checkPermission();
    return system.subscribeToForeground(checkPermission);
  }, [notifications, system]);

  async function requestPermission(): Promise<boolean> {
    await notifications.setChannelName(t('reminders.title'));
    const isGranted = await notifications.requestPermission();
    setHasPermission(isGranted);
    return isGranted;
  }

  /** A reminder stays enabled without permission, so that it starts as soon as the user grants it. */
  async function updateReminder(kind: ReminderKind, changes: Partial<ReminderSetting>): Promise<void> {
    if (changes.isEnabled) await requestPermission();
    const latestReminders = store.state.settings.reminders;
    executeCommand(updateSettings, {
      reminders: { ...latestReminders, [kind]: { ...latestReminders[kind], ...changes } },
    });
  }

  async function restorePermission(): Promise<void> {
    if (!(await requestPermission())) await system.openSettings();
  }

  return {
    reminders,
    isBlocked: hasPermission === false && hasEnabledReminder(reminders),
    updateReminder,
    restorePermission,
  };
}
