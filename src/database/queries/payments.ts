import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';

import type { DateRange } from '../../domain/dates';
import type { JobSummary, PaymentEntry } from '../../domain/entries';
import { getPaymentBalance, type Payment } from '../../domain/payment';
import type { Database } from '../database';
import { convertRowsToPayment } from '../jobRows';
import { jobs, payments, receipts, scheduleItems, tags } from '../schema';
import { convertRowToJobSummary, jobSummaryColumns } from './jobSummaries';
import { isColumnInRange, isPaymentUnpaid, isScheduleItemInRange } from './sqlExpressions';

const estimateDateOrder = sql`${scheduleItems.endDate} nulls last, ${jobs.createdAt}, ${jobs}.rowid, ${payments.sortOrder}`;

export function listUnpaidPayments(database: Database): PaymentEntry[] {
  return listPaymentEntries(database, isPaymentUnpaid);
}

/** Returns the payments, in any state, whose payday span overlaps `range`. */
export function listPaymentsDueInRange(database: Database, range: DateRange): PaymentEntry[] {
  return listPaymentEntries(database, isScheduleItemInRange(range));
}

/** Returns the payments that have a receipt or refund dated in `range`, each with all its receipts. */
export function listPaymentsReceivedInRange(database: Database, range: DateRange): PaymentEntry[] {
  return listPaymentEntries(database, inArray(payments.id, selectIdsReceivedInRange(database, range)));
}

export function listPaymentsDueOrReceivedInRange(database: Database, range: DateRange): PaymentEntry[] {
  const dueIds = database
    .select({ id: payments.id })
    .from(payments)
    .innerJoin(scheduleItems, eq(scheduleItems.id, payments.scheduleItemId))
    .where(isScheduleItemInRange(range));
  return listPaymentEntries(
    database,
    inArray(payments.id, dueIds.unionAll(selectIdsReceivedInRange(database, range))),
  );
}

export function listPaymentsByIds(database: Database, paymentIds: readonly string[]): PaymentEntry[] {
  return listPaymentEntries(database, inArray(payments.id, paymentIds));
}

/** Returns the payments that match `condition`, by estimate date, with undated payments last. */
export function listPaymentEntries(database: Database, condition: SQL): PaymentEntry[] {
  return selectPayments(database, condition, estimateDateOrder).map(({ payment, job }) => ({
    ...payment,
    ...getPaymentBalance(payment, job.status),
    job,
  }));
}

export function listJobPayments(database: Database, jobId: string): Payment[] {
  return selectPayments(database, eq(payments.jobId, jobId), sql`${payments.sortOrder}`).map(
    ({ payment }) => payment,
  );
}

function selectIdsReceivedInRange(database: Database, range: DateRange) {
  return database
    .select({ id: receipts.paymentId })
    .from(receipts)
    .where(isColumnInRange(receipts.date, range));
}

function selectPayments(
  database: Database,
  condition: SQL,
  order: SQL,
): { payment: Payment; job: JobSummary }[] {
  const { typeId, startDate, startTime, fuzzyKind, weekNumber } = scheduleItems;
  // The join repeats a payment once per receipt.
  const rows = database
    .select({
      payment: payments,
      payday: { typeId, startDate, startTime, fuzzyKind, weekNumber },
      receipt: { id: receipts.id, date: receipts.date, amount: receipts.amount },
      ...jobSummaryColumns,
    })
    .from(payments)
    .innerJoin(jobs, eq(jobs.id, payments.jobId))
    .leftJoin(tags, eq(tags.id, jobs.tagId))
    .leftJoin(scheduleItems, eq(scheduleItems.id, payments.scheduleItemId))
    .leftJoin(receipts, eq(receipts.paymentId, payments.id))
    .where(condition)
    .orderBy(order, receipts.sortOrder)
    .all();

  const rowsByPaymentId = groupBy(rows, (row) => row.payment.id);
  return uniqBy(rows, (row) => row.payment.id).map((row) => {
    const paymentReceipts = rowsByPaymentId[row.payment.id]?.flatMap(({ receipt }) => receipt ?? []) ?? [];
    return {
      payment: convertRowsToPayment(row.payment, row.payday, paymentReceipts),
      job: convertRowToJobSummary(row),
    };
  });
}
