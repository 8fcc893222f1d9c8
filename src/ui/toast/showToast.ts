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

let visibleToast: ToastOptions | null = null;

export function showToast(options: ToastOptions): void {
  visibleToast = options;
  drawVisibleToast();
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** Draws the toast that has not been hidden yet, if there is one, in the topmost `ToastHost`. */
export function drawVisibleToast(): void {
  if (!visibleToast) return;
  Toast.show({
    type: 'app',
    props: visibleToast,
    visibilityTime:
      visibleToast.action || visibleToast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide: createHideHandler(visibleToast),
  });
}

function createHideHandler(toast: ToastOptions): () => void {
  return () => {
    if (visibleToast === toast) visibleToast = null;
  };
}
