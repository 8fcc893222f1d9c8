import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IncomePanel, type IncomePanelState } from './IncomePanel';
import { MonthView } from './month/MonthView';
import { INCOME_PERIODS, useIncomeRoute } from './useIncomeRoute';
import { YearView } from './year/YearView';
import { hasAnyJob } from '../../database/queries/jobs';
import { createYearMonth, getMonthNumber, getYear, type YearMonth } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/sheet/Sheet';

export function IncomeScreen() {
  return <Screen>{useQuery(hasAnyJob) ? <IncomeContent /> : <EmptyIncome />}</Screen>;
}

function IncomeContent() {
  const { t } = useLocalization();
  const { period, selectedMonth, showPeriod } = useIncomeRoute();
  const [panel, setPanel] = useState<IncomePanelState | null>(null);
  const closeSheet = () => setPanel(null);

  function showMonth(yearMonth: YearMonth) {
    closeSheet();
    showPeriod('month', yearMonth);
  }

  const periodControl = (
    <SegmentedControl
      label={t('income.period.label')}
      options={INCOME_PERIODS.map((value) => ({ value, label: t(`income.period.${value}`) }))}
      value={period}
      style={styles.periodControl}
      onChange={(nextPeriod) => showPeriod(nextPeriod, selectedMonth)}
    />
  );

  return (
    <>
      <TabHeader title={t('shell.tabs.income')} accessory={periodControl} />
      {period === 'month' ? (
        <MonthView
          yearMonth={selectedMonth}
          onSelectMonth={showMonth}
          onOpenMonthPicker={() => setPanel({ kind: 'monthPicker' })}
          onOpenPayment={(paymentId) => setPanel({ kind: 'payment', paymentId })}
        />
      ) : (
        <YearView
          year={getYear(selectedMonth)}
          onSelectYear={(year) => showPeriod('year', createYearMonth(year, getMonthNumber(selectedMonth)))}
          onOpenGroup={(grouping, groupKey) => setPanel({ kind: 'group', grouping, groupKey })}
        />
      )}
      <Sheet onClose={closeSheet}>
        {panel && (
          <IncomePanel
            panel={panel}
            selectedMonth={selectedMonth}
            onOpenMonth={showMonth}
            onClose={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}

function EmptyIncome() {
  const { t } = useLocalization();
  return (
    <>
      <TabHeader title={t('shell.tabs.income')} />
      <EmptyState
        title={t('income.empty')}
        action={{ label: t('common.addJob'), icon: Plus, onPress: () => router.navigate('/job/new') }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  periodControl: { width: 164 },
});
