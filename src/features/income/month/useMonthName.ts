import { formatShortYearMonth } from './formatShortYearMonth';
import { getYear, type YearMonth } from '../../../domain/dates';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';

/** Returns the name of `yearMonth`, with its year when that is not the current year. */
export function useMonthName(yearMonth: YearMonth): string {
  const localization = useLocalization();
  const { currentDate } = useStoreState();
  if (getYear(yearMonth) === getYear(currentDate)) return localization.formatMonth(yearMonth);
  return formatShortYearMonth(yearMonth, localization);
}
