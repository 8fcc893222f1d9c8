import { getReceivedAmount, listOutstandingBalances } from './monthTotals';
import { listPaymentsDueInRange, listPaymentsReceivedInRange } from './payments';
import { getMonthRange, type IsoDate, type YearMonth } from '../../domain/dates';
import type { PaymentEntry } from '../../domain/entries';
import type { MonthBar } from '../../domain/income/chartMonths';
import { listIncomeRecords, type IncomeRecord } from '../../domain/income/incomeRecords';
import { calculateMonthTotals } from '../../domain/monthTotals';
import type { Database } from '../database';

export interface MonthPayments {
  /** What the month's expected total consists of, by estimate date. */
  unpaidPayments: PaymentEntry[];
  /** What the month's received total consists of, newest first. */
  records: IncomeRecord[];
}

export function listMonthBars(
  database: Database,
  months: readonly YearMonth[],
  currentDate: IsoDate,
): MonthBar[] {
  const balances = listOutstandingBalances(database);
  return months.map((yearMonth) => {
    const receivedAmount = getReceivedAmount(database, yearMonth);
    const { expectedAmount } = calculateMonthTotals({ yearMonth, currentDate, receivedAmount, balances });
    return { yearMonth, receivedAmount, expectedAmount };
  });
}

export function getMonthPayments(database: Database, yearMonth: YearMonth): MonthPayments {
  const range = getMonthRange(yearMonth);
  return {
    unpaidPayments: listPaymentsDueInRange(database, range).filter(
      (payment) => payment.outstandingAmount > 0,
    ),
    records: listIncomeRecords(listPaymentsReceivedInRange(database, range), range).reverse(),
  };
}
