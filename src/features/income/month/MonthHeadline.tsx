import { useMonthName } from './useMonthName';
import { getMonthTotals } from '../../../database/queries/monthTotals';
import { addMonths, getYearMonth, type YearMonth } from '../../../domain/dates';
import type { MonthTotals } from '../../../domain/monthTotals';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import { Headline } from '../Headline';

interface MonthHeadlineProps {
  yearMonth: YearMonth;
  totals: MonthTotals;
  onSelectMonth: (yearMonth: YearMonth) => void;
}

/** A past month is compared with the month before it. Any other month is followed by the next one's forecast. */
export function MonthHeadline({ yearMonth, totals, onSelectMonth }: MonthHeadlineProps) {
  const { t, formatAmount, formatMonth, formatShortMonth } = useLocalization();
  const { currentDate } = useStoreState();
  const period = useMonthName(yearMonth);
  const currentMonth = getYearMonth(currentDate);
  const isPast = yearMonth < currentMonth;
  const adjacentMonth = addMonths(yearMonth, isPast ? -1 : 1);
  const adjacentTotals = useQuery(getMonthTotals, adjacentMonth, currentDate);

  function formatLabel(): string {
    if (yearMonth > currentMonth) return t('income.month.expectedIn', { period });
    return t(totals.expectedAmount > 0 ? 'income.month.projected' : 'income.receivedIn', { period });
  }

  function formatComparison(): string {
    const difference = totals.receivedAmount - adjacentTotals.receivedAmount;
    const values = { period: formatShortMonth(adjacentMonth), amount: formatAmount(Math.abs(difference)) };
    if (difference === 0) return t('income.month.receivedSame', values);
    return t(difference > 0 ? 'income.month.receivedMore' : 'income.month.receivedLess', values);
  }

  function formatForecast(): string {
    const { expectedAmount } = adjacentTotals;
    const values = { period: formatMonth(adjacentMonth), amount: formatAmount(expectedAmount) };
    return t(expectedAmount > 0 ? 'income.month.nextExpected' : 'income.month.nothingExpected', values);
  }

  const resetAction = { label: t('income.month.current'), onPress: () => onSelectMonth(currentMonth) };
  return (
    <Headline
      label={formatLabel()}
      amount={totals.receivedAmount + totals.expectedAmount}
      caption={isPast ? formatComparison() : formatForecast()}
      resetAction={yearMonth === currentMonth ? null : resetAction}
    />
  );
}
