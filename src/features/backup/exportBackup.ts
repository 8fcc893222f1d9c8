import type { ProgressListener } from './archive/createProgressCounter';
import { writeArchive, type ArchiveSource } from './archive/writeArchive';
import type { BackupContext } from './backupContext';
import { listAttachmentFileNames } from '../../database/queries/attachments';
import { DATABASE_PATH, getAttachmentPath } from '../../domain/backupManifest';
import { getLocalDate } from '../../domain/dates';
import type { FileStorage } from '../../services/files';
import { attemptCleanup } from '../attachments/attemptCleanup';

export const BACKUP_MIME_TYPE = 'application/x-tar';

export interface ExportedBackup {
  /** A temporary file. It stays until the next launch, because Android apps read it after the share sheet closes. */
  uri: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  /** The attachments that were left out because their file no longer exists. */
  missingFileCount: number;
}

/**
 * Writes the database and every attachment file to one archive.
 *
 * @throws BackupError when the data is past a limit that an import enforces.
 */
export async function exportBackup(
  { store, fileStorage, clock }: BackupContext,
  onProgress?: ProgressListener,
): Promise<ExportedBackup> {
  const now = clock.getNow();
  const createdAt = now.startOf('second').toMillis();
  const archiveUri = fileStorage.getFileUri('temporary', `payday-cat-backup-${getLocalDate(now)}.tar`);
  const databaseUri = fileStorage.getFileUri('temporary', DATABASE_PATH);

  // Both are read before the first `await`, so they describe the same commit.
  const databaseBytes = store.connection.serialize();
  const fileNames = store.runQuery(listAttachmentFileNames);
  const attachmentSources = listExistingSources(fileStorage, fileNames);
  const sources = [
    { path: DATABASE_PATH, uri: databaseUri, sizeBytes: databaseBytes.length },
    ...attachmentSources,
  ];

  try {
    await fileStorage.writeFile(databaseUri, databaseBytes);
    await writeArchive(fileStorage, { sources, archiveUri, createdAt, onProgress });
    return { uri: archiveUri, createdAt, missingFileCount: fileNames.length - attachmentSources.length };
  } catch (error) {
    attemptCleanup(() => fileStorage.deleteFile(archiveUri));
    throw error;
  } finally {
    attemptCleanup(() => fileStorage.deleteFile(databaseUri));
  }
}

function listExistingSources(fileStorage: FileStorage, fileNames: string[]): ArchiveSource[] {
  return fileNames.flatMap((fileName) => {
    const uri = fileStorage.getFileUri('attachments', fileName);
    const sizeBytes = fileStorage.getFileSize(uri);
    return sizeBytes === null ? [] : [{ path: getAttachmentPath(fileName), uri, sizeBytes }];
  });
}
