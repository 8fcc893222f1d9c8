import type { BackupContext } from './backupContext';
import { resetAllRows } from '../../database/commands/backups';
import { attemptCleanup } from '../attachments/attemptCleanup';
import { removeOrphanFiles } from '../attachments/orphanFiles';

/** Returns the app to a new install. Files are deleted after the commit, so a failed commit loses nothing. */
export function clearAllData({ store, fileStorage }: BackupContext): void {
  store.runCommand(resetAllRows, undefined);
  attemptCleanup(() => removeOrphanFiles(store, fileStorage));
  attemptCleanup(() => fileStorage.deleteTemporaryFiles());
}
