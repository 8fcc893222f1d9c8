import { useRef, useState, type PropsWithChildren } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { EntryText } from './entryText';
import type { WeekLayout } from './monthLayout';
import { getDayOfMonth, type IsoDate } from '../../../domain/dates';
import type { CalendarDay, MonthModel } from '../../../domain/monthModel';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { FONT_FAMILY, FONT_WEIGHTS, RADII, TYPOGRAPHY } from '../../../ui/theme/tokens';

const DAY_NUMBER_SIZE = 22;
const ADJACENT_DAY_ALPHA_HEX = '60';
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface WeekRowProps {
  model: MonthModel;
  week: WeekLayout;
  fontScale: number;
  entryText: EntryText;
  onSelectDate: (date: IsoDate) => void;
}

/**
 * Seven days that share one `Pressable`, which is the costliest part of a month to mount. A day records that a
 * touch started on it and lets the touch bubble. For a screen reader or a keyboard, each day is its own button.
 */
export function WeekRow({
  model,
  week,
  fontScale,
  entryText,
  onSelectDate,
  children,
}: PropsWithChildren<WeekRowProps>) {
  const styles = useStyles();
  const touchedDate = useRef<IsoDate>(null);
  const [pressedDate, setPressedDate] = useState<IsoDate | null>(null);

  function recordTouch(date: IsoDate): false {
    touchedDate.current = date;
    return false;
  }

  function getDayStyle({ date }: CalendarDay) {
    if (date === pressedDate) return [styles.day, styles.pressedDay];
    return date.startsWith(model.yearMonth) ? styles.day : [styles.day, styles.adjacentDay];
  }

  function getNumberStyle({ date, kind }: CalendarDay) {
    if (date === model.currentDate) return [styles.today, { width: DAY_NUMBER_SIZE * fontScale }];
    return date.startsWith(model.yearMonth) ? styles[kind] : styles.adjacentNumber;
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[styles.week, { flex: week.height }]}
      onPressIn={() => setPressedDate(touchedDate.current)}
      onPressOut={() => setPressedDate(null)}
      onPress={() => touchedDate.current && onSelectDate(touchedDate.current)}
    >
      {week.days.map((day, columnIndex) => (
        <View
          key={columnIndex}
          accessible
          focusable
          role="button"
          aria-label={entryText.describeDay(day)}
          accessibilityActions={ACTIVATE_ACTIONS}
          style={getDayStyle(day)}
          onAccessibilityAction={() => onSelectDate(day.date)}
          onClick={() => onSelectDate(day.date)}
          onStartShouldSetResponder={() => recordTouch(day.date)}
        >
          <Text maxFontSizeMultiplier={Math.max(1, fontScale)} style={getNumberStyle(day)}>
            {getDayOfMonth(day.date)}
          </Text>
        </View>
      ))}
      {children}
    </Pressable>
  );
}

const DAY_NUMBER_STYLE = {
  fontFamily: FONT_FAMILY,
  fontSize: TYPOGRAPHY.caption.fontSize,
  fontWeight: FONT_WEIGHTS.semibold,
  lineHeight: DAY_NUMBER_SIZE,
  textAlign: 'center',
  includeFontPadding: false,
} as const;

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  day: { flex: 1, alignItems: 'center', paddingTop: 3 },
  adjacentDay: { backgroundColor: colors.fill + ADJACENT_DAY_ALPHA_HEX },
  pressedDay: { borderRadius: RADII.badge, backgroundColor: colors.border },
  weekday: { ...DAY_NUMBER_STYLE, color: colors.text },
  saturday: { ...DAY_NUMBER_STYLE, color: colors.saturday },
  holiday: { ...DAY_NUMBER_STYLE, color: colors.tones.overdue.text },
  adjacentNumber: { ...DAY_NUMBER_STYLE, fontWeight: FONT_WEIGHTS.regular, color: colors.secondaryText },
  today: {
    ...DAY_NUMBER_STYLE,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    color: colors.background,
    backgroundColor: colors.text,
  },
}));
