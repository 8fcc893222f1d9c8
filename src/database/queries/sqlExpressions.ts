import { between, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { addDays, type DateRange } from '../../domain/dates';
import { MAX_ITEM_DURATION_DAYS } from '../../domain/workItem';
import { payments, scheduleItems } from '../schema';

/** The literal 0 lets SQLite choose the partial index `payment_unpaid`. */
export const isPaymentUnpaid = sql`${payments.outstandingAmount} > 0`;

/** Sums `column`, and gives 0 for no rows. */
export function sumColumn(column: SQLiteColumn): SQL<number> {
  return sql<number>`coalesce(sum(${column}), 0)`;
}

export function isColumnInRange(column: SQLiteColumn, { startDate, endDate }: DateRange): SQL {
  return between(column, startDate, endDate);
}

/** Matches the schedule items that overlap the range, by a bounded scan of `schedule_item_dates`. */
export function isScheduleItemInRange({ startDate, endDate }: DateRange): SQL {
  const latestEndDate = addDays(endDate, MAX_ITEM_DURATION_DAYS);
  return sql`(${between(scheduleItems.endDate, startDate, latestEndDate)} and ${scheduleItems.startDate} <= ${endDate})`;
}
