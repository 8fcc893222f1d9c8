import { chunk } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addMonths,
  DAYS_PER_WEEK,
  getMonthGridRange,
  getYearMonth,
  listDates,
  type FirstWeekday,
  type IsoDate,
  type YearMonth,
} from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../Icon';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import type { ToneName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { DatePickerDay } from './DatePickerDay';
import { MonthPicker } from './MonthPicker';
import { WeekdayHeader } from './WeekdayHeader';

export interface DatePickerProps {
  selectedDate: IsoDate;
  currentDate: IsoDate;
  firstWeekday: FirstWeekday;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** Returns one tone per item that is already on `date`. */
  getBusyTones?: (date: IsoDate) => ToneName[];
  onVisibleMonthChange?: (yearMonth: YearMonth) => void;
  onSelect: (date: IsoDate) => void;
}

/** A month of days with holidays and busy days. It opens at the month of `selectedDate`. */
export function DatePicker({
  selectedDate,
  currentDate,
  firstWeekday,
  minDate,
  maxDate,
  getBusyTones,
  onVisibleMonthChange,
  onSelect,
}: DatePickerProps) {
  const { t, formatYearMonth } = useLocalization();
  const [visibleMonth, setVisibleMonth] = useState(getYearMonth(selectedDate));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function showMonth(yearMonth: YearMonth) {
    setVisibleMonth(yearMonth);
    setIsChoosingMonth(false);
    onVisibleMonthChange?.(yearMonth);
  }

  if (isChoosingMonth) return <MonthPicker selectedMonth={visibleMonth} onSelect={showMonth} />;

  const weeks = chunk(listDates(getMonthGridRange(visibleMonth, firstWeekday)), DAYS_PER_WEEK);
  return (
    <View>
      <Stepper
        previousLabel={t('dates.previousMonth')}
        nextLabel={t('dates.nextMonth')}
        onStep={(step) => showMonth(addMonths(visibleMonth, step))}
      >
        <Touchable
          label={`${t('dates.chooseMonth')}, ${formatYearMonth(visibleMonth)}`}
          style={styles.monthButton}
          onPress={() => setIsChoosingMonth(true)}
        >
          <Text variant="subheading">{formatYearMonth(visibleMonth)}</Text>
          <Icon icon={ChevronDown} size={16} color="secondary" />
        </Touchable>
      </Stepper>
      <WeekdayHeader firstWeekday={firstWeekday} />
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            getYearMonth(date) === visibleMonth ? (
              <DatePickerDay
                key={date}
                date={date}
                currentDate={currentDate}
                busyTones={getBusyTones?.(date) ?? []}
                isSelected={date === selectedDate}
                isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
                onSelect={onSelect}
              />
            ) : (
              <View key={date} style={styles.emptyCell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  monthButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
  },
  week: { flexDirection: 'row' },
  emptyCell: { flex: 1 },
});
