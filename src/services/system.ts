import type { Language } from '../domain/language';
import type { ColorScheme } from '../domain/settings';

/** The operating system's preferences and the app's life cycle. Each `subscribe…` returns its unsubscribe function. */
export interface System {
  getLanguage(): Language;
  getColorScheme(): ColorScheme;
  subscribeToColorScheme(listener: () => void): () => void;
  /** Applies `colorScheme` to native dialogs, pickers and the keyboard. */
  setColorScheme(colorScheme: ColorScheme | 'system'): void;
  subscribeToForeground(listener: () => void): () => void;
  /** Calls `listener` as the user leaves the app, before its timers stop. */
  subscribeToBackground(listener: () => void): () => void;
  hideSplashScreen(): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
