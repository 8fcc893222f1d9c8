import type { SeriesForm } from './useSeriesForm';
import { WeekdayToggles } from './WeekdayToggles';
import { FREQUENCIES, getPeriodEndDate } from '../../../domain/recurrence';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListCard } from '../../../ui/ListCard';
import { OptionTile } from '../../../ui/OptionTile';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SwitchRow } from '../../../ui/SwitchRow';
import { TileRow } from '../TileRow';

const PERIOD_MONTH_COUNTS = [1, 3, 6];

interface RecurrenceFieldsProps {
  form: SeriesForm;
  onChooseUntilDate: () => void;
}

export function RecurrenceFields({ form, onChooseUntilDate }: RecurrenceFieldsProps) {
  const { t, formatDate } = useLocalization();
  const { options, setOptions } = form;
  const { startDate } = form.plan.item;
  const periods = PERIOD_MONTH_COUNTS.map((count) => ({
    count,
    untilDate: getPeriodEndDate(startDate, count),
  }));
  const isOtherDate = periods.every(({ untilDate }) => untilDate !== options.untilDate);

  return (
    <>
      <SegmentedControl
        label={t('jobEditor.repeat.title')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`jobEditor.repeat.frequencies.${value}`) }))}
        value={options.frequency}
        onChange={(frequency) => setOptions({ frequency })}
      />
      {options.frequency === 'weekly' && (
        <WeekdayToggles
          weekdayIndexes={options.weekdayIndexes}
          onChange={(weekdayIndexes) => setOptions({ weekdayIndexes })}
        />
      )}
      <Section title={t('jobEditor.repeat.until')}>
        <TileRow>
          {periods.map(({ count, untilDate }) => (
            <OptionTile
              key={count}
              title={t('jobEditor.repeat.months', { count })}
              subtitle={formatDate(untilDate, untilDate)}
              isSelected={untilDate === options.untilDate}
              onPress={() => setOptions({ untilDate })}
            />
          ))}
          <OptionTile
            title={t('jobEditor.repeat.otherDate')}
            subtitle={isOtherDate ? formatDate(options.untilDate, startDate) : t('jobEditor.payday.choose')}
            isSelected={isOtherDate}
            onPress={onChooseUntilDate}
          />
        </TileRow>
      </Section>
      <ListCard>
        <SwitchRow
          title={t('jobEditor.repeat.skipHolidays')}
          isOn={options.shouldSkipHolidays}
          onChange={(shouldSkipHolidays) => setOptions({ shouldSkipHolidays })}
        />
      </ListCard>
    </>
  );
}
