import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per device calendar event that the user has checked. A device calendar has no such field. */
export const doneEvents = sqliteTable('done_event', {
  eventKey: text('event_key').primaryKey(),
});
