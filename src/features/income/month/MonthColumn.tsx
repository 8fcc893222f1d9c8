import { View } from 'react-native';

import type { MonthBar } from '../../../domain/income/chartMonths';
import { useLocalization } from '../../../i18n/useLocalization';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

export const MONTH_LABEL_HEIGHT = 34;

interface MonthColumnProps {
  bar: MonthBar;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

/** The touch target and screen reader element that covers one bar, with the month's name below the bar. */
export function MonthColumn({ bar, isSelected, isCurrent, onPress }: MonthColumnProps) {
  const styles = useStyles();
  const { t, formatAmount, formatShortMonth, formatYearMonth } = useLocalization();
  const label = t('income.month.bar', {
    period: formatYearMonth(bar.yearMonth),
    received: formatAmount(bar.receivedAmount),
    expected: formatAmount(bar.expectedAmount),
  });

  return (
    <Touchable role="radio" label={label} aria-checked={isSelected} style={styles.column} onPress={onPress}>
      <View style={styles.monthLabel}>
        <Text
          variant="caption"
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatShortMonth(bar.yearMonth)}
        </Text>
        {isCurrent && !isSelected && <View style={styles.currentMonthDot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, justifyContent: 'flex-end' },
  monthLabel: { height: MONTH_LABEL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  currentMonthDot: {
    position: 'absolute',
    bottom: 1,
    width: 4,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
