import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Linking, Platform, type AppStateStatus } from 'react-native';

import type { System } from '../services/system';

/** iOS can suspend the app straight after `background`. `inactive` comes first, and Android has none. */
const EXIT_APP_STATE = Platform.OS === 'ios' ? 'inactive' : 'background';

export const system: System = {
  getLanguage: () => (getLocales()[0].languageCode === 'ko' ? 'ko' : 'en'),
  getColorScheme: () => Appearance.getColorScheme() ?? 'light',
  subscribeToColorScheme(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme),
  subscribeToForeground: (listener) => subscribeToAppState('active', listener),
  subscribeToBackground: (listener) => subscribeToAppState(EXIT_APP_STATE, listener),
  hideSplashScreen: () => SplashScreen.hide(),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === expectedState) listener();
  });
  return () => subscription.remove();
}
