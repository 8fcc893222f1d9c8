import { usePathname } from 'expo-router';

import { syncWidgets } from './syncWidgets';
import { useLocalization } from '../../i18n/useLocalization';
import { useDeviceSync } from '../../store/useDeviceSync';

const SYNC_DELAY_MS = 600;
/** The room commits after every stroke and move, and each of those would render the room image again. */
const ROOM_SYNC_DELAY_MS = 5000;

/** Rewrites the widget snapshot after each commit, and whenever the device's calendar can have changed. */
export function useWidgetSync(): void {
  const { t } = useLocalization();
  const delayMs = usePathname().startsWith('/room') ? ROOM_SYNC_DELAY_MS : SYNC_DELAY_MS;
  useDeviceSync({ runSync: syncWidgets, delayMs, failureMessage: t('widgets.syncFailed') });
}
