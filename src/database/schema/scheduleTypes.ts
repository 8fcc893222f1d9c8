import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PALETTE_COLORS } from '../../domain/paletteColor';

export const scheduleTypes = sqliteTable('schedule_type', {
  id: text('id').primaryKey(),
  name: text('name'),
  color: text('color', { enum: PALETTE_COLORS }).notNull(),
  isPayment: integer('is_payment', { mode: 'boolean' }).notNull(),
  sortOrder: integer('sort_order').notNull(),
});
