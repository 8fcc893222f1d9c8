import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PALETTE_COLORS } from '../../domain/paletteColor';

export const tags = sqliteTable('tag', {
  id: text('id').primaryKey(),
  name: text('name').notNull().unique(),
  color: text('color', { enum: PALETTE_COLORS }).notNull(),
});
