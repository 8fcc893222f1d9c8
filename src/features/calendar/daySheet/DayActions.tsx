import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/useLocalization';
import { Button } from '../../../ui/Button';

interface DayActionsProps {
  canAddEvent: boolean;
  onAddEvent: () => void;
  onAddItem: () => void;
}

export function DayActions({ canAddEvent, onAddEvent, onAddItem }: DayActionsProps) {
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      <Button
        label={t('deviceCalendar.personalEvent')}
        accessibilityLabel={t('calendar.day.addEvent')}
        icon={Plus}
        variant="secondary"
        isDisabled={!canAddEvent}
        style={styles.button}
        onPress={onAddEvent}
      />
      <Button
        label={t('calendar.day.scheduleItem')}
        accessibilityLabel={t('calendar.day.addItem')}
        icon={Plus}
        style={styles.button}
        onPress={onAddItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 6 },
});
