import { attempt, attemptAsync, mapValues, range } from 'es-toolkit';

import { undoImport } from './undoImport';
import { listFilePaths } from '../../../dev/testing/attachmentFixtures';
import {
  createDevice,
  createSourceDevice,
  createTargetDevice,
  exportArchive,
  importArchive,
  readUserData,
  type Device,
} from '../../../dev/testing/backupDevices';
import { removeOrphanFiles } from '../attachments/orphanFiles';

/** Imports `archive`. A step is one file operation or SQL statement, and fails when `shouldFail` returns true. */
async function importWithFailures(
  device: Device,
  archive: Uint8Array,
  shouldFail: (stepIndex: number) => boolean,
) {
  let stepCount = 0;
  function startStep(): void {
    if (shouldFail(stepCount++)) throw new Error('Injected failure');
  }

  const unsubscribe = device.sqlite.subscribeToStatements(startStep);
  const fileStorage = mapValues(device.fileStorage, (member) => {
    if (typeof member !== 'function') return member;
    return (...parameters: unknown[]) => {
      startStep();
      return Reflect.apply(member, undefined, parameters);
    };
  }) as Device['fileStorage'];

  const [error] = await attemptAsync(() => importArchive({ ...device, fileStorage }, archive));
  unsubscribe();
  return { stepCount, isImported: error === null };
}

/** Does what the next launch does. SQLite rolls back the transaction that a killed process left open. */
async function restartDevice(device: Device): Promise<Device> {
  attempt(() => device.store.connection.executeStatement('rollback', []));
  const restartedDevice = await createDevice({ services: device });
  device.fileStorage.deleteTemporaryFiles();
  removeOrphanFiles(restartedDevice.store, device.fileStorage);
  return restartedDevice;
}

test.each([
  ['one step fails', (stepIndex: number, failureIndex: number) => stepIndex === failureIndex],
  ['the app is killed at a step', (stepIndex: number, failureIndex: number) => stepIndex >= failureIndex],
])('the previous data stays whole, or restorable after the commit, when %s', async (_name, shouldFail) => {
  const source = await createSourceDevice();
  const archive = await exportArchive(source);
  const previousData = readUserData(await createTargetDevice());
  const { stepCount } = await importWithFailures(await createTargetDevice(), archive, () => false);
  expect(stepCount).toBeGreaterThan(50);

  for (const failureIndex of range(stepCount)) {
    const target = await createTargetDevice();
    const { isImported } = await importWithFailures(target, archive, (stepIndex) =>
      shouldFail(stepIndex, failureIndex),
    );
    const restartedDevice = await restartDevice(target);

    if (isImported) {
      expect(readUserData(restartedDevice)).toMatchObject(readUserData(source));
      await undoImport(restartedDevice);
    }
    expect({ failureIndex, ...readUserData(restartedDevice) }).toEqual({ failureIndex, ...previousData });
    expect(listFilePaths(restartedDevice.fileStorage)).toEqual(['attachments/old.jpg']);
  }
});
