import { createTarDecoder, type ParsedTarEntry } from 'modern-tar';

import { createProgressCounter, type ProgressListener } from './createProgressCounter';
import {
  assertPathSafe,
  assertWithinLimit,
  BackupError,
  getTotalBytes,
  MANIFEST_PATH,
  MAX_MANIFEST_BYTES,
  parseManifest,
  type BackupEntry,
  type BackupErrorReason,
} from '../../../domain/backupManifest';
import type { FileStorage } from '../../../services/files';

/** More than the header, padding and end marker that any tar writer adds to one entry. */
const MAX_OVERHEAD_BYTES_PER_ENTRY = 16 * 1024;

interface ExtractArchiveOptions {
  archiveUri: string;
  /** Called only with a `path` that has passed `assertPathSafe`. */
  getDestinationUri: (path: string) => string;
  onProgress?: ProgressListener;
}

interface ExtractedArchive {
  entries: BackupEntry[];
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}

/**
 * Streams each entry to its destination and verifies it against the manifest.
 *
 * @throws BackupError when the archive is unacceptable. The caller deletes the files written until then.
 */
export async function extractArchive(
  fileStorage: FileStorage,
  { archiveUri, getDestinationUri, onProgress }: ExtractArchiveOptions,
): Promise<ExtractedArchive> {
  const reader = fileStorage
    .openReadStream(archiveUri)
    .pipeThrough(createTarDecoder({ strict: true }))
    .getReader();
  try {
    const archive = await readManifest(
      await readNextValue(reader, 'foreign'),
      fileStorage.getFileSize(archiveUri) ?? 0,
    );
    const addProcessedBytes = createProgressCounter(getTotalBytes(archive.entries), onProgress);

    for (const entry of archive.entries) {
      await extractEntry(fileStorage, await readNextValue(reader), entry, getDestinationUri(entry.path));
      addProcessedBytes(entry.sizeBytes);
    }

    const extraEntry = await readNextValue(reader);
    if (extraEntry) rejectEntry(extraEntry, 'the end of the archive');
    return archive;
  } finally {
    // Cancelling closes the archive file. It rejects when the stream has failed, with the error thrown above.
    await Promise.allSettled([reader.cancel()]);
  }
}

async function readManifest(
  tarEntry: ParsedTarEntry | undefined,
  archiveBytes: number,
): Promise<ExtractedArchive> {
  if (tarEntry?.header.name !== MANIFEST_PATH) {
    throw new BackupError(
      'foreign',
      `The first entry must be ${MANIFEST_PATH}, received ${tarEntry?.header.name}`,
    );
  }
  const { header, body } = tarEntry;
  assertWithinLimit(`size of ${MANIFEST_PATH}`, header.size, MAX_MANIFEST_BYTES);

  const decoder = new TextDecoder();
  let text = '';
  await readChunks(body, (chunk) => {
    text += decoder.decode(chunk, { stream: true });
  });
  const entries = parseManifest(text);

  // This refuses most truncated files before any entry is extracted.
  const overheadBytes = archiveBytes - header.size - getTotalBytes(entries);
  if (overheadBytes < 0 || overheadBytes > entries.length * MAX_OVERHEAD_BYTES_PER_ENTRY) {
    throw new BackupError('damaged', `archiveBytes ${archiveBytes} does not match the manifest`);
  }
  return { entries, createdAt: Number(header.mtime) };
}

async function extractEntry(
  fileStorage: FileStorage,
  tarEntry: ParsedTarEntry | undefined,
  { path, sizeBytes, sha256 }: BackupEntry,
  destinationUri: string,
): Promise<void> {
  if (
    tarEntry?.header.name !== path ||
    tarEntry.header.type !== 'file' ||
    tarEntry.header.size !== sizeBytes
  ) {
    rejectEntry(tarEntry, `the file ${path} of ${sizeBytes} bytes`);
  }
  const writer = fileStorage.openWriteStream(destinationUri).getWriter();
  try {
    await readChunks(tarEntry.body, (chunk) => writer.write(chunk));
    await writer.close();
  } catch (error) {
    await writer.abort(error);
    throw error;
  }
  if ((await fileStorage.calculateSha256(destinationUri)) !== sha256) {
    throw new BackupError('damaged', `sha256 of ${path} does not match the manifest`);
  }
}

function rejectEntry(tarEntry: ParsedTarEntry | undefined, expectation: string): never {
  if (tarEntry) assertPathSafe(tarEntry.header.name);
  throw new BackupError(
    'damaged',
    `Expected ${expectation}, received ${tarEntry?.header.name ?? 'no entry'}`,
  );
}

async function readChunks(
  body: ReadableStream<Uint8Array>,
  onChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  const reader = body.getReader();
  for (let chunk = await readNextValue(reader); chunk; chunk = await readNextValue(reader)) {
    await onChunk(chunk);
  }
}

/** Converts a decoding error to a `BackupError`, which keeps it distinct from a failed write. */
async function readNextValue<Value>(
  reader: ReadableStreamDefaultReader<Value>,
  reason: BackupErrorReason = 'damaged',
): Promise<Value | undefined> {
  try {
    return (await reader.read()).value;
  } catch (error) {
    throw new BackupError(reason, 'The file is not a valid tar archive', error);
  }
}
