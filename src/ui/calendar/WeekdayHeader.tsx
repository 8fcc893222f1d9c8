import { StyleSheet, View } from 'react-native';

import { listWeekdayIndexes, SUNDAY_INDEX, type FirstWeekday } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE } from '../theme/tokens';

export function WeekdayHeader({ firstWeekday }: { firstWeekday: FirstWeekday }) {
  const { formatShortWeekday } = useLocalization();
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdayIndexes(firstWeekday).map((weekdayIndex) => (
        <Text
          key={weekdayIndex}
          variant="caption"
          color={weekdayIndex === SUNDAY_INDEX ? 'overdue' : 'secondary'}
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {formatShortWeekday(weekdayIndex)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 4 },
  weekday: { flex: 1, fontSize: 12 },
});
