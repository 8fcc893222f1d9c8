import { attempt, sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { BYTES_PER_MEGABYTE, MAX_ATTACHMENT_BYTES } from './attachment';
import { isStoredFileName } from './fileName';

const FORMAT_NAME = 'payday-cat-backup';
const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const DATABASE_PATH = 'database.sqlite';
const ATTACHMENT_PATH_PREFIX = 'attachments/';

export const MAX_MANIFEST_BYTES = 16 * BYTES_PER_MEGABYTE;
export const MAX_DATABASE_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_TOTAL_BYTES = 20 * 1024 * BYTES_PER_MEGABYTE;
/** An entry takes under 200 bytes, so the manifest stays below `MAX_MANIFEST_BYTES`. */
export const MAX_ATTACHMENT_COUNT = 50_000;

export type BackupErrorReason = 'foreign' | 'newer' | 'damaged' | 'unsafePath' | 'tooLarge';

/** The backup itself is unacceptable. Any other error is a failure of the device's storage. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string, cause?: unknown) {
    super(message, { cause });
    this.reason = reason;
  }
}

const entrySchema = z.object({ path: z.string(), sizeBytes: z.int().nonnegative(), sha256: z.string() });
const formatSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });
const manifestSchema = formatSchema.extend({ entries: z.array(entrySchema) });

export type BackupEntry = z.infer<typeof entrySchema>;

/** @throws BackupError for `entries` that `parseManifest` would refuse. */
export function serializeManifest(entries: BackupEntry[]): string {
  assertEntriesValid(entries);
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, entries });
}

/**
 * Returns the entries that follow the manifest, in archive order.
 *
 * @throws BackupError
 */
export function parseManifest(text: string): BackupEntry[] {
  const [syntaxError, json] = attempt<unknown, Error>(() => JSON.parse(text));
  const format = formatSchema.safeParse(json);
  if (!format.success) {
    const reason = text.includes(FORMAT_NAME) ? 'damaged' : 'foreign';
    throw new BackupError(reason, `text must be JSON with format ${FORMAT_NAME} and a version`, syntaxError);
  }
  if (format.data.version > FORMAT_VERSION) {
    throw new BackupError(
      'newer',
      `version must be at most ${FORMAT_VERSION}, received ${format.data.version}`,
    );
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) {
    throw new BackupError('damaged', 'entries does not match its schema', manifest.error);
  }
  assertEntriesValid(manifest.data.entries);
  return manifest.data.entries;
}

export function getAttachmentPath(fileName: string): string {
  return ATTACHMENT_PATH_PREFIX + fileName;
}

export function getEntryFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getTotalBytes(entries: Pick<BackupEntry, 'sizeBytes'>[]): number {
  return sumBy(entries, (entry) => entry.sizeBytes);
}

/** @throws BackupError unless `path` is the database or a stored file name directly inside `attachments/`. */
export function assertPathSafe(path: string): void {
  const fileName = getEntryFileName(path);
  if (path === DATABASE_PATH || (path === getAttachmentPath(fileName) && isStoredFileName(fileName))) return;
  throw new BackupError('unsafePath', `path must name the database or an attachment, received ${path}`);
}

function assertEntriesValid(entries: BackupEntry[]): void {
  assertWithinLimit('attachmentCount', entries.length - 1, MAX_ATTACHMENT_COUNT);
  assertWithinLimit('totalBytes', getTotalBytes(entries), MAX_TOTAL_BYTES);
  for (const { path, sizeBytes } of entries) {
    assertPathSafe(path);
    assertWithinLimit(
      `sizeBytes of ${path}`,
      sizeBytes,
      path === DATABASE_PATH ? MAX_DATABASE_BYTES : MAX_ATTACHMENT_BYTES,
    );
  }
  // SQLite would open an empty file as a valid, empty database.
  if (entries[0]?.path !== DATABASE_PATH || entries[0].sizeBytes === 0) {
    throw new BackupError('damaged', `entries must start with a non-empty ${DATABASE_PATH}`);
  }
  if (uniqBy(entries, ({ path }) => path).length < entries.length) {
    throw new BackupError('damaged', 'entries must have unique paths');
  }
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new BackupError('tooLarge', `${name} must be at most ${limit}, received ${value}`);
}
