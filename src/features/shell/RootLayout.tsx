import { Stack } from 'expo-router';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDateRollover } from './useDateRollover';
import { useColors } from '../../ui/theme/useColors';
import { ToastHost } from '../../ui/toast/ToastHost';
import { useOrphanFileCleanup } from '../attachments/useOrphanFileCleanup';
import { useReminderSync } from '../reminders/useReminderSync';
import { useDailyOpenJelly } from '../room/useDailyOpenJelly';
import { useWidgetSync } from '../widgets/useWidgetSync';

/** Clears the tab bar and the add button above it, or a screen's footer. */
const TOAST_BOTTOM_MARGIN = 144;

export function RootLayout() {
  const backgroundColor = useColors().background;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      <ScreenToastHost />
      <BackgroundTasks />
    </>
  );
}

function ScreenToastHost() {
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <ToastHost position="bottom" bottomOffset={Math.max(bottomInset, keyboardHeight) + TOAST_BOTTOM_MARGIN} />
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
