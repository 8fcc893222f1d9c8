import type { ProgressListener } from './archive/createProgressCounter';
import { extractArchive } from './archive/extractArchive';
import type { BackupContext } from './backupContext';
import { readSerializedDatabase } from './readSerializedDatabase';
import { assertDatabaseValid } from '../../database/assertDatabaseValid';
import { NewerDatabaseError } from '../../database/migrateDatabase';
import { listAttachmentFileNames } from '../../database/queries/attachments';
import { getRecordCounts, type RecordCounts } from '../../database/queries/backups';
import {
  assertPathSafe,
  BackupError,
  DATABASE_PATH,
  getAttachmentPath,
  type BackupEntry,
} from '../../domain/backupManifest';
import type { FileStorage } from '../../services/files';
import type { Sqlite } from '../../services/sqlite';
import { attemptCleanup } from '../attachments/attemptCleanup';

const STAGED_FILE_PREFIX = 'staged-';

/** A valid backup, extracted to temporary files. Pass it to `applyImport`, or call `deleteStagedFiles`. */
export interface StagedImport {
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  recordCounts: RecordCounts;
  attachmentEntries: BackupEntry[];
}

/**
 * Extracts and validates the backup at `archiveUri`. It changes none of the app's data.
 *
 * @throws BackupError when the backup is refused.
 */
export async function stageImport(
  { fileStorage, sqlite }: BackupContext,
  archiveUri: string,
  onProgress?: ProgressListener,
): Promise<StagedImport> {
  const getDestinationUri = (path: string) => getStagedUri(fileStorage, path);
  try {
    const { entries, createdAt } = await extractArchive(fileStorage, {
      archiveUri,
      getDestinationUri,
      onProgress,
    });
    const recordCounts = await inspectDatabase(
      sqlite,
      await fileStorage.readFile(getDestinationUri(DATABASE_PATH)),
    );
    return {
      createdAt,
      recordCounts,
      attachmentEntries: entries.filter(({ path }) => path !== DATABASE_PATH),
    };
  } catch (error) {
    deleteStagedFiles(fileStorage);
    throw error;
  }
}

export function getStagedUri(fileStorage: FileStorage, path: string): string {
  return fileStorage.getFileUri('temporary', STAGED_FILE_PREFIX + path.replace('/', '-'));
}

export function deleteStagedFiles(fileStorage: FileStorage): void {
  attemptCleanup(() => {
    for (const fileName of fileStorage.listFileNames('temporary')) {
      if (fileName.startsWith(STAGED_FILE_PREFIX)) {
        fileStorage.deleteFile(fileStorage.getFileUri('temporary', fileName));
      }
    }
  });
}

async function inspectDatabase(sqlite: Sqlite, bytes: Uint8Array): Promise<RecordCounts> {
  try {
    return await readSerializedDatabase(sqlite, bytes, (database) => {
      assertDatabaseValid(database);
      for (const fileName of listAttachmentFileNames(database)) assertPathSafe(getAttachmentPath(fileName));
      return getRecordCounts(database);
    });
  } catch (error) {
    if (error instanceof BackupError) throw error;
    throw new BackupError(
      error instanceof NewerDatabaseError ? 'newer' : 'damaged',
      `${DATABASE_PATH} failed validation`,
      error,
    );
  }
}
