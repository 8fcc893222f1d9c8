import { getYear, type YearMonth } from '../../../domain/dates';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';

/** Returns the name of `yearMonth`, with its year when that is not the current year. */
export function useMonthName(yearMonth: YearMonth): string {
  const { formatMonth, formatYearMonth } = useLocalization();
  const { currentDate } = useStoreState();
  return getYear(yearMonth) === getYear(currentDate) ? formatMonth(yearMonth) : formatYearMonth(yearMonth);
}
