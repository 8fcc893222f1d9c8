import { getYear, type YearMonth } from '../../../domain/dates';
import type { Localization } from '../../../i18n/localization';

/** `Feb 2027`, `2027년 2월` */
export function formatShortYearMonth(yearMonth: YearMonth, { t, formatShortMonth }: Localization): string {
  return t('dates.yearMonth', { year: getYear(yearMonth), month: formatShortMonth(yearMonth) });
}
