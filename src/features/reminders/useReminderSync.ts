import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { syncReminders } from './syncReminders';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useStore, useStoreState } from '../../store/useStore';
import { showToast } from '../../ui/toast/showToast';

/** Lets the screen respond to a commit first, and merges commits that follow each other closely. */
const SYNC_DELAY_MS = 300;

/** Keeps the phone's notifications equal to the stored reminders, and opens the job of a tapped one. */
export function useReminderSync(): void {
  const store = useStore();
  const services = useServices();
  const localization = useLocalization();
  const { revision, currentDate } = useStoreState();
  const previousSyncRef = useRef(Promise.resolve());

  useEffect(() => {
    function enqueueSync() {
      previousSyncRef.current = previousSyncRef.current
        .then(() => syncReminders(store, services, localization))
        .catch(() => showToast({ message: localization.t('reminders.syncFailed'), tone: 'error' }));
    }

    const timeoutId = setTimeout(enqueueSync, SYNC_DELAY_MS);
    const unsubscribe = services.system.subscribeToForeground(enqueueSync);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [store, services, localization, revision, currentDate]);

  useEffect(() => services.notifications.subscribeToTaps((path) => router.navigate(path)), [services]);
}
