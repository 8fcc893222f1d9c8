import { count, max, min } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isNotNil } from 'es-toolkit';

import type { BackupTimestamps } from '../../domain/backupStatus';
import type { Database } from '../database';
import {
  attachments,
  jobs,
  lastBackup,
  receipts,
  roomPreferences,
  scheduleItems,
  undoSnapshot,
} from '../schema';

export type UndoSnapshot = typeof undoSnapshot.$inferSelect;

export type RecordCounts = Record<'jobs' | 'scheduleItems' | 'receipts' | 'attachments', number>;

/** A change is a write to the room or to a job, which includes its items, receipts and attachments. */
export function getBackupTimestamps(database: Database): BackupTimestamps {
  // SQLite answers `min` and `max` from an index only when each has its own query.
  const firstJob = database
    .select({ createdAt: min(jobs.createdAt) })
    .from(jobs)
    .get();
  const lastJob = database
    .select({ updatedAt: max(jobs.updatedAt) })
    .from(jobs)
    .get();
  const room = database.select().from(roomPreferences).get();
  const changeTimestamps = [firstJob?.createdAt, lastJob?.updatedAt, room?.createdAt, room?.updatedAt]
    .filter(isNotNil)
    .sort((first, second) => first - second);
  return {
    lastBackupAt: database.select().from(lastBackup).get()?.createdAt ?? null,
    firstChangeAt: changeTimestamps.at(0) ?? null,
    lastChangeAt: changeTimestamps.at(-1) ?? null,
  };
}

export function findUndoSnapshot(database: Database): UndoSnapshot | null {
  return database.select().from(undoSnapshot).get() ?? null;
}

export function getRecordCounts(database: Database): RecordCounts {
  const countRows = (table: SQLiteTable) =>
    database.select({ rowCount: count() }).from(table).get()?.rowCount ?? 0;
  return {
    jobs: countRows(jobs),
    scheduleItems: countRows(scheduleItems),
    receipts: countRows(receipts),
    attachments: countRows(attachments),
  };
}
