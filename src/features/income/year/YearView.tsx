import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GroupRow } from './GroupRow';
import { GROUPINGS, useYearGroups, type Grouping } from './useYearGroups';
import { YearSummary } from './YearSummary';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListCardCell } from '../../../ui/ListCardCell';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { IncomeList } from '../IncomeList';

interface YearViewProps {
  year: number;
  onSelectYear: (year: number) => void;
  onOpenGroup: (grouping: Grouping, groupKey: string) => void;
}

export function YearView({ year, onSelectYear, onOpenGroup }: YearViewProps) {
  const { t } = useLocalization();
  const [grouping, setGrouping] = useState<Grouping>('months');
  const groups = useYearGroups(year, grouping);
  const maxNetAmount = Math.max(1, ...groups.map((group) => group.income.netAmount));

  return (
    <IncomeList
      data={groups}
      emptyTitle={t('income.year.empty', { period: t('dates.year', { year }) })}
      keyExtractor={(group) => `${grouping}-${group.income.key}`}
      renderItem={({ item: group, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === groups.length - 1}>
          <GroupRow
            group={group}
            maxNetAmount={maxNetAmount}
            onPress={() => onOpenGroup(grouping, group.income.key)}
          />
        </ListCardCell>
      )}
    >
      <YearSummary year={year} onSelectYear={onSelectYear} />
      <SegmentedControl
        label={t('income.year.grouping.label')}
        options={GROUPINGS.map((value) => ({ value, label: t(`income.year.grouping.${value}`) }))}
        value={grouping}
        style={styles.groupingControl}
        onChange={setGrouping}
      />
    </IncomeList>
  );
}

const styles = StyleSheet.create({
  groupingControl: { marginTop: 4, marginBottom: 12 },
});
