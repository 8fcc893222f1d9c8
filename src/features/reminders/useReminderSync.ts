import { router } from 'expo-router';
import { useEffect } from 'react';

import { syncReminders } from './syncReminders';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useDeviceSync } from '../../store/useDeviceSync';

const SYNC_DELAY_MS = 300;

/** Keeps the phone's notifications equal to the stored reminders, and opens the job of a tapped one. */
export function useReminderSync(): void {
  const { notifications } = useServices();
  const { t } = useLocalization();

  useDeviceSync({
    runSync: syncReminders,
    delayMs: SYNC_DELAY_MS,
    failureMessage: t('reminders.syncFailed'),
  });
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
}
