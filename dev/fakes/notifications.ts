import { asyncNoop, partition } from 'es-toolkit';

import type { LocalNotification, Notifications } from '../../src/services/notifications';

interface FakeNotificationState {
  isGranted: boolean;
  /** The user's answer to the system prompt. */
  willGrant: boolean;
  promptCount: number;
  pending: LocalNotification[];
  delivered: LocalNotification[];
}

export interface FakeNotifications extends Notifications {
  state: FakeNotificationState;
  /** Delivers the pending notifications that are due at `timestamp`. */
  deliverUntil(timestamp: number): void;
  /** Taps a notification. While the app is not running, the tap is kept for its next launch. */
  tapNotification(path: string): void;
}

export function createFakeNotifications(
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined',
): FakeNotifications {
  const state: FakeNotificationState = {
    isGranted: permission === 'granted',
    willGrant: permission !== 'denied',
    promptCount: 0,
    pending: [],
    delivered: [],
  };
  const launchPaths: string[] = [];
  const tapListeners = new Set<(path: string) => void>();

  return {
    state,
    deliverUntil(timestamp) {
      const [dueNotifications, laterNotifications] = partition(
        state.pending,
        (notification) => notification.timestamp <= timestamp,
      );
      state.delivered.push(...dueNotifications);
      state.pending = laterNotifications;
    },
    tapNotification(path) {
      if (tapListeners.size === 0) launchPaths.push(path);
      tapListeners.forEach((listener) => listener(path));
    },
    setChannelName: asyncNoop,
    hasPermission: async () => state.isGranted,
    async requestPermission() {
      if (!state.isGranted) state.promptCount += 1;
      state.isGranted ||= state.willGrant;
      return state.isGranted;
    },
    async replacePending(notifications) {
      state.pending = notifications;
    },
    async dismissDelivered(retainedIds) {
      state.delivered = state.delivered.filter(({ id }) => retainedIds.includes(id));
    },
    subscribeToTaps(listener) {
      launchPaths.splice(0).forEach((path) => listener(path));
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
