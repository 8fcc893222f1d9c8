import { listFilePaths } from '../../../dev/testing/attachmentFixtures';
import {
  createSourceDevice,
  createTargetDevice,
  DOCX_BYTES,
  exportArchive,
  packBackup,
  packFiles,
  readUserData,
  stageArchive,
} from '../../../dev/testing/backupDevices';

async function createValidArchive(): Promise<Buffer> {
  return Buffer.from(await exportArchive(await createSourceDevice()));
}

async function createTruncatedArchive(end: number): Promise<Uint8Array> {
  return (await createValidArchive()).subarray(0, end);
}

/** Flips one bit of the byte `offset` bytes after the last occurrence of `marker`. */
async function createFlippedArchive(marker: string, offset = 0): Promise<Uint8Array> {
  const archive = await createValidArchive();
  const index = archive.lastIndexOf(marker) + offset;
  archive.writeUInt8(archive.readUInt8(index) ^ 1, index);
  return archive;
}

/** Returns the source device's database entry after `sql` has run with constraints off. */
async function createDatabaseEntry(sql = 'select 1') {
  const { connection } = (await createSourceDevice()).store;
  for (const statement of ['pragma foreign_keys = off', 'pragma ignore_check_constraints = on', sql]) {
    connection.executeStatement(statement, []);
  }
  return { 'database.sqlite': connection.serialize() };
}

const packEditedDatabase = async (sql: string) => packBackup(await createDatabaseEntry(sql));
const packExtraFile = async (path: string) =>
  packBackup({ ...(await createDatabaseEntry()), [path]: 'text' });

test('describes a valid backup', async () => {
  expect(await stageArchive(await createTargetDevice(), await createValidArchive())).toMatchObject({
    createdAt: Date.parse('2027-02-17T09:41+09:00'),
    recordCounts: { jobs: 1, scheduleItems: 2, receipts: 1, attachments: 3 },
  });
});

test('refuses a file shorter than its manifest before extracting any entry', async () => {
  const target = await createTargetDevice();
  const openWriteStream = jest.spyOn(target.fileStorage, 'openWriteStream');

  await expect(stageArchive(target, await createTruncatedArchive(-100_000))).rejects.toThrow('archiveBytes');
  expect(openWriteStream).not.toHaveBeenCalled();
});

test('does not blame the backup for a failed write', async () => {
  const target = await createTargetDevice();
  const error = new Error('Disk full');
  jest
    .spyOn(target.fileStorage, 'openWriteStream')
    .mockReturnValue(new WritableStream({ write: () => Promise.reject(error) }));

  await expect(stageArchive(target, await createValidArchive())).rejects.toBe(error);
});

test.each<[string, string, () => Promise<Uint8Array>]>([
  ['known fault: a truncated backup', 'damaged', () => createTruncatedArchive(-100_000)],
  ['a backup cut inside its manifest', 'damaged', () => createTruncatedArchive(600)],
  ['a backup cut inside its last file', 'damaged', () => createTruncatedArchive(-1600)],
  ['a backup without its end marker', 'damaged', () => createTruncatedArchive(-1024)],
  ['a flipped byte in the .docx', 'damaged', () => createFlippedArchive('word/document.xml')],
  ['a flipped byte in the database', 'damaged', () => createFlippedArchive('본식 스냅')],
  ['a flipped byte in a tar header', 'damaged', () => createFlippedArchive('ustar', -100)],
  ['a flipped byte in the first tar header', 'foreign', () => createFlippedArchive('manifest.json', 140)],
  ['a flipped byte in a hash', 'damaged', () => createFlippedArchive('"sha256":"', 10)],
  ['a flipped byte in the syntax of the manifest', 'damaged', () => createFlippedArchive('"entries"')],
  ['an empty file', 'foreign', async () => new Uint8Array()],
  ['a text file', 'foreign', async () => Buffer.from('date,amount\n')],
  ['a .docx', 'foreign', async () => DOCX_BYTES],
  ['a tar without a manifest', 'foreign', () => packFiles({ 'notes.txt': 'text' })],
  ['the manifest of another app', 'foreign', () => packFiles({ 'manifest.json': '{"version":1}' })],
  ['known fault: a newer format', 'newer', () => packBackup({}, { version: 2, entries: null })],
  [
    'known fault: a newer database',
    'newer',
    () => packEditedDatabase('update __drizzle_migrations set created_at = created_at + 1'),
  ],
  [
    'an entry outside the archive',
    'unsafePath',
    () => packExtraFile('attachments/../../SQLite/payday-cat.db'),
  ],
  [
    'a row that points outside app storage',
    'unsafePath',
    () => packEditedDatabase("update attachment set uri = '../a.db' where kind = 'file'"),
  ],
  ['a manifest above 16 MB', 'tooLarge', () => packFiles({ 'manifest.json': new Uint8Array(16_777_217) })],
  ['a database that is not SQLite', 'damaged', () => packBackup({ 'database.sqlite': 'text'.repeat(500) })],
  ['an empty database file', 'damaged', () => packBackup({ 'database.sqlite': '' })],
  [
    'a link that is not http(s)',
    'damaged',
    () => packEditedDatabase("update attachment set uri = 'tel:1' where kind = 'link'"),
  ],
  ['a broken foreign key', 'damaged', () => packEditedDatabase('delete from job')],
  ['a broken check constraint', 'damaged', () => packEditedDatabase('update receipt set amount = 0')],
  ['an unknown colour', 'damaged', () => packEditedDatabase("update tag set color = 'gold'")],
  [
    'an unknown language',
    'damaged',
    () => packEditedDatabase(`replace into setting values ('language', '"fr"')`),
  ],
  ['a missing column', 'damaged', () => packEditedDatabase('alter table attachment drop column file_name')],
  ['a missing table', 'damaged', () => packEditedDatabase('drop table setting')],
])('%s is refused as %s, with the current data untouched', async (_name, reason, createArchive) => {
  const target = await createTargetDevice();
  const previousData = readUserData(target);

  await expect(stageArchive(target, await createArchive())).rejects.toHaveProperty('reason', reason);
  expect(readUserData(target)).toEqual(previousData);
  expect(listFilePaths(target.fileStorage)).toEqual(['attachments/old.jpg']);
});
