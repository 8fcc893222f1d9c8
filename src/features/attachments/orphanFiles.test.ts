import { registerDraftFiles, removeOrphanFiles } from './orphanFiles';
import { failStatements } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { listFilePaths, PHOTO, putFile } from '../../../dev/testing/attachmentFixtures';
import { createTestStore } from '../../../dev/testing/createTestStore';

/** A row refers to `photo-1.jpg`, and none to `unsaved.jpg`. */
async function createStoreWithFiles() {
  const { store, services } = await createTestStore({ jobs: [buildJob({ attachments: [PHOTO] })] });
  putFile(services.fileStorage, 'attachments/photo-1.jpg');
  putFile(services.fileStorage, 'attachments/unsaved.jpg');
  return { store, ...services };
}

test('removes only the files that no row refers to', async () => {
  const { store, fileStorage } = await createStoreWithFiles();

  removeOrphanFiles(store, fileStorage);

  expect(listFilePaths(fileStorage)).toEqual(['attachments/photo-1.jpg']);
});

test('keeps the file of an open draft', async () => {
  const { store, fileStorage } = await createStoreWithFiles();
  registerDraftFiles(store, fileStorage, new Set(['unsaved.jpg']));

  removeOrphanFiles(store, fileStorage);

  expect(listFilePaths(fileStorage)).toContain('attachments/unsaved.jpg');
});

test('a closing draft keeps a file that another open draft has', async () => {
  const { store, fileStorage } = await createStoreWithFiles();
  registerDraftFiles(store, fileStorage, new Set(['unsaved.jpg']));
  const releaseDraftFiles = registerDraftFiles(store, fileStorage, new Set(['unsaved.jpg']));

  releaseDraftFiles();

  expect(listFilePaths(fileStorage)).toContain('attachments/unsaved.jpg');
});

test('removes nothing when the database cannot be read', async () => {
  const { store, fileStorage, sqlite } = await createStoreWithFiles();
  failStatements(sqlite);

  expect(() => removeOrphanFiles(store, fileStorage)).toThrow('disk I/O error');
  expect(listFilePaths(fileStorage)).toHaveLength(2);
});
