import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per setting that the user has changed. `value` is JSON. */
export const settings = sqliteTable('setting', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
