import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { doneEvents } from '../schema';

export function isEventDone(database: Database, eventKey: string): boolean {
  return database.select().from(doneEvents).where(eq(doneEvents.eventKey, eventKey)).get() !== undefined;
}
