import type { Attachment } from '../../src/domain/attachment';
import type { FakeFileStorage } from '../fakes/fileStorage';

export const PHOTO: Attachment = {
  id: 'photo-1',
  kind: 'photo',
  uri: 'photo-1.jpg',
  fileName: 'Draft.jpg',
  sizeBytes: 5,
  addedAt: 1,
};
export const DOCUMENT: Attachment = {
  id: 'file-1',
  kind: 'file',
  uri: 'file-1.docx',
  fileName: '[최종] 계약서.docx',
  sizeBytes: 2_500_000,
  addedAt: 2,
};
export const LINK: Attachment = {
  id: 'link-1',
  kind: 'link',
  uri: 'https://example.com/brief',
  fileName: null,
  sizeBytes: null,
  addedAt: 3,
};

/** Stores `content` at a path such as `attachments/photo-1.jpg`. */
export function putFile(
  fileStorage: FakeFileStorage,
  path: string,
  content: string | Uint8Array = 'photo',
): void {
  fileStorage.files.set(path, new Uint8Array(Buffer.from(content)));
}

export function listFilePaths(fileStorage: FakeFileStorage): string[] {
  return [...fileStorage.files.keys()].sort();
}
