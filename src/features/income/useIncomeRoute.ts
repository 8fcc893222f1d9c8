import { router, useLocalSearchParams } from 'expo-router';

import { getYearMonth, isYearMonth, type YearMonth } from '../../domain/dates';
import { useStoreState } from '../../store/useStore';

export const INCOME_PERIODS = ['month', 'year'] as const;
type IncomePeriod = (typeof INCOME_PERIODS)[number];

/** The selection lives in the route's parameters, so that a link can set it while the tab is open. */
export function useIncomeRoute() {
  const parameters = useLocalSearchParams();
  const currentMonth = getYearMonth(useStoreState().currentDate);
  const period: IncomePeriod = parameters.period === 'year' ? 'year' : 'month';

  return {
    period,
    selectedMonth: isYearMonth(parameters.month) ? parameters.month : currentMonth,
    /** The current month is stored as no parameter, so that the selection follows the clock. */
    showPeriod(nextPeriod: IncomePeriod, yearMonth: YearMonth) {
      router.setParams({ period: nextPeriod, month: yearMonth === currentMonth ? undefined : yearMonth });
    },
  };
}
