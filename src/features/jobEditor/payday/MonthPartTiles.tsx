import { uniq } from 'es-toolkit';

import { getDayOfMonth } from '../../../domain/dates';
import { listWeekNumbers, resolveFuzzyPayday, type FuzzyPayday } from '../../../domain/fuzzyPayday';
import { useLocalization } from '../../../i18n/useLocalization';
import { OptionTile } from '../../../ui/OptionTile';
import { Section } from '../../../ui/Section';
import { TileRow } from '../TileRow';

const MONTH_PARTS = ['monthStart', 'midMonth', 'monthEnd'] as const;

interface MonthPartTilesProps {
  payday: FuzzyPayday;
  onChange: (payday: FuzzyPayday) => void;
}

/** The parts and weeks of the month of `payday`, each with its days. */
export function MonthPartTiles({ payday, onChange }: MonthPartTilesProps) {
  const { t, formatFuzzyKind } = useLocalization();
  const { yearMonth } = payday;

  function renderTile(option: FuzzyPayday) {
    const { startDate, estimateDate } = resolveFuzzyPayday(option);
    const days = uniq([startDate, estimateDate].map(getDayOfMonth)).join('–');
    return (
      <OptionTile
        key={startDate}
        title={formatFuzzyKind(option)}
        subtitle={t('jobEditor.payday.days', { days })}
        isSelected={option.kind === payday.kind && option.weekNumber === payday.weekNumber}
        onPress={() => onChange(option)}
      />
    );
  }

  return (
    <Section title={t('jobEditor.payday.part')}>
      <TileRow>{MONTH_PARTS.map((kind) => renderTile({ yearMonth, kind }))}</TileRow>
      <TileRow>
        {listWeekNumbers(yearMonth).map((weekNumber) => renderTile({ yearMonth, kind: 'weekN', weekNumber }))}
      </TileRow>
    </Section>
  );
}
