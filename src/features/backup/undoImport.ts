import type { BackupContext } from './backupContext';
import { readSerializedDatabase } from './readSerializedDatabase';
import { replaceAllRows } from '../../database/commands/backups';
import { findUndoSnapshot } from '../../database/queries/backups';
import { BackupError } from '../../domain/backupManifest';
import { attemptCleanup } from '../attachments/attemptCleanup';
import { removeOrphanFiles } from '../attachments/orphanFiles';

/** Restores the data that the latest import replaced, and deletes the snapshot. */
export async function undoImport({ store, fileStorage, sqlite }: BackupContext): Promise<void> {
  const snapshot = store.runQuery(findUndoSnapshot);
  if (!snapshot) throw new Error('undo_snapshot has no row');

  // A power loss can leave the file empty, and SQLite opens an empty file as a valid, empty database.
  const snapshotUri = fileStorage.getFileUri('undo', snapshot.fileName);
  if ((await fileStorage.calculateSha256(snapshotUri)) !== snapshot.sha256) {
    throw new BackupError('damaged', `sha256 of ${snapshot.fileName} does not match undo_snapshot`);
  }

  const databaseBytes = await fileStorage.readFile(snapshotUri);
  await readSerializedDatabase(sqlite, databaseBytes, (source) => store.runCommand(replaceAllRows, source));
  attemptCleanup(() => removeOrphanFiles(store, fileStorage));
}
