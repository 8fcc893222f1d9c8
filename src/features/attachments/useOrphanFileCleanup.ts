import { useEffect } from 'react';

import { attemptCleanup } from './attemptCleanup';
import { removeOrphanFiles } from './orphanFiles';
import { useServices } from '../../services/services';
import { useStore } from '../../store/useStore';

/** Orphan removal lists every attachment, so it waits until start-up is over. */
const ORPHAN_REMOVAL_DELAY_MS = 10_000;

/** Deletes the files that an earlier run left behind. The store exists only once the database has opened. */
export function useOrphanFileCleanup(): void {
  const store = useStore();
  const { fileStorage } = useServices();

  useEffect(() => {
    attemptCleanup(() => fileStorage.deleteTemporaryFiles());
    const timeout = setTimeout(
      () => attemptCleanup(() => removeOrphanFiles(store, fileStorage)),
      ORPHAN_REMOVAL_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [store, fileStorage]);
}
