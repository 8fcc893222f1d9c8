import { DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDateRollover } from './useDateRollover';
import { useColors } from '../../ui/theme/useColors';
import { ToastHost } from '../../ui/toast/ToastHost';
import { useKeyboardHeight } from '../../ui/useKeyboardHeight';
import { useOrphanFileCleanup } from '../attachments/useOrphanFileCleanup';
import { useReminderSync } from '../reminders/useReminderSync';
import { useDailyOpenJelly } from '../room/useDailyOpenJelly';
import { useWidgetSync } from '../widgets/useWidgetSync';

/** Clears the tab bar and the add button above it, or a screen's footer. */
const TOAST_BOTTOM_MARGIN = 144;
/** Clears the room's header and jelly progress. */
const TOAST_TOP_MARGIN = 76;
/** The lower half of these screens is all controls. */
const TOP_TOAST_PATHS = ['/room', '/room/wallpaper'];

/** From iOS 26, a back swipe can start anywhere by default, which competes with dragging and painting. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout() {
  // The navigators draw their theme's background behind every screen, and it shows during a transition.
  const { background } = useColors();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <ScreenToastHost />
      <BackgroundTasks />
    </ThemeProvider>
  );
}

function ScreenToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const pathname = usePathname();
  return (
    <ToastHost
      position={TOP_TOAST_PATHS.includes(pathname) ? 'top' : 'bottom'}
      topOffset={insets.top + TOAST_TOP_MARGIN}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + TOAST_BOTTOM_MARGIN}
    />
  );
}

/** A separate component, so that these hooks' store subscriptions do not render the navigator again. */
function BackgroundTasks() {
  useDateRollover();
  useDailyOpenJelly();
  useOrphanFileCleanup();
  useReminderSync();
  useWidgetSync();
  return null;
}
