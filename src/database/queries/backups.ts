import { count, max, min } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupTimestamps } from '../../domain/backupStatus';
import type { Database } from '../database';
import { attachments, jobs, lastBackup, receipts, scheduleItems, undoSnapshot } from '../schema';

export type UndoSnapshot = typeof undoSnapshot.$inferSelect;

export type RecordCounts = Record<'jobs' | 'scheduleItems' | 'receipts' | 'attachments', number>;

/** SQLite answers `min` and `max` from an index only when each has its own query. */
export function getBackupTimestamps(database: Database): BackupTimestamps {
  const firstJob = database
    .select({ createdAt: min(jobs.createdAt) })
    .from(jobs)
    .get();
  const lastJob = database
    .select({ updatedAt: max(jobs.updatedAt) })
    .from(jobs)
    .get();
  return {
    lastBackupAt: database.select().from(lastBackup).get()?.createdAt ?? null,
    firstJobCreatedAt: firstJob?.createdAt ?? null,
    lastJobUpdatedAt: lastJob?.updatedAt ?? null,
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
