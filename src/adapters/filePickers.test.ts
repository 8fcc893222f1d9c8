import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePickers } from './filePickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

test.each([
  ['IMG_0001.jpg', 'IMG_0001.jpg'],
  [null, 'A1.jpg'],
])('names a photo with fileName %j as %j', async (fileName, expectedFileName) => {
  const uri = 'file:///cache/ImagePicker/A1.jpg';
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, fileName, width: 1, height: 1 }] });

  expect(await filePickers.pickPhotos()).toEqual([{ uri, fileName: expectedFileName }]);
});

test('returns no photo when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePickers.pickPhotos()).toEqual([]);
});

test('returns the cached copy of a document under its original name', async () => {
  const uri = 'file:///cache/DocumentPicker/B2.pdf';
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: '계약서.pdf', lastModified: 0 }] });

  expect(await filePickers.pickFiles({ allowsMultiple: true })).toEqual([{ uri, fileName: '계약서.pdf' }]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ multiple: true, copyToCacheDirectory: true });
});

test('returns no document when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePickers.pickFiles({ allowsMultiple: false })).toEqual([]);
});
