import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { addMonths, getYear, type YearMonth } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { RoomButton } from '../room/RoomButton';

/** The narrowest window, at a font scale of 1, that fits "September 2027" beside the cat. */
const MIN_WIDTH_FOR_FULL_MONTH_NAME = 385;

interface CalendarHeaderProps {
  yearMonth: YearMonth;
  onMonthChange: (yearMonth: YearMonth) => void;
  onPressMonth: () => void;
}

export function CalendarHeader({ yearMonth, onMonthChange, onPressMonth }: CalendarHeaderProps) {
  const { t, formatShortMonth, formatYearMonth } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const title =
    width / Math.min(fontScale, MAX_COMPACT_FONT_SCALE) >= MIN_WIDTH_FOR_FULL_MONTH_NAME
      ? formatYearMonth(yearMonth)
      : t('dates.yearMonth', { year: getYear(yearMonth), month: formatShortMonth(yearMonth) });

  /** A screen reader's alternative to the swipe. */
  function stepMonth(actionName: string) {
    const nextMonth = addMonths(yearMonth, actionName === 'nextMonth' ? 1 : -1);
    onMonthChange(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatYearMonth(nextMonth));
  }

  return (
    <View style={styles.header}>
      <Touchable
        label={formatYearMonth(yearMonth)}
        accessibilityHint={t('dates.chooseMonth')}
        accessibilityActions={[
          { name: 'nextMonth', label: t('dates.nextMonth') },
          { name: 'previousMonth', label: t('dates.previousMonth') },
        ]}
        style={styles.monthButton}
        onAccessibilityAction={({ nativeEvent }) => stepMonth(nativeEvent.actionName)}
        onPress={onPressMonth}
      >
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      <RoomButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
  monthButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
  },
  title: { flexShrink: 1 },
});
