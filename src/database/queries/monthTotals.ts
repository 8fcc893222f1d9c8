import { eq } from 'drizzle-orm';

import { getMonthRange, type IsoDate, type YearMonth } from '../../domain/dates';
import { calculateMonthTotals, type MonthTotals, type OutstandingBalance } from '../../domain/monthTotals';
import type { Database } from '../database';
import { payments, receipts, scheduleItems } from '../schema';
import { isColumnInRange, isPaymentUnpaid, sumColumn } from './sqlExpressions';

export function getMonthTotals(database: Database, yearMonth: YearMonth, currentDate: IsoDate): MonthTotals {
  return calculateMonthTotals({
    yearMonth,
    currentDate,
    receivedAmount: getReceivedAmount(database, yearMonth),
    balances: listOutstandingBalances(database),
  });
}

export function getReceivedAmount(database: Database, yearMonth: YearMonth): number {
  const row = database
    .select({ amount: sumColumn(receipts.amount) })
    .from(receipts)
    .where(isColumnInRange(receipts.date, getMonthRange(yearMonth)))
    .get();
  return row?.amount ?? 0;
}

export function listOutstandingBalances(database: Database): OutstandingBalance[] {
  return database
    .select({ estimateDate: scheduleItems.endDate, outstandingAmount: payments.outstandingAmount })
    .from(payments)
    .leftJoin(scheduleItems, eq(scheduleItems.id, payments.scheduleItemId))
    .where(isPaymentUnpaid)
    .all();
}
