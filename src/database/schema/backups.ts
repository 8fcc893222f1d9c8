import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row: the backup that the user last saved or imported. */
export const lastBackup = sqliteTable('last_backup', {
  createdAt: integer('created_at').primaryKey(),
});

/** At most one row: the database that the latest import replaced, as a file in the `undo` directory. */
export const undoSnapshot = sqliteTable('undo_snapshot', {
  fileName: text('file_name').primaryKey(),
  sha256: text('sha256').notNull(),
  importDate: text('import_date').notNull(),
  jobCount: integer('job_count').notNull(),
});

/** The attachment files that the undo snapshot refers to, which orphan removal must keep. */
export const undoSnapshotFiles = sqliteTable('undo_snapshot_file', {
  fileName: text('file_name').primaryKey(),
});
