import { ActivityIndicator, StyleSheet } from 'react-native';

import type { CalendarAccess } from './useDeviceCalendar';
import { useLocalization } from '../../i18n/useLocalization';
import { EmptyState } from '../../ui/EmptyState';
import { useColors } from '../../ui/theme/useColors';

/** Fills a screen that needs the calendars until access is granted. It explains before the system asks. */
export function CalendarAccessPrompt({ access: { status, requestAccess } }: { access: CalendarAccess }) {
  const colors = useColors();
  const { t } = useLocalization();
  if (status === 'granted') return null;
  if (status === 'loading') return <ActivityIndicator color={colors.secondaryText} style={styles.spinner} />;
  return (
    <EmptyState
      title={t(`deviceCalendar.access.${status}.title`)}
      message={t(`deviceCalendar.access.${status}.message`)}
      action={{ label: t(`deviceCalendar.access.${status}.action`), onPress: requestAccess }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
