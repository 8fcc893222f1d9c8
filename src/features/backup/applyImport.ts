import type { BackupContext } from './backupContext';
import { readSerializedDatabase } from './readSerializedDatabase';
import { deleteStagedFiles, getStagedUri, type StagedImport } from './stageImport';
import { importAllRows, renameAttachmentFile } from '../../database/commands/backups';
import { DATABASE_PATH, getEntryFileName, type BackupEntry } from '../../domain/backupManifest';
import { createStoredFileName } from '../../domain/fileName';
import { attemptCleanup } from '../attachments/attemptCleanup';
import { removeOrphanFiles } from '../attachments/orphanFiles';
import { readDeviceCalendar } from '../deviceCalendar/readDeviceCalendar';

interface FileMove {
  path: string;
  destinationFileName: string;
}

/**
 * Replaces the app's data with `stagedImport`, and keeps the previous data for `undoImport`. Until its
 * one commit it only adds files, so a failure or an interruption leaves the previous data whole.
 */
export async function applyImport(context: BackupContext, stagedImport: StagedImport): Promise<void> {
  const { store, fileStorage, sqlite, generateId } = context;
  try {
    const deviceCalendarIds = await listDeviceCalendarIds(context);
    const fileMoves = await planFileMoves(context, stagedImport.attachmentEntries);
    const snapshotFileName = createStoredFileName(generateId(), DATABASE_PATH);
    const stagedSnapshotUri = getStagedUri(fileStorage, snapshotFileName);
    await fileStorage.writeFile(stagedSnapshotUri, store.connection.serialize());
    const snapshotFile = {
      fileName: snapshotFileName,
      sha256: await fileStorage.calculateSha256(stagedSnapshotUri),
    };
    const databaseBytes = await fileStorage.readFile(getStagedUri(fileStorage, DATABASE_PATH));

    // This callback is synchronous, so orphan removal cannot run between the moves and the commit.
    await readSerializedDatabase(sqlite, databaseBytes, (source) => {
      fileStorage.moveFile(stagedSnapshotUri, fileStorage.getFileUri('undo', snapshotFileName));
      for (const { path, destinationFileName } of fileMoves) {
        fileStorage.moveFile(
          getStagedUri(fileStorage, path),
          fileStorage.getFileUri('attachments', destinationFileName),
        );
        renameAttachmentFile(source, getEntryFileName(path), destinationFileName);
      }
      store.runCommand(importAllRows, {
        source,
        snapshotFile,
        deviceCalendarIds,
        backupCreatedAt: stagedImport.createdAt,
      });
    });
  } finally {
    deleteStagedFiles(fileStorage);
    attemptCleanup(() => removeOrphanFiles(store, fileStorage));
  }
}

/** Resolves to no id when the calendars cannot be read, which must not stop an import. */
function listDeviceCalendarIds({ deviceCalendar }: BackupContext): Promise<string[]> {
  return readDeviceCalendar(deviceCalendar, null, null).then(
    ({ calendars }) => calendars.map(({ id }) => id),
    () => [],
  );
}

/** Skips a file that is already stored, and renames one whose name belongs to different content. */
async function planFileMoves(
  { fileStorage, generateId }: BackupContext,
  entries: BackupEntry[],
): Promise<FileMove[]> {
  const fileMoves: FileMove[] = [];
  for (const { path, sha256 } of entries) {
    const fileName = getEntryFileName(path);
    const storedUri = fileStorage.getFileUri('attachments', fileName);
    if (fileStorage.getFileSize(storedUri) === null) {
      fileMoves.push({ path, destinationFileName: fileName });
    } else if ((await fileStorage.calculateSha256(storedUri)) !== sha256) {
      fileMoves.push({ path, destinationFileName: createStoredFileName(generateId(), fileName) });
    }
  }
  return fileMoves;
}
