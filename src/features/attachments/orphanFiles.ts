import { difference, memoize } from 'es-toolkit';

import { isFileReferenced, listReferencedFileNames } from '../../database/queries/attachments';
import { findUndoSnapshot } from '../../database/queries/backups';
import type { FileStorage } from '../../services/files';
import type { Store } from '../../store/createStore';

/** The file names of each draft that is open on `store`. */
const getOpenDrafts = memoize((_store: Store) => new Set<ReadonlySet<string>>());

/**
 * Protects `fileNames`, and names added to that set later, from orphan removal. The returned function
 * ends the protection and deletes those of the files that no row refers to.
 */
export function registerDraftFiles(
  store: Store,
  fileStorage: FileStorage,
  fileNames: ReadonlySet<string>,
): () => void {
  getOpenDrafts(store).add(fileNames);
  return function releaseDraftFiles() {
    getOpenDrafts(store).delete(fileNames);
    const unreferencedFileNames = [...fileNames].filter(
      (fileName) => !store.runQuery(isFileReferenced, fileName),
    );
    deleteFilesOutsideDrafts(store, fileStorage, unreferencedFileNames);
  };
}

/** Deletes every attachment file and undo snapshot that no row and no open draft refers to. */
export function removeOrphanFiles(store: Store, fileStorage: FileStorage): void {
  const referencedFileNames = store.runQuery(listReferencedFileNames);
  deleteFilesOutsideDrafts(
    store,
    fileStorage,
    difference(fileStorage.listFileNames('attachments'), referencedFileNames),
  );

  const snapshotFileName = store.runQuery(findUndoSnapshot)?.fileName;
  for (const fileName of fileStorage.listFileNames('undo')) {
    if (fileName !== snapshotFileName) fileStorage.deleteFile(fileStorage.getFileUri('undo', fileName));
  }
}

function deleteFilesOutsideDrafts(store: Store, fileStorage: FileStorage, fileNames: string[]): void {
  const draftFileNames = [...getOpenDrafts(store)].flatMap((draft) => [...draft]);
  for (const fileName of difference(fileNames, draftFileNames)) {
    fileStorage.deleteFile(fileStorage.getFileUri('attachments', fileName));
  }
}
