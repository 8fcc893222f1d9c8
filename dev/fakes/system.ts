import { noop } from 'es-toolkit';

import type { Language } from '../../src/domain/language';
import type { ColorScheme } from '../../src/domain/settings';
import type { System } from '../../src/services/system';

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export interface FakeSystem extends System {
  /** Each URL passed to `openUrl`, and `SYSTEM_SETTINGS_URL` for each `openSettings` call. */
  openedUrls: string[];
  emitForeground(): void;
  emitBackground(): void;
}

export function createFakeSystem(language: Language, colorScheme: ColorScheme): FakeSystem {
  const foregroundListeners = new Set<() => void>();
  const backgroundListeners = new Set<() => void>();
  const openedUrls: string[] = [];

  async function openUrl(url: string) {
    openedUrls.push(url);
  }

  return {
    openedUrls,
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
    emitBackground: () => backgroundListeners.forEach((listener) => listener()),
    getLanguage: () => language,
    getColorScheme: () => colorScheme,
    subscribeToColorScheme: () => noop,
    setColorScheme: noop,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    subscribeToBackground(listener) {
      backgroundListeners.add(listener);
      return () => backgroundListeners.delete(listener);
    },
    hideSplashScreen: noop,
    openSettings: () => openUrl(SYSTEM_SETTINGS_URL),
    openUrl,
  };
}
