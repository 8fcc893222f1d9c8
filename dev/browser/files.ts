import { memoize } from 'es-toolkit';
import { del, entries, set } from 'idb-keyval';

import type { FileServices, FileStorage, NamedFile } from '../../src/services/files';
import { getBaseName } from '../fakes/files';
import { createFakeFileStorage, type FakeFileStorage } from '../fakes/fileStorage';

const STORAGE_KEY_PREFIX = 'file:';

/** Pickers are file inputs, and whatever a phone would share or preview is downloaded. */
export async function createBrowserFileServices(): Promise<FileServices> {
  const fileStorage = await createPersistentFileStorage();
  const createFileUrl = (uri: string) => URL.createObjectURL(new Blob([fileStorage.getContent(uri).slice()]));

  async function calculateSha256(uri: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', fileStorage.getContent(uri).slice());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  }

  async function downloadFile(uri: string): Promise<void> {
    Object.assign(document.createElement('a'), {
      href: createFileUrl(uri),
      download: getBaseName(uri),
    }).click();
  }

  return {
    fileStorage: { ...fileStorage, calculateSha256, getImageUri: memoize(createFileUrl) },
    filePickers: {
      pickPhotos: () => pickFiles(fileStorage, { accept: 'image/*', multiple: true }),
      pickFiles: ({ allowsMultiple }) => pickFiles(fileStorage, { accept: '', multiple: allowsMultiple }),
    },
    sharing: {
      async shareText(message) {
        await downloadFile(await fileStorage.writeTemporaryFile('message.txt', message));
        return true;
      },
      shareFile: ({ uri }) => downloadFile(uri),
      previewFile: downloadFile,
    },
  };
}

/** The in-memory storage, with each change copied to IndexedDB so that it survives a reload. */
async function createPersistentFileStorage(): Promise<FakeFileStorage> {
  const fileEntries = (await entries<string, Uint8Array>()).filter(([key]) =>
    key.startsWith(STORAGE_KEY_PREFIX),
  );
  return createFakeFileStorage({
    files: new Map(fileEntries.map(([key, content]) => [key.slice(STORAGE_KEY_PREFIX.length), content])),
    onChange: (path, content) =>
      content ? set(STORAGE_KEY_PREFIX + path, content) : del(STORAGE_KEY_PREFIX + path),
  });
}

async function pickFiles(
  fileStorage: FileStorage,
  inputOptions: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<NamedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...inputOptions,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      fileName: file.name,
      uri: await fileStorage.writeTemporaryFile(
        crypto.randomUUID(),
        new Uint8Array(await file.arrayBuffer()),
      ),
    })),
  );
}
