import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { sanitizeFileName } from '../domain/fileName';
import type { FileStorage, StorageDirectory } from '../services/files';

/** `File.readableStream` reads 1 KB per native call, which is too slow for a backup. */
const READ_CHUNK_BYTES = 256 * 1024;

/** The cache directories of this app, expo-document-picker, expo-image-picker and expo-print. */
const TEMPORARY_DIRECTORY_NAMES = ['temporary', 'DocumentPicker', 'ImagePicker', 'Print'];

export const fileStorage: FileStorage = {
  getFileUri,
  getImageUri: (uri) => uri,
  getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  listFileNames(directoryName) {
    const directory = getDirectory(directoryName);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  calculateSha256: (uri) => new File(uri).digest('SHA-256'),
  readFile: (uri) => new File(uri).bytes(),
  writeFile,
  async writeTemporaryFile(fileName, content) {
    const uri = getFileUri('temporary', sanitizeFileName(fileName));
    await writeFile(uri, content);
    return uri;
  },
  openReadStream,
  openWriteStream: (uri) => createEmptyFile(uri).writableStream(),
  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true });
  },
  moveFile: (sourceUri, destinationUri) => new File(sourceUri).moveSync(prepareDestination(destinationUri)),
  deleteFile: (uri) => deleteIfExists(new File(uri)),
  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};

function getDirectory(name: StorageDirectory): Directory {
  return new Directory(name === 'temporary' ? Paths.cache : Paths.document, name);
}

/** `Paths.join` leaves `[` and `]` unescaped, which a URI does not allow, so `fileName` is encoded here. */
function getFileUri(directoryName: StorageDirectory, fileName: string): string {
  return `${getDirectory(directoryName).uri.replace(/\/$/, '')}/${encodeURIComponent(fileName)}`;
}

async function writeFile(uri: string, content: string | Uint8Array): Promise<void> {
  await createEmptyFile(uri).write(content);
}

function openReadStream(uri: string): ReadableStream<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return new ReadableStream({
    async pull(controller) {
      const chunk = await handle.readBytes(READ_CHUNK_BYTES);
      if (chunk.length > 0) return controller.enqueue(chunk);
      handle.close();
      controller.close();
    },
    cancel: () => handle.close(),
  });
}

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
