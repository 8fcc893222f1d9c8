import { getYearMonth, type IsoDate, type YearMonth } from './dates';

export interface MonthTotals {
  /** Receipts dated in the month, less refunds dated in it. */
  receivedAmount: number;
  /** Outstanding on payments whose estimate date is in the month. Includes `overdueAmount`. */
  expectedAmount: number;
  overdueAmount: number;
  /** Overdue on payments whose estimate date is before the month. */
  earlierOverdueAmount: number;
  /** Outstanding on payments with no payday. */
  undatedAmount: number;
}

export interface OutstandingBalance {
  estimateDate: IsoDate | null;
  outstandingAmount: number;
}

interface MonthTotalsInput {
  yearMonth: YearMonth;
  currentDate: IsoDate;
  receivedAmount: number;
  balances: readonly OutstandingBalance[];
}

export function calculateMonthTotals({
  yearMonth,
  currentDate,
  receivedAmount,
  balances,
}: MonthTotalsInput): MonthTotals {
  const totals = {
    receivedAmount,
    expectedAmount: 0,
    overdueAmount: 0,
    earlierOverdueAmount: 0,
    undatedAmount: 0,
  };
  for (const { estimateDate, outstandingAmount } of balances) {
    if (estimateDate === null) {
      totals.undatedAmount += outstandingAmount;
      continue;
    }
    const estimateMonth = getYearMonth(estimateDate);
    const isOverdue = estimateDate < currentDate;
    if (estimateMonth === yearMonth) totals.expectedAmount += outstandingAmount;
    if (estimateMonth === yearMonth && isOverdue) totals.overdueAmount += outstandingAmount;
    if (estimateMonth < yearMonth && isOverdue) totals.earlierOverdueAmount += outstandingAmount;
  }
  return totals;
}
