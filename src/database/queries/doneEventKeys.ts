import { inArray } from 'drizzle-orm';

import type { Database } from '../database';
import { doneEvents } from '../schema';

/** Returns those of `eventKeys` whose personal event the user has checked. */
export function listDoneEventKeys(database: Database, eventKeys: string[]): string[] {
  const rows = database.select().from(doneEvents).where(inArray(doneEvents.eventKey, eventKeys)).all();
  return rows.map((row) => row.eventKey);
}

export function isEventDone(database: Database, eventKey: string): boolean {
  return listDoneEventKeys(database, [eventKey]).length > 0;
}
