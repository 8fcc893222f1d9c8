import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isOneOf } from './constraints';
import { tags } from './tags';
import { PALETTE_COLORS } from '../../domain/paletteColor';
import { VAT_MODES, WITHHOLDING_RATES } from '../../domain/tax';
import { WORK_STATUSES } from '../../domain/workItem';

export const jobs = sqliteTable(
  'job',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    tagId: text('tag_id').references(() => tags.id),
    color: text('color', { enum: PALETTE_COLORS }),
    clientName: text('client_name').notNull(),
    note: text('note').notNull(),
    vatMode: text('vat_mode', { enum: VAT_MODES }).notNull(),
    withholdingRate: text('withholding_rate', { enum: WITHHOLDING_RATES }).notNull(),
    status: text('status', { enum: WORK_STATUSES }).notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('job_created_at').on(table.createdAt),
    index('job_updated_at').on(table.updatedAt),
    index('job_tag').on(table.tagId, table.createdAt),
    index('job_client_name').on(table.clientName, table.createdAt),
    index('job_status').on(table.status, table.createdAt),
    check('job_title_not_empty', sql`${table.title} <> ''`),
    check('job_vat_mode_valid', isOneOf(table.vatMode, VAT_MODES)),
    check('job_withholding_rate_valid', isOneOf(table.withholdingRate, WITHHOLDING_RATES)),
    check('job_status_valid', isOneOf(table.status, WORK_STATUSES)),
  ],
);

/** Defines the `job_id` column of a table whose rows are deleted with their job. */
export function createJobIdColumn() {
  return text('job_id')
    .notNull()
    .references(() => jobs.id, { onDelete: 'cascade' });
}
