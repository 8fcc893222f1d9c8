import { range } from 'es-toolkit';

import { clearAllData } from './clearAllData';
import { failCommits } from '../../../dev/fakes/sqlite';
import { listFilePaths, putFile } from '../../../dev/testing/attachmentFixtures';
import {
  createDevice,
  createSourceDevice,
  createTargetDevice,
  DOCX_BYTES,
  exportArchive,
  importArchive,
  readUserData,
} from '../../../dev/testing/backupDevices';
import { listAttachmentFileNames } from '../../database/queries/attachments';
import { doneEvents } from '../../database/schema';

test('the source device has a row in every table except those of the undo snapshot', async () => {
  const { connection } = (await createSourceDevice()).store;
  const readRows = (sql: string) => connection.executeStatement(sql, []).rows;

  const tableNames = readRows("select name from sqlite_master where type = 'table' order by name").flat();

  expect(tableNames.filter((name) => readRows(`select 1 from ${name}`).length === 0)).toEqual([
    'undo_snapshot',
    'undo_snapshot_file',
  ]);
});

test('known fault: export straight after a save, wipe and import restores every table and file', async () => {
  const device = await createSourceDevice();
  const expectedData = readUserData(device);
  const archive = await exportArchive(device);

  clearAllData(device);
  await importArchive(device, archive);

  expect(readUserData(device)).toEqual(expectedData);
});

test('replaces the rows of another device without merging', async () => {
  const source = await createSourceDevice();
  const target = await createTargetDevice();

  await importArchive(target, await exportArchive(source));

  expect(readUserData(target).tables).toEqual(readUserData(source).tables);
});

test('restores an attached .docx byte for byte', async () => {
  const target = await createDevice();

  await importArchive(target, await exportArchive(await createSourceDevice()));

  expect(target.fileStorage.files.get('attachments/file-1.docx')).toEqual(DOCX_BYTES);
});

test.each([0, 1, 511, 512, 513, 65_536])('restores a file of %i bytes', async (sizeBytes) => {
  const source = await createSourceDevice();
  const target = await createDevice();
  putFile(source.fileStorage, 'attachments/file-1.docx', new Uint8Array(sizeBytes));

  await importArchive(target, await exportArchive(source));

  expect(target.fileStorage.files.get('attachments/file-1.docx')).toHaveLength(sizeBytes);
});

test('copies a table of several pages', async () => {
  const source = await createDevice();
  const target = await createDevice();
  const rows = range(4001).map((index) => ({ eventKey: `event-${index}` }));
  source.store.runCommand(({ database }) => database.insert(doneEvents).values(rows).run(), undefined);

  await importArchive(target, await exportArchive(source));

  expect(readUserData(target).tables.done_event).toHaveLength(4001);
});

test('updates the mirrored settings', async () => {
  const target = await createDevice();

  await importArchive(target, await exportArchive(await createSourceDevice()));

  expect(target.store.state.settings.firstWeekday).toBe('monday');
});

describe('calendar choices', () => {
  const DEVICE_CHOICES = { visibleCalendarIds: ['home'], writeCalendarId: 'home' };

  test.each([
    [
      'imports those that name calendars of this device',
      'work',
      { visibleCalendarIds: ['work'], writeCalendarId: 'work' },
    ],
    ['ignores those that name calendars of another device', 'other-phone', DEVICE_CHOICES],
  ])('%s', async (_name, calendarId, expectedChoices) => {
    const source = await createDevice({
      settings: { visibleCalendarIds: [calendarId], writeCalendarId: calendarId },
    });
    const target = await createDevice({ settings: DEVICE_CHOICES });

    await importArchive(target, await exportArchive(source));

    expect(target.store.state.settings).toMatchObject(expectedChoices);
  });

  test('leaves every calendar visible on a new phone that has no calendar permission yet', async () => {
    const target = await createDevice();
    target.deviceCalendar.state.permission = 'undetermined';

    await importArchive(target, await exportArchive(await createSourceDevice()));

    expect(target.store.state.settings.visibleCalendarIds).toBeNull();
  });
});

test('stores no second copy of a file that the device already has', async () => {
  const device = await createSourceDevice();

  await importArchive(device, await exportArchive(device));

  expect(device.fileStorage.listFileNames('attachments')).toEqual(['photo-1.jpg', 'file-1.docx']);
});

test('renames a file whose name belongs to different content on the device', async () => {
  const device = await createSourceDevice();
  const archive = await exportArchive(device);
  putFile(device.fileStorage, 'attachments/file-1.docx', 'changed');

  await importArchive(device, archive);

  expect(device.store.runQuery(listAttachmentFileNames)).toEqual(['generated-1.docx', 'photo-1.jpg']);
  expect(device.fileStorage.files.get('attachments/generated-1.docx')).toEqual(DOCX_BYTES);
  expect(device.fileStorage.files.get('attachments/file-1.docx')).toHaveLength(7);
});

test('deletes the imported files when the commit fails', async () => {
  const archive = await exportArchive(await createSourceDevice());
  const target = await createTargetDevice();
  failCommits(target.sqlite);

  await expect(importArchive(target, archive)).rejects.toThrow('commit');
  expect(listFilePaths(target.fileStorage)).toEqual(['attachments/old.jpg']);
});
