import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
  /** Jelly earned by the action that the toast confirms. */
  jellyAmount?: number;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export function showToast(options: ToastOptions): void {
  const visibilityTime = options.action || options.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  // The same event can close a sheet. Waiting a frame sends the toast to the `ToastHost` that remains.
  requestAnimationFrame(() => {
    Toast.show({ type: 'app', visibilityTime, props: options });
    AccessibilityInfo.announceForAccessibility(options.message);
  });
}
