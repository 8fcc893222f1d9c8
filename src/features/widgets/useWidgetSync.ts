import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { syncWidgets } from './syncWidgets';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useStore, useStoreState } from '../../store/useStore';
import { showToast } from '../../ui/toast/showToast';

/** Lets the screen finish its response to a commit, and merges commits that follow each other closely. */
const SYNC_DELAY_MS = 600;
/** The room commits after every stroke and move, and each of those would render the room image again. */
const ROOM_SYNC_DELAY_MS = 5000;

/** Rewrites the widget snapshot after each commit, and whenever the device's calendar can have changed. */
export function useWidgetSync(): void {
  const store = useStore();
  const services = useServices();
  const localization = useLocalization();
  const { revision, currentDate } = useStoreState();
  const delayMs = usePathname().startsWith('/room') ? ROOM_SYNC_DELAY_MS : SYNC_DELAY_MS;
  const previousSyncRef = useRef(Promise.resolve());
  const hasReportedFailureRef = useRef(false);

  const enqueueSync = useEffectEvent(() => {
    previousSyncRef.current = previousSyncRef.current
      .then(() => syncWidgets(store, services, localization))
      .catch(() => {
        // Reported once per launch, because this toast replaces the one that offers Undo.
        if (hasReportedFailureRef.current) return;
        hasReportedFailureRef.current = true;
        showToast({ message: localization.t('widgets.syncFailed'), tone: 'error' });
      });
  });

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function scheduleSync() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => enqueueSync(), delayMs);
    }

    scheduleSync();
    const unsubscribe = services.system.subscribeToForeground(scheduleSync);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [services, localization, revision, currentDate, delayMs]);

  // Timers stop in the background, so this sync has no delay.
  useEffect(() => services.system.subscribeToBackground(() => enqueueSync()), [services]);
}
