// jest-expo runs expo-file-system's own JavaScript over the in-memory native module that the package ships.
import { Directory, File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';

const PHOTO_URI = 'file:///mock/document/attachments/a.jpg';

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test.each([
  ['attachments', 'file:///mock/document/attachments/a.jpg'],
  ['undo', 'file:///mock/document/undo/a.jpg'],
  ['temporary', 'file:///mock/cache/temporary/a.jpg'],
] as const)('locates a file of %s at %s', (directory, expectedUri) => {
  expect(fileStorage.getFileUri(directory, 'a.jpg')).toBe(expectedUri);
});

test('known fault: a file name resolves in the new documents directory after an update', () => {
  fileStorage.getFileUri('attachments', 'a.jpg');
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///updated/Documents/'));

  expect(fileStorage.getFileUri('attachments', 'a.jpg')).toBe('file:///updated/Documents/attachments/a.jpg');
});

test('keeps user text as the name of one temporary file', async () => {
  await fileStorage.writeTemporaryFile('../[최종] 100% #1.csv', 'text');

  expect(fileStorage.listFileNames('temporary')).toEqual(['_[최종] 100% #1.csv']);
});

test('escapes the brackets that java.net.URI rejects', () => {
  expect(new File(fileStorage.getFileUri('temporary', '[a].pdf')).uri).toBe(
    'file:///mock/cache/temporary/%5Ba%5D.pdf',
  );
});

test('writes a string as UTF-8', async () => {
  await fileStorage.writeFile(PHOTO_URI, '\uFEFF가');

  expect([...(await fileStorage.readFile(PHOTO_URI))]).toEqual([0xef, 0xbb, 0xbf, 0xea, 0xb0, 0x80]);
});

test('distinguishes an empty file from a missing one', async () => {
  await fileStorage.writeFile(PHOTO_URI, '');

  expect([PHOTO_URI, `${PHOTO_URI}.missing`].map(fileStorage.getFileSize)).toEqual([0, null]);
});

test('lists no file in a directory that does not exist', () => {
  expect(fileStorage.listFileNames('undo')).toEqual([]);
});

test('hashes with the native SHA-256', async () => {
  await fileStorage.writeFile(PHOTO_URI, 'photo');

  expect(await fileStorage.calculateSha256(PHOTO_URI)).toBe(await new File(PHOTO_URI).digest('SHA-256'));
});

test('reads a stream in chunks of 256 KB', async () => {
  await fileStorage.writeFile(PHOTO_URI, new Uint8Array(600_000));
  const chunkSizes: number[] = [];

  await fileStorage
    .openReadStream(PHOTO_URI)
    .pipeTo(new WritableStream({ write: (chunk) => void chunkSizes.push(chunk.length) }));

  expect(chunkSizes).toEqual([262_144, 262_144, 75_712]);
});

test.each<[string, (stream: ReadableStream) => Promise<void>]>([
  ['ends', (stream) => stream.pipeTo(new WritableStream())],
  ['is cancelled', (stream) => stream.cancel()],
])('closes the file when a read stream %s', async (_name, consumeStream) => {
  await fileStorage.writeFile(PHOTO_URI, 'photo');
  const openFile = jest.spyOn(File.prototype, 'open');

  await consumeStream(fileStorage.openReadStream(PHOTO_URI));

  expect(openFile.mock.results[0]?.value.offset).toBeNull();
});

test('a write stream replaces a longer file', async () => {
  await fileStorage.writeFile(PHOTO_URI, 'longer content');
  const writer = fileStorage.openWriteStream(PHOTO_URI).getWriter();

  await writer.write(Uint8Array.of(1, 2));
  await writer.close();

  expect([...(await fileStorage.readFile(PHOTO_URI))]).toEqual([1, 2]);
});

test('copies over an existing file', async () => {
  await fileStorage.writeFile(PHOTO_URI, 'old');

  await fileStorage.copyFile(await fileStorage.writeTemporaryFile('b.jpg', 'new'), PHOTO_URI);

  expect(await new File(PHOTO_URI).text()).toBe('new');
});

test('moves a file into a directory that does not exist yet', async () => {
  const sourceUri = await fileStorage.writeTemporaryFile('b.jpg', 'photo');

  fileStorage.moveFile(sourceUri, PHOTO_URI);

  expect([sourceUri, PHOTO_URI].map(fileStorage.getFileSize)).toEqual([null, 5]);
});

test('ignores the deletion of a missing file', () => {
  expect(() => fileStorage.deleteFile(PHOTO_URI)).not.toThrow();
});

test('deletes temporary files and picker copies, and no other cache', () => {
  for (const name of ['temporary', 'DocumentPicker', 'ImagePicker', 'fonts']) {
    new Directory(Paths.cache, name).create();
  }

  fileStorage.deleteTemporaryFiles();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['fonts']);
});
