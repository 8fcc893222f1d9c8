import { StyleSheet } from 'react-native';

import { ChartPager } from './ChartPager';
import { MonthHeadline } from './MonthHeadline';
import { MonthListCell } from './MonthListCell';
import { createMonthListItems } from './monthListItems';
import { MonthTotalRows } from './MonthTotalRows';
import { UnpaidNotices } from './UnpaidNotices';
import { useMonthName } from './useMonthName';
import { getMonthPayments } from '../../../database/queries/monthIncome';
import { getMonthTotals } from '../../../database/queries/monthTotals';
import type { YearMonth } from '../../../domain/dates';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import { Card } from '../../../ui/Card';
import { IncomeList } from '../IncomeList';

interface MonthViewProps {
  yearMonth: YearMonth;
  onSelectMonth: (yearMonth: YearMonth) => void;
  onOpenMonthPicker: () => void;
  onOpenPayment: (paymentId: string) => void;
}

export function MonthView({ yearMonth, onSelectMonth, onOpenMonthPicker, onOpenPayment }: MonthViewProps) {
  const { t } = useLocalization();
  const monthName = useMonthName(yearMonth);
  const totals = useQuery(getMonthTotals, yearMonth, useStoreState().currentDate);
  const monthPayments = useQuery(getMonthPayments, yearMonth);

  return (
    <IncomeList
      data={createMonthListItems(monthPayments)}
      emptyTitle={t('income.month.empty', { period: monthName })}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <MonthListCell item={item} monthName={monthName} totals={totals} onOpenPayment={onOpenPayment} />
      )}
    >
      <MonthHeadline yearMonth={yearMonth} totals={totals} onSelectMonth={onSelectMonth} />
      <Card style={styles.chartCard}>
        <ChartPager
          selectedMonth={yearMonth}
          onSelect={onSelectMonth}
          onOpenMonthPicker={onOpenMonthPicker}
        />
        <MonthTotalRows totals={totals} />
      </Card>
      <UnpaidNotices totals={totals} />
    </IncomeList>
  );
}

const styles = StyleSheet.create({
  chartCard: { padding: 4, paddingBottom: 12 },
});
