import { View } from 'react-native';

import { getDayOfMonth, type IsoDate } from '../../domain/dates';
import { getDayKind, getHolidays } from '../../domain/holidays';
import { useLocalization } from '../../i18n/useLocalization';
import { DAY_TEXT_COLORS, Text } from '../Text';
import type { ToneName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Touchable } from '../Touchable';

const MAX_DOT_COUNT = 3;

interface DatePickerDayProps {
  date: IsoDate;
  currentDate: IsoDate;
  /** One entry per item that is already on `date`. */
  busyTones: ToneName[];
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: IsoDate) => void;
}

export function DatePickerDay({
  date,
  currentDate,
  busyTones,
  isSelected,
  isDisabled,
  onSelect,
}: DatePickerDayProps) {
  const styles = useStyles();
  const colors = useColors();
  const { t, language, formatLongDate } = useLocalization();
  const holidays = getHolidays(date);
  const labelParts = [
    formatLongDate(date, currentDate),
    ...holidays.map((holiday) => holiday.name[language]),
  ];
  if (busyTones.length > 0) labelParts.push(t('dates.busyDay', { count: busyTones.length }));

  return (
    <Touchable
      role="radio"
      label={labelParts.join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={styles.cell}
      onPress={() => onSelect(date)}
    >
      <View
        style={[
          styles.circle,
          date === currentDate && styles.todayCircle,
          isSelected && styles.selectedCircle,
        ]}
      >
        <Text
          weight="semibold"
          color={isSelected ? 'inverse' : DAY_TEXT_COLORS[getDayKind(date)]}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
        <View style={styles.dots}>
          {busyTones.slice(0, MAX_DOT_COUNT).map((tone, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: isSelected ? colors.background : colors.tones[tone].text },
              ]}
            />
          ))}
        </View>
      </View>
      {holidays[0] && (
        <Text
          variant="chip"
          color="overdue"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.holidayName}
        >
          {holidays[0].shortName[language]}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, height: 47, alignItems: 'center' },
  circle: { width: 36, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
  todayCircle: { backgroundColor: colors.fill },
  selectedCircle: { backgroundColor: colors.text },
  dots: { position: 'absolute', bottom: 1, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: RADII.pill },
  holidayName: { fontSize: 9, lineHeight: 12 },
}));
