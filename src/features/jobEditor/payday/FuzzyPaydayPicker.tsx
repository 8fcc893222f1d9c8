import { useState } from 'react';

import { MonthPartTiles } from './MonthPartTiles';
import { addMonths, getYear, getYearMonth, type IsoDate, type YearMonth } from '../../../domain/dates';
import type { FuzzyPayday } from '../../../domain/fuzzyPayday';
import { setPaydayMonth } from '../../../domain/payday';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { MonthPicker } from '../../../ui/calendar/MonthPicker';
import { OptionTile } from '../../../ui/OptionTile';
import { Section } from '../../../ui/Section';
import { TileRow } from '../TileRow';

/** The index of each name is its distance in months from the work month. */
const MONTH_OFFSET_NAMES = ['same', 'next', 'afterNext'] as const;

interface FuzzyPaydayPickerProps {
  payday: FuzzyPayday;
  workDate: IsoDate;
  onChange: (payday: FuzzyPayday) => void;
}

export function FuzzyPaydayPicker({ payday, workDate, onChange }: FuzzyPaydayPickerProps) {
  const { t, formatShortMonth, formatYearMonth } = useLocalization();
  const { currentDate } = useStoreState();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const workMonth = getYearMonth(workDate);
  const subtitleGroup = workMonth === getYearMonth(currentDate) ? 'monthsFromToday' : 'monthsFromWork';
  const options = MONTH_OFFSET_NAMES.map((name, offset) => ({
    name,
    yearMonth: addMonths(workMonth, offset),
  }));
  const isOtherMonth = options.every(({ yearMonth }) => yearMonth !== payday.yearMonth);
  const otherMonthLabel = t('jobEditor.payday.otherMonth');

  function selectMonth(yearMonth: YearMonth) {
    setIsChoosingMonth(false);
    onChange(setPaydayMonth(payday, yearMonth));
  }

  if (isChoosingMonth) return <MonthPicker selectedMonth={payday.yearMonth} onSelect={selectMonth} />;
  return (
    <>
      <Section title={t('jobEditor.payday.month')}>
        <TileRow>
          {options.map(({ name, yearMonth }) => (
            <OptionTile
              key={name}
              title={formatShortMonth(yearMonth)}
              subtitle={t(`jobEditor.payday.${subtitleGroup}.${name}`)}
              isSelected={yearMonth === payday.yearMonth}
              onPress={() => selectMonth(yearMonth)}
            />
          ))}
          <OptionTile
            title={isOtherMonth ? formatShortMonth(payday.yearMonth) : t('jobEditor.payday.otherMonthShort')}
            subtitle={
              isOtherMonth
                ? t('dates.year', { year: getYear(payday.yearMonth) })
                : t('jobEditor.payday.choose')
            }
            accessibilityLabel={
              isOtherMonth ? `${otherMonthLabel}, ${formatYearMonth(payday.yearMonth)}` : otherMonthLabel
            }
            isSelected={isOtherMonth}
            onPress={() => setIsChoosingMonth(true)}
          />
        </TileRow>
      </Section>
      <MonthPartTiles payday={payday} onChange={onChange} />
    </>
  );
}
