import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Linking } from 'react-native';

import type { System } from '../services/system';

export const system: System = {
  getLanguage: () => (getLocales()[0].languageCode === 'ko' ? 'ko' : 'en'),
  getColorScheme: () => Appearance.getColorScheme() ?? 'light',
  subscribeToColorScheme(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hide(),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
