import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '../services/notifications';

const CHANNEL_ID = 'reminders';

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives while the app is open is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    setChannelName,
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).granted,
    replacePending,
    dismissDelivered,
    subscribeToTaps,
  };
}

async function setChannelName(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

/** Scheduling an existing identifier replaces it, so an interruption never cancels a reminder that is still due. */
async function replacePending(notifications: LocalNotification[]): Promise<void> {
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!notifications.some(({ id }) => id === identifier)) {
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const { id, title, body, timestamp, path } of notifications) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: timestamp,
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function dismissDelivered(retainedIds: string[]): Promise<void> {
  for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
    if (!retainedIds.includes(request.identifier)) {
      await ExpoNotifications.dismissNotificationAsync(request.identifier);
    }
  }
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    ExpoNotifications.clearLastNotificationResponse();
    listener(path);
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
