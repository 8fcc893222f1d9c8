import { sumBy } from 'es-toolkit';
import { sha256 } from 'js-sha256';

import { sanitizeFileName } from '../../src/domain/fileName';
import type { FileStorage, StorageDirectory } from '../../src/services/files';

const READ_CHUNK_BYTES = 64 * 1024;

export interface FakeFileStorage extends FileStorage {
  /** The content of every file, by a path such as `attachments/a.jpg`. */
  files: Map<string, Uint8Array>;
  getContent(uri: string): Uint8Array;
  /** Invalidates every earlier URI and keeps the files, as an iOS app update does. */
  moveContainer(): void;
}

export interface FakeFileStorageOptions {
  files?: Map<string, Uint8Array>;
  /** `content` is `null` for a deleted file. */
  onChange?: (path: string, content: Uint8Array | null) => void;
}

export function createFakeFileStorage({
  files = new Map(),
  onChange,
}: FakeFileStorageOptions = {}): FakeFileStorage {
  let containerNumber = 1;

  const getContainerUri = () => `file:///container-${containerNumber}/`;
  const getPath = (uri: string) => uri.replace(getContainerUri(), '');
  const getFileUri = (directory: StorageDirectory, fileName: string) =>
    `${getContainerUri()}${directory}/${fileName}`;

  function getContent(uri: string): Uint8Array {
    const content = files.get(getPath(uri));
    if (!content) throw new Error(`No file exists at uri ${uri}`);
    return content;
  }

  function setContent(uri: string, content: string | Uint8Array): void {
    const bytes = new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
    files.set(getPath(uri), bytes);
    onChange?.(getPath(uri), bytes);
  }

  function deleteFile(uri: string): void {
    if (files.delete(getPath(uri))) onChange?.(getPath(uri), null);
  }

  function listFileNames(directory: StorageDirectory): string[] {
    const paths = [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
    return paths.map((path) => path.slice(directory.length + 1));
  }

  return {
    files,
    getContent,
    moveContainer() {
      containerNumber += 1;
    },
    getFileUri,
    getImageUri: (uri) => uri,
    getFileSize: (uri) => files.get(getPath(uri))?.length ?? null,
    listFileNames,
    calculateSha256: async (uri) => sha256(getContent(uri)),
    readFile: async (uri) => getContent(uri),
    writeFile: async (uri, content) => setContent(uri, content),
    async writeTemporaryFile(fileName, content) {
      const uri = getFileUri('temporary', sanitizeFileName(fileName));
      setContent(uri, content);
      return uri;
    },
    openReadStream: (uri) => createReadStream(getContent(uri)),
    openWriteStream(uri) {
      setContent(uri, '');
      return createWriteStream((content) => setContent(uri, content));
    },
    copyFile: async (sourceUri, destinationUri) => setContent(destinationUri, getContent(sourceUri)),
    moveFile(sourceUri, destinationUri) {
      if (files.has(getPath(destinationUri))) {
        throw new Error(`A file exists at destinationUri ${destinationUri}`);
      }
      setContent(destinationUri, getContent(sourceUri));
      deleteFile(sourceUri);
    },
    deleteFile,
    deleteTemporaryFiles() {
      for (const fileName of listFileNames('temporary')) deleteFile(getFileUri('temporary', fileName));
    },
  };
}

function createReadStream(content: Uint8Array): ReadableStream<Uint8Array> {
  let offset = 0;
  return new ReadableStream({
    pull(controller) {
      if (offset >= content.length) return controller.close();
      controller.enqueue(content.slice(offset, offset + READ_CHUNK_BYTES));
      offset += READ_CHUNK_BYTES;
    },
  });
}

function createWriteStream(onClose: (content: Uint8Array) => void): WritableStream<Uint8Array> {
  const chunks: Uint8Array[] = [];
  return new WritableStream({
    write(chunk) {
      chunks.push(chunk);
    },
    close() {
      const content = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
      let offset = 0;
      for (const chunk of chunks) {
        content.set(chunk, offset);
        offset += chunk.length;
      }
      onClose(content);
    },
  });
}
