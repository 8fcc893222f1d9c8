import { eq, sql } from 'drizzle-orm';

import { getLocalDate } from '../../domain/dates';
import { selectRetainedSettings } from '../../domain/importedSettings';
import type { CommandContext, Database } from '../database';
import { insertPresetRows } from '../insertPresetRows';
import { listAttachmentFileNames } from '../queries/attachments';
import { getRecordCounts } from '../queries/backups';
import { getSettings } from '../queries/settings';
import { attachments, lastBackup, undoSnapshot, undoSnapshotFiles } from '../schema';
import { ALL_TABLES, IMPORTED_TABLES } from '../tables';
import { copyTableRows } from './copyTableRows';
import { grantDailyOpenJelly } from './jelly';
import { updateSettings } from './settings';

interface ImportInput {
  source: Database;
  backupCreatedAt: number;
  deviceCalendarIds: string[];
  /** The file that holds the database as it is before this command. */
  snapshotFile: { fileName: string; sha256: string };
}

export function recordBackup({ database }: CommandContext, createdAt: number): void {
  database.delete(lastBackup).run();
  database.insert(lastBackup).values({ createdAt }).run();
}

/** Replaces every row with those of `source`, and records the undo snapshot in the same transaction. */
export function importAllRows(
  context: CommandContext,
  { source, backupCreatedAt, deviceCalendarIds, snapshotFile }: ImportInput,
): void {
  const { database, now } = context;
  const snapshot = {
    ...snapshotFile,
    importDate: getLocalDate(now),
    jobCount: getRecordCounts(database).jobs,
  };
  const fileNamesJson = JSON.stringify(listAttachmentFileNames(database));
  const retainedSettings = selectRetainedSettings(
    getSettings(database),
    getSettings(source),
    deviceCalendarIds,
  );

  replaceAllRows(context, source);
  updateSettings(context, retainedSettings);
  recordBackup(context, backupCreatedAt);
  database.insert(undoSnapshot).values(snapshot).run();
  database.run(sql`insert into ${undoSnapshotFiles} select value from json_each(${fileNamesJson})`);
}

/** Replaces every row with those of `source`, and leaves no undo snapshot. */
export function replaceAllRows({ database }: CommandContext, source: Database): void {
  deleteAllRows(database);
  for (const table of IMPORTED_TABLES) copyTableRows(table, source, database);
}

/** Leaves the rows that a new install has after its first launch. */
export function resetAllRows(context: CommandContext): void {
  deleteAllRows(context.database);
  insertPresetRows(context.database);
  grantDailyOpenJelly(context);
}

export function renameAttachmentFile(database: Database, fileName: string, newFileName: string): void {
  database.update(attachments).set({ uri: newFileName }).where(eq(attachments.uri, fileName)).run();
}

/** Also defers foreign key checks until the commit, so that tables can be emptied and filled in any order. */
function deleteAllRows(database: Database): void {
  database.run(sql`pragma defer_foreign_keys = on`);
  for (const table of ALL_TABLES) database.delete(table).run();
}
