import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTableName } from 'drizzle-orm';
import { sha256 } from 'js-sha256';
import { packTar } from 'modern-tar';

import { PHOTO, putFile } from './attachmentFixtures';
import { createTestStore, type TestStoreOptions } from './createTestStore';
import { seedEveryTable } from './seedEveryTable';
import { IMPORTED_TABLES } from '../../src/database/tables';
import { applyImport } from '../../src/features/backup/applyImport';
import { exportBackup } from '../../src/features/backup/exportBackup';
import { stageImport } from '../../src/features/backup/stageImport';
import { buildJob } from '../sampleData/buildJob';

export const DOCX_BYTES = new Uint8Array(readFileSync(join(__dirname, 'fixtures/contract.docx')));

/** A fake device with its open store, which is also a `BackupContext`. */
export type Device = Awaited<ReturnType<typeof createDevice>>;

export async function createDevice(options?: TestStoreOptions) {
  const { store, services } = await createTestStore(options);
  services.deviceCalendar.state.permission = 'granted';
  return { ...services, store };
}

/** Has a row in every table, and the files `photo-1.jpg` and `file-1.docx`. */
export async function createSourceDevice(): Promise<Device> {
  const device = await createDevice();
  putFile(device.fileStorage, 'attachments/photo-1.jpg', 'photo'.repeat(60_000));
  putFile(device.fileStorage, 'attachments/file-1.docx', DOCX_BYTES);
  device.store.runCommand(seedEveryTable, undefined);
  return device;
}

/** Has two jobs and the file `old.jpg`, none of which the source device has. */
export async function createTargetDevice(): Promise<Device> {
  const attachments = [{ ...PHOTO, id: 'old', uri: 'old.jpg' }];
  const device = await createDevice({
    jobs: [buildJob({ id: 'old-1', attachments }), buildJob({ id: 'old-2' })],
  });
  putFile(device.fileStorage, 'attachments/old.jpg');
  return device;
}

/** Returns the rows of every imported table, and the SHA-256 of every attachment file. */
export function readUserData({ store, fileStorage }: Device) {
  const readRows = (tableName: string) =>
    store.connection.executeStatement(`select * from ${tableName} order by rowid`, []).rows;
  const hashFile = (fileName: string) =>
    sha256(fileStorage.getContent(fileStorage.getFileUri('attachments', fileName)));
  return {
    tables: Object.fromEntries(IMPORTED_TABLES.map(getTableName).map((name) => [name, readRows(name)])),
    files: Object.fromEntries(fileStorage.listFileNames('attachments').map((name) => [name, hashFile(name)])),
  };
}

export async function exportArchive(device: Device): Promise<Uint8Array> {
  return device.fileStorage.getContent((await exportBackup(device)).uri);
}

export function stageArchive(device: Device, archive: Uint8Array) {
  putFile(device.fileStorage, 'temporary/picked.tar', archive);
  const uri = device.fileStorage.getFileUri('temporary', 'picked.tar');
  return stageImport(device, uri).finally(() => device.fileStorage.files.delete('temporary/picked.tar'));
}

export async function importArchive(device: Device, archive: Uint8Array): Promise<void> {
  await applyImport(device, await stageArchive(device, archive));
}

export function packFiles(contentsByPath: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  return packTar(
    Object.entries(contentsByPath).map(([name, body]) => ({ header: { name, size: body.length }, body })),
  );
}

/** Packs `contentsByPath` after a manifest that describes them, with `manifestChanges` applied. */
export function packBackup(contentsByPath: Record<string, string | Uint8Array>, manifestChanges = {}) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => ({
    path,
    sizeBytes: content.length,
    sha256: sha256(content),
  }));
  const manifest = { format: 'payday-cat-backup', version: 1, entries, ...manifestChanges };
  return packFiles({ 'manifest.json': JSON.stringify(manifest), ...contentsByPath });
}
