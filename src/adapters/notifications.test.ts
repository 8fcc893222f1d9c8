import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'current' }, { identifier: 'stale' }],
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [
    { request: { identifier: 'current' } },
    { request: { identifier: 'stale' } },
  ],
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { path: '/job/1' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const NOTIFICATION = {
  id: 'current',
  title: 'Logo',
  body: 'Deadline tomorrow',
  timestamp: 1000,
  path: '/job/1',
};

beforeEach(() => jest.clearAllMocks());

test('schedules a notification under its id with a date trigger', async () => {
  await createNotifications().replacePending([NOTIFICATION]);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'current',
    content: { title: 'Logo', body: 'Deadline tomorrow', sound: true, data: { path: '/job/1' } },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

test('cancels only the pending notifications that are no longer listed', async () => {
  await createNotifications().replacePending([NOTIFICATION]);

  expect(ExpoNotifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['stale']]);
});

test('dismisses only the delivered notifications that are not retained', async () => {
  await createNotifications().dismissDelivered(['current']);

  expect(ExpoNotifications.dismissNotificationAsync.mock.calls).toEqual([['stale']]);
});

test('creates a channel on Android only', async () => {
  await createNotifications().setChannelName('Reminders');

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('reports the notification that launched the app', () => {
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/job/1');
});
