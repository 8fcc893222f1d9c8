import { getIncomeUrl, UNPAID_JOBS_URL } from './widgetUrls';
import { addMonths, getYearMonth, type IsoDate, type YearMonth } from '../../domain/dates';
import { calculateMonthTotals, type MonthTotals, type OutstandingBalance } from '../../domain/monthTotals';
import type { Localization } from '../../i18n/localization';
import type { WidgetAmount, WidgetContents } from '../../services/widgetSnapshot';

export interface IncomeSources {
  receivedAmountByMonth: Record<YearMonth, number>;
  balances: readonly OutstandingBalance[];
  shouldHideAmounts: boolean;
  localization: Localization;
}

export function buildIncomeContent(
  currentDate: IsoDate,
  sources: IncomeSources,
): WidgetContents['IncomeWidget'] {
  const { t, formatShortMonth, formatAmount } = sources.localization;
  const yearMonth = getYearMonth(currentDate);
  const nextMonth = addMonths(yearMonth, 1);
  const totals = getTotals(yearMonth, currentDate, sources);
  const nextMonthAmount = getTotals(nextMonth, currentDate, sources).expectedAmount;
  const nextMonthLabel = t('widgets.monthExpected', { month: formatShortMonth(nextMonth) });
  const overdueAmount = totals.overdueAmount + totals.earlierOverdueAmount;
  const overdue = createAmount(t('common.money.overdue'), formatAmount(overdueAmount), sources);
  const amounts = [totals.receivedAmount, totals.expectedAmount, overdueAmount, nextMonthAmount];
  const { url, received } = buildReceivedContent(currentDate, sources);
  const content = {
    url,
    received,
    expected: createAmount(t('common.money.expected'), formatAmount(totals.expectedAmount), sources),
    nextMonth: {
      ...createAmount(nextMonthLabel, formatAmount(nextMonthAmount), sources),
      url: getIncomeUrl(nextMonth),
    },
  };
  // The remaining fields would each reveal something about the amounts.
  if (sources.shouldHideAmounts) {
    return { ...content, overdue: null, receivedFraction: null, emptyText: null };
  }
  return {
    ...content,
    overdue: overdueAmount > 0 ? { ...overdue, url: UNPAID_JOBS_URL } : null,
    receivedFraction: getReceivedFraction(totals),
    emptyText: amounts.every((amount) => amount === 0) ? t('widgets.empty.income') : null,
  };
}

export function buildReceivedContent(
  currentDate: IsoDate,
  sources: IncomeSources,
): WidgetContents['ReceivedWidget'] {
  const { t, formatShortMonth, formatAmount, formatCompactAmount } = sources.localization;
  const yearMonth = getYearMonth(currentDate);
  const month = formatShortMonth(yearMonth);
  const amount = sources.receivedAmountByMonth[yearMonth] ?? 0;
  return {
    url: getIncomeUrl(yearMonth),
    received: createAmount(t('widgets.monthReceived', { month }), formatAmount(amount), sources),
    compactReceived: createAmount(month, formatCompactAmount(amount), sources),
  };
}

function getTotals(yearMonth: YearMonth, currentDate: IsoDate, sources: IncomeSources): MonthTotals {
  const receivedAmount = sources.receivedAmountByMonth[yearMonth] ?? 0;
  return calculateMonthTotals({ yearMonth, currentDate, receivedAmount, balances: sources.balances });
}

function createAmount(
  label: string,
  text: string,
  { shouldHideAmounts, localization }: IncomeSources,
): WidgetAmount {
  return { label, text: shouldHideAmounts ? localization.t('widgets.hiddenAmount') : text };
}

/** Refunds can make `receivedAmount` negative, which counts as nothing received. */
function getReceivedFraction({ receivedAmount, expectedAmount }: MonthTotals): number | null {
  if (receivedAmount > 0) return receivedAmount / (receivedAmount + expectedAmount);
  return expectedAmount > 0 ? 0 : null;
}
