import { range } from 'es-toolkit';

import { MAX_MANIFEST_BYTES, parseManifest, serializeManifest, type BackupEntry } from './backupManifest';

const createEntry = (path: string, sizeBytes = 1): BackupEntry => ({
  path,
  sizeBytes,
  sha256: 'f'.repeat(64),
});
const createAttachmentEntries = (count: number, sizeBytes: number) =>
  range(count).map((index) =>
    createEntry(`attachments/${String(index).padStart(64, '0')}.abcdefghij`, sizeBytes),
  );

const DATABASE_ENTRY = createEntry('database.sqlite');

test('parses the entries that it serialised, up to each size limit', () => {
  const entries = [createEntry('database.sqlite', 209_715_200), createEntry('attachments/a.jpg', 52_428_800)];

  expect(parseManifest(serializeManifest(entries))).toEqual(entries);
});

test('the longest manifest that an export can write is within the limit of an import', () => {
  const manifest = serializeManifest([DATABASE_ENTRY, ...createAttachmentEntries(50_000, 400_000)]);

  expect(manifest.length).toBeLessThan(MAX_MANIFEST_BYTES);
});

describe.each([
  ['a parent directory', 'unsafePath', [DATABASE_ENTRY, createEntry('attachments/../a.jpg')]],
  ['an absolute path', 'unsafePath', [DATABASE_ENTRY, createEntry('/attachments/a.jpg')]],
  ['a backslash', 'unsafePath', [DATABASE_ENTRY, createEntry('attachments/..\\a.jpg')]],
  ['an attachment above 50 MB', 'tooLarge', [DATABASE_ENTRY, createEntry('attachments/a.jpg', 52_428_801)]],
  ['a database above 200 MB', 'tooLarge', [createEntry('database.sqlite', 209_715_201)]],
  ['50,001 attachments', 'tooLarge', [DATABASE_ENTRY, ...createAttachmentEntries(50_001, 1)]],
  ['a total above 20 GB', 'tooLarge', [DATABASE_ENTRY, ...createAttachmentEntries(410, 52_428_800)]],
  ['no database', 'damaged', [createEntry('attachments/a.jpg')]],
  ['a repeated path', 'damaged', [DATABASE_ENTRY, DATABASE_ENTRY]],
])('entries with %s', (_name, reason, entries) => {
  test(`are refused as ${reason} on import`, () => {
    const manifest = JSON.stringify({ format: 'payday-cat-backup', version: 1, entries });

    expect(() => parseManifest(manifest)).toThrow(expect.objectContaining({ reason }));
  });

  test(`are refused as ${reason} on export`, () => {
    expect(() => serializeManifest(entries)).toThrow(expect.objectContaining({ reason }));
  });
});
