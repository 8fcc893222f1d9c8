import { clearAllData } from './clearAllData';
import { failCommits } from '../../../dev/fakes/sqlite';
import { listFilePaths } from '../../../dev/testing/attachmentFixtures';
import {
  createDevice,
  createSourceDevice,
  exportArchive,
  importArchive,
  readUserData,
} from '../../../dev/testing/backupDevices';
import { grantDailyOpenJelly } from '../../database/commands/jelly';

test('leaves the rows of a new install after its first launch', async () => {
  const device = await createSourceDevice();
  const newDevice = await createDevice();
  newDevice.store.runCommand(grantDailyOpenJelly, undefined);

  clearAllData(device);

  expect(readUserData(device)).toEqual(readUserData(newDevice));
});

test('deletes the attachments, the undo snapshot and temporary exports', async () => {
  const device = await createSourceDevice();
  await importArchive(device, await exportArchive(device));

  clearAllData(device);

  expect(listFilePaths(device.fileStorage)).toEqual([]);
});

test('keeps every row and file when the commit fails', async () => {
  const device = await createSourceDevice();
  const previousData = readUserData(device);
  failCommits(device.sqlite);

  expect(() => clearAllData(device)).toThrow('commit');
  expect(readUserData(device)).toEqual(previousData);
});
