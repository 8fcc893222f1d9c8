import type { Database } from './database';
import { scheduleTypes } from './schema';
import { PRESET_SCHEDULE_TYPES } from '../domain/scheduleType';

/** Inserts the rows that every database has, and leaves existing rows as the user edited them. */
export function insertPresetRows(database: Database): void {
  const rows = PRESET_SCHEDULE_TYPES.map((scheduleType, sortOrder) => ({ ...scheduleType, sortOrder }));
  database.insert(scheduleTypes).values(rows).onConflictDoNothing().run();
}
