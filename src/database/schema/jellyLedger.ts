import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { isOneOf } from './constraints';
import { JELLY_REASONS } from '../../domain/jelly';

export const jellyLedger = sqliteTable(
  'jelly_ledger',
  {
    id: integer('id').primaryKey(),
    koreaDate: text('korea_date').notNull(),
    reason: text('reason', { enum: JELLY_REASONS }).notNull(),
    /** What earned or spent the jelly. It has no foreign key, because earned jelly outlives its source. */
    referenceId: text('reference_id').notNull(),
    amount: integer('amount').notNull(),
  },
  (table) => [
    uniqueIndex('jelly_ledger_once_per_day').on(table.koreaDate, table.reason, table.referenceId),
    check('jelly_ledger_reason_valid', isOneOf(table.reason, JELLY_REASONS)),
    check('jelly_ledger_sign_valid', sql`(${table.reason} = 'purchase') = (${table.amount} < 0)`),
  ],
);
