import { undoImport } from './undoImport';
import { failCommits } from '../../../dev/fakes/sqlite';
import { putFile } from '../../../dev/testing/attachmentFixtures';
import {
  createDevice,
  createSourceDevice,
  createTargetDevice,
  exportArchive,
  importArchive,
  readUserData,
} from '../../../dev/testing/backupDevices';

async function createImportedDevice() {
  const device = await createTargetDevice();
  const previousData = readUserData(device);
  await importArchive(device, await exportArchive(await createSourceDevice()));
  return { device, previousData };
}

test('restores the replaced rows and files, and deletes the imported files', async () => {
  const { device, previousData } = await createImportedDevice();

  await undoImport(device);

  expect(readUserData(device)).toEqual(previousData);
});

test('restores only once', async () => {
  const { device } = await createImportedDevice();
  await undoImport(device);

  await expect(undoImport(device)).rejects.toThrow('undo_snapshot has no row');
});

test('restores the data from before the latest of two imports', async () => {
  const { device } = await createImportedDevice();
  await importArchive(device, await exportArchive(await createDevice()));

  await undoImport(device);

  expect(readUserData(device)).toEqual(readUserData(await createSourceDevice()));
});

test('still restores after a second import has failed', async () => {
  const { device, previousData } = await createImportedDevice();
  const restoreCommits = failCommits(device.sqlite);
  await expect(importArchive(device, await exportArchive(await createDevice()))).rejects.toThrow('commit');
  restoreCommits();

  await undoImport(device);

  expect(readUserData(device)).toEqual(previousData);
});

test('refuses a damaged snapshot', async () => {
  const { device } = await createImportedDevice();
  putFile(device.fileStorage, 'undo/generated-1.sqlite', '');

  await expect(undoImport(device)).rejects.toHaveProperty('reason', 'damaged');
});
