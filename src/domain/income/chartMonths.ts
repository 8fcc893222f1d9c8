import { range } from 'es-toolkit';

import { addMonths, countMonthsBetween, type YearMonth } from '../dates';

export const CHART_MONTH_COUNT = 8;

/** The first page shows five earlier months, the current month and the next two. */
const CURRENT_MONTH_INDEX = 5;

export interface MonthBar {
  yearMonth: YearMonth;
  receivedAmount: number;
  expectedAmount: number;
}

/** Returns the chart page that contains `selectedMonth`. Pages do not overlap. */
export function listChartMonths(selectedMonth: YearMonth, currentMonth: YearMonth): YearMonth[] {
  const firstPageStart = addMonths(currentMonth, -CURRENT_MONTH_INDEX);
  const pageIndex = Math.floor(countMonthsBetween(firstPageStart, selectedMonth) / CHART_MONTH_COUNT);
  return range(CHART_MONTH_COUNT).map((index) =>
    addMonths(firstPageStart, pageIndex * CHART_MONTH_COUNT + index),
  );
}
