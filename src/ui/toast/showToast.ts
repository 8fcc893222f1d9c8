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
  drawToast(options);
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** Returns a function that draws the visible toast again, unless it was already visible at this call. */
export function createToastRestorer(): () => void {
  const earlierToast = visibleToast;
  return function restoreToast() {
    if (visibleToast && visibleToast !== earlierToast) drawToast(visibleToast);
  };
}

/** Draws `toast` in the topmost `ToastHost`. */
function drawToast(toast: ToastOptions): void {
  Toast.show({
    type: 'app',
    props: toast,
    visibilityTime: toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide() {
      if (visibleToast === toast) visibleToast = null;
    },
  });
}
