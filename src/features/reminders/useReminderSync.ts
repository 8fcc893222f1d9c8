import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { syncReminders } from './syncReminders';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useDeviceSync } from '../../store/useDeviceSync';

const SYNC_DELAY_MS = 300;

/** Keeps the phone's notifications equal to the stored reminders, and opens the job of a tapped one. */
export function useReminderSync(): void {
  // The imperative `router` throws until the first render has finished, which a launch by notification precedes.
  const router = useRouter();
  const { notifications } = useServices();
  const { t } = useLocalization();

  useDeviceSync({
    runSync: syncReminders,
    delayMs: SYNC_DELAY_MS,
    failureMessage: t('reminders.syncFailed'),
  });
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications, router]);
}
