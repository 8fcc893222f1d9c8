import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { system } from './system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['ko', 'ko'],
  ['ja', 'en'],
  [null, 'en'],
])('maps the device language %j to %j', (languageCode, expectedLanguage) => {
  getLocales.mockReturnValue([{ languageCode }]);

  expect(system.getLanguage()).toBe(expectedLanguage);
});

test('reports only the change to the active state as the foreground', () => {
  const listener = jest.fn();
  system.subscribeToForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitChange);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports leaving the app once', () => {
  const listener = jest.fn();
  system.subscribeToBackground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  Platform.select({ ios: ['inactive', 'background'], android: ['background'] }).forEach(emitChange);

  expect(listener).toHaveBeenCalledTimes(1);
});
