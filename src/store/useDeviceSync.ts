import { useEffect, useEffectEvent, useRef } from 'react';

import type { Store } from './createStore';
import { useStore, useStoreState } from './useStore';
import type { Localization } from '../i18n/localization';
import { useLocalization } from '../i18n/useLocalization';
import { useServices, type Services } from '../services/services';
import { showToast } from '../ui/toast/showToast';

interface DeviceSyncOptions {
  /** Copies stored data to the operating system, such as its widgets or notifications. */
  runSync: (store: Store, services: Services, localization: Localization) => Promise<void>;
  /** Lets the screen respond to a commit first, and merges commits that follow each other closely. */
  delayMs: number;
  failureMessage: string;
}

/** Calls `runSync`, one call at a time, after each commit and whenever the app enters or leaves the foreground. */
export function useDeviceSync({ runSync, delayMs, failureMessage }: DeviceSyncOptions): void {
  const store = useStore();
  const services = useServices();
  const localization = useLocalization();
  const { revision, currentDate } = useStoreState();
  const previousSyncRef = useRef(Promise.resolve());
  const hasReportedFailureRef = useRef(false);

  const enqueueSync = useEffectEvent(() => {
    previousSyncRef.current = previousSyncRef.current
      .then(() => runSync(store, services, localization))
      .catch(() => {
        // Reported once per launch, because this toast replaces the one that offers Undo.
        if (hasReportedFailureRef.current) return;
        hasReportedFailureRef.current = true;
        showToast({ message: failureMessage, tone: 'error' });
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
