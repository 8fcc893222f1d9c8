import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isOneOf, isValidDate } from './constraints';
import { createJobIdColumn } from './jobs';
import { scheduleItems } from './scheduleItems';
import { MAX_AMOUNT } from '../../domain/amount';
import { WITHHOLDING_RATES } from '../../domain/tax';

export const payments = sqliteTable(
  'payment',
  {
    id: text('id').primaryKey(),
    jobId: createJobIdColumn(),
    scheduleItemId: text('schedule_item_id')
      .unique()
      .references(() => scheduleItems.id, { onDelete: 'set null' }),
    sortOrder: integer('sort_order').notNull(),
    enteredAmount: integer('entered_amount').notNull(),
    withholdingRate: text('withholding_rate', { enum: WITHHOLDING_RATES }).notNull(),
    grossAmount: integer('gross_amount').notNull(),
    vatAmount: integer('vat_amount').notNull(),
    incomeTax: integer('income_tax').notNull(),
    localTax: integer('local_tax').notNull(),
    netAmount: integer('net_amount').notNull(),
    isWrittenOff: integer('is_written_off', { mode: 'boolean' }).notNull(),
    /** Copied from `getPaymentBalance` by `saveJob`, so that an index can find the unpaid payments. */
    outstandingAmount: integer('outstanding_amount').notNull(),
    lastInvoicedDate: text('last_invoiced_date'),
    lastRemindedDate: text('last_reminded_date'),
    seriesId: text('series_id'),
    workMonth: text('work_month'),
  },
  (table) => [
    index('payment_job').on(table.jobId),
    index('payment_unpaid')
      .on(table.outstandingAmount)
      .where(sql`${table.outstandingAmount} > 0`),
    check(
      'payment_entered_amount_valid',
      sql`${table.enteredAmount} between 0 and ${sql.raw(String(MAX_AMOUNT))}`,
    ),
    check('payment_withholding_rate_valid', isOneOf(table.withholdingRate, WITHHOLDING_RATES)),
    check(
      'payment_net_amount_valid',
      sql`${table.netAmount} = ${table.grossAmount} + ${table.vatAmount} - ${table.incomeTax} - ${table.localTax}`,
    ),
    check(
      'payment_outstanding_amount_valid',
      sql`${table.outstandingAmount} between 0 and ${table.netAmount}`,
    ),
  ],
);

export const receipts = sqliteTable(
  'receipt',
  {
    id: text('id').primaryKey(),
    paymentId: text('payment_id')
      .notNull()
      .references(() => payments.id, { onDelete: 'cascade' }),
    sortOrder: integer('sort_order').notNull(),
    date: text('date').notNull(),
    amount: integer('amount').notNull(),
  },
  (table) => [
    index('receipt_payment').on(table.paymentId),
    index('receipt_date').on(table.date),
    check('receipt_date_valid', isValidDate(table.date)),
    check('receipt_amount_not_zero', sql`${table.amount} <> 0`),
  ],
);
