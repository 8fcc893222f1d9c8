import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore, type PropsWithChildren } from 'react';

import type { Settings } from '../../domain/settings';
import { LanguageContext } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { ColorSchemeContext } from '../../ui/theme/useColors';

/** Provides the language and colour scheme of `settings`, and the device's where a setting is `system`. */
export function AppearanceProvider({ settings, children }: PropsWithChildren<{ settings: Settings }>) {
  const { system } = useServices();
  const deviceLanguage = useSyncExternalStore(system.subscribeToForeground, system.getLanguage);
  const deviceColorScheme = useSyncExternalStore(system.subscribeToColorScheme, system.getColorScheme);
  const language = settings.language === 'system' ? deviceLanguage : settings.language;
  const colorScheme = settings.colorScheme === 'system' ? deviceColorScheme : settings.colorScheme;

  useEffect(() => {
    system.setColorScheme(settings.colorScheme);
  }, [system, settings.colorScheme]);

  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </LanguageContext>
  );
}
