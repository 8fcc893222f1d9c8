import { useEffect, useRef, useState } from 'react';

import { attemptCleanup } from './attemptCleanup';
import { registerDraftFiles } from './orphanFiles';
import { listStoredFileNames, MAX_ATTACHMENT_BYTES, type Attachment } from '../../domain/attachment';
import { createStoredFileName } from '../../domain/fileName';
import type { NamedFile } from '../../services/files';
import { useServices } from '../../services/services';
import { useStore } from '../../store/useStore';

export class FileTooLargeError extends Error {}
export class DraftClosedError extends Error {}

/**
 * Copies `file` into app storage and resolves to its attachment, for the caller to add to a job.
 *
 * @throws FileTooLargeError when `file` is larger than `MAX_ATTACHMENT_BYTES`.
 * @throws DraftClosedError when the component has unmounted by the end of the copy.
 */
export type StoreFile = (kind: 'photo' | 'file', file: NamedFile) => Promise<Attachment>;

/**
 * Owns the files of a draft while the calling component is mounted. On unmount, each file that was in
 * `attachments` or was stored by the returned function is deleted, unless a row refers to it.
 */
export function useDraftFiles(attachments: Attachment[]): StoreFile {
  const store = useStore();
  const { fileStorage, clock, generateId } = useServices();
  const [fileNames] = useState(() => new Set<string>());
  const isDraftOpen = useRef(false);

  useEffect(() => {
    for (const fileName of listStoredFileNames(attachments)) fileNames.add(fileName);
  }, [attachments, fileNames]);

  useEffect(() => {
    const releaseDraftFiles = registerDraftFiles(store, fileStorage, fileNames);
    isDraftOpen.current = true;
    return () => {
      isDraftOpen.current = false;
      attemptCleanup(releaseDraftFiles);
    };
  }, [store, fileStorage, fileNames]);

  return async function storeFile(kind, file) {
    const sizeBytes = fileStorage.getFileSize(file.uri);
    if (sizeBytes !== null && sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new FileTooLargeError(`sizeBytes must be at most ${MAX_ATTACHMENT_BYTES}, received ${sizeBytes}`);
    }
    const id = generateId();
    const storedFileName = createStoredFileName(id, file.fileName);
    fileNames.add(storedFileName);
    const storedUri = fileStorage.getFileUri('attachments', storedFileName);
    await fileStorage.copyFile(file.uri, storedUri);
    if (!isDraftOpen.current) {
      fileStorage.deleteFile(storedUri);
      throw new DraftClosedError(`The draft closed before ${storedFileName} was stored`);
    }
    return {
      id,
      kind,
      uri: storedFileName,
      // iOS reports Hangul file names decomposed.
      fileName: file.fileName.normalize('NFC'),
      sizeBytes,
      addedAt: clock.getNow().toMillis(),
    };
  };
}
