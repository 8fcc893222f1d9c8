import { attempt } from 'es-toolkit';

/**
 * Runs `deleteUnusedFiles` without letting its failure fail the caller, whose own work is complete.
 * `useOrphanFileCleanup` deletes the remaining files after the next launch.
 */
export function attemptCleanup(deleteUnusedFiles: () => void): void {
  attempt(deleteUnusedFiles);
}
