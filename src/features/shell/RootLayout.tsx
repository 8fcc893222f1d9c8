import { Stack } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDateRollover } from './useDateRollover';
import { useColors } from '../../ui/theme/useColors';
import { ToastHost } from '../../ui/toast/ToastHost';
import { useOrphanFileCleanup } from '../attachments/useOrphanFileCleanup';
import { useReminderSync } from '../reminders/useReminderSync';
import { useDailyOpenJelly } from '../room/useDailyOpenJelly';
import { useWidgetSync } from '../widgets/useWidgetSync';

export function RootLayout() {
  const backgroundColor = useColors().background;
  const topInset = useSafeAreaInsets().top;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      <ToastHost topOffset={topInset + 8} />
      <BackgroundTasks />
    </>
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
