import { chunk, range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createYearMonth, getYear, type YearMonth } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { OptionTile } from '../OptionTile';
import { Stepper } from '../Stepper';
import { Text } from '../Text';

interface MonthPickerProps {
  selectedMonth: YearMonth;
  onSelect: (yearMonth: YearMonth) => void;
}

export function MonthPicker({ selectedMonth, onSelect }: MonthPickerProps) {
  const { t, formatShortMonth, formatYearMonth } = useLocalization();
  const [year, setYear] = useState(getYear(selectedMonth));
  const months = range(1, 13).map((monthNumber) => createYearMonth(year, monthNumber));

  return (
    <View style={styles.grid}>
      <Stepper
        previousLabel={t('dates.previousYear')}
        nextLabel={t('dates.nextYear')}
        onStep={(step) => setYear(year + step)}
      >
        <Text variant="subheading" aria-live="polite">
          {t('dates.year', { year })}
        </Text>
      </Stepper>
      {chunk(months, 4).map((rowMonths, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowMonths.map((yearMonth) => (
            <OptionTile
              key={yearMonth}
              title={formatShortMonth(yearMonth)}
              accessibilityLabel={formatYearMonth(yearMonth)}
              isSelected={yearMonth === selectedMonth}
              onPress={() => onSelect(yearMonth)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
});
