import { unpackTar } from 'modern-tar';

import { exportBackup } from './exportBackup';
import { putFile } from '../../../dev/testing/attachmentFixtures';
import {
  createDevice,
  createSourceDevice,
  exportArchive,
  importArchive,
} from '../../../dev/testing/backupDevices';
import { deleteJob } from '../../database/commands/jobs';

test('writes the manifest, the database and then each attachment file', async () => {
  const entries = await unpackTar(await exportArchive(await createSourceDevice()), { strict: true });

  expect(entries.map((entry) => entry.header.name)).toEqual([
    'manifest.json',
    'database.sqlite',
    'attachments/file-1.docx',
    'attachments/photo-1.jpg',
  ]);
});

test('leaves only the archive, named for the date, in the temporary directory', async () => {
  const device = await createSourceDevice();

  await exportBackup(device);

  expect(device.fileStorage.listFileNames('temporary')).toEqual(['payday-cat-backup-2027-02-17.tar']);
});

test('writes an importable backup when an attachment file is missing', async () => {
  const source = await createSourceDevice();
  const target = await createDevice();
  source.fileStorage.files.delete('attachments/photo-1.jpg');

  await importArchive(target, await exportArchive(source));

  expect(target.fileStorage.listFileNames('attachments')).toEqual(['file-1.docx']);
});

test('leaves the text of a deleted job out of the archive', async () => {
  const device = await createSourceDevice();
  device.store.runCommand(deleteJob, 'job-1');

  expect(Buffer.from(await exportArchive(device)).includes('본식 스냅')).toBe(false);
});

test('reports progress up to 100 percent', async () => {
  const onProgress = jest.fn();

  await exportBackup(await createSourceDevice(), onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(100);
});

test('refuses to write an entry that an import would refuse', async () => {
  const device = await createSourceDevice();
  jest.spyOn(device.fileStorage, 'getFileSize').mockReturnValue(52_428_801);

  await expect(exportBackup(device)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('deletes the partial archive when an attachment cannot be read', async () => {
  const device = await createSourceDevice();
  jest
    .spyOn(device.fileStorage, 'openReadStream')
    .mockReturnValue(new ReadableStream({ pull: () => Promise.reject(new Error('I/O error')) }));

  await expect(exportBackup(device)).rejects.toThrow('I/O error');
  expect(device.fileStorage.listFileNames('temporary')).toEqual([]);
});

test('fails when the disk fills while more than the stream buffer is still to be written', async () => {
  const device = await createSourceDevice();
  putFile(device.fileStorage, 'attachments/photo-1.jpg', new Uint8Array(10_000_000));
  jest
    .spyOn(device.fileStorage, 'openWriteStream')
    .mockReturnValue(new WritableStream({ write: () => Promise.reject(new Error('Disk full')) }));

  await expect(exportBackup(device)).rejects.toThrow('Disk full');
});
