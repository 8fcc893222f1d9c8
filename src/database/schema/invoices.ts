import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. */
export const invoiceSenders = sqliteTable(
  'invoice_sender',
  {
    id: integer('id').primaryKey(),
    name: text('name').notNull(),
    bankName: text('bank_name').notNull(),
    accountNumber: text('account_number').notNull(),
    accountHolder: text('account_holder').notNull(),
    contact: text('contact').notNull(),
    businessNumber: text('business_number').notNull(),
  },
  (table) => [check('invoice_sender_single_row', sql`${table.id} = 1`)],
);

/** The numbers that have been issued. The documents themselves are attachments of their jobs. */
export const invoices = sqliteTable(
  'invoice',
  { number: text('number').primaryKey(), issueDate: text('issue_date').notNull() },
  (table) => [index('invoice_issue_date').on(table.issueDate)],
);
