import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Settings } from '../../domain/settings';
import { LanguageContext } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { COLORS_BY_SCHEME } from '../../ui/theme/colors';
import { ColorSchemeContext } from '../../ui/theme/useColors';

/** Provides the language and colour scheme of `settings`, and the device's where a setting is `system`. */
export function AppearanceProvider({ settings, children }: PropsWithChildren<{ settings: Settings }>) {
  const { system } = useServices();
  const deviceLanguage = useSyncExternalStore(system.subscribeToForeground, system.getLanguage);
  const deviceColorScheme = useSyncExternalStore(system.subscribeToColorScheme, system.getColorScheme);
  const language = settings.language === 'system' ? deviceLanguage : settings.language;
  const colorScheme = settings.colorScheme === 'system' ? deviceColorScheme : settings.colorScheme;
  const barStyle = colorScheme === 'dark' ? 'light' : 'dark';

  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={barStyle} />
        <NavigationBar style={barStyle} />
        {/* The router renders nothing until it has read the launch URL, and the native window is white or black. */}
        <View style={{ flex: 1, backgroundColor: COLORS_BY_SCHEME[colorScheme].background }}>{children}</View>
      </ColorSchemeContext>
    </LanguageContext>
  );
}
