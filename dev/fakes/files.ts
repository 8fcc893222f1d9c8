import { createFakeFileStorage, type FakeFileStorage } from './fileStorage';
import type { FilePickers, FileServices, NamedFile, Sharing } from '../../src/services/files';

export interface SelectedFile {
  fileName: string;
  content: string | Uint8Array;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

export interface FakeFilePickers extends FilePickers {
  /** Sets what the user selects in the next picker. Without it, the user cancels. */
  setNextSelection(files: SelectedFile[]): void;
}

export interface FakeSharing extends Sharing {
  /** Set to `true` to make the user dismiss the share sheet of `shareText`. */
  shouldDismissText: boolean;
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  previewedFiles: Omit<SharedFile, 'mimeType'>[];
}

export interface FakeFileServices extends FileServices {
  fileStorage: FakeFileStorage;
  filePickers: FakeFilePickers;
  sharing: FakeSharing;
}

export function createFakeFileServices(): FakeFileServices {
  const fileStorage = createFakeFileStorage();
  return {
    fileStorage,
    filePickers: createFakeFilePickers(fileStorage),
    sharing: createFakeSharing(fileStorage),
  };
}

export function getBaseName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

function createFakeFilePickers(fileStorage: FakeFileStorage): FakeFilePickers {
  let nextSelection: SelectedFile[] = [];
  let copyCount = 0;

  async function createTemporaryCopy({ fileName, content }: SelectedFile): Promise<NamedFile> {
    return { fileName, uri: await fileStorage.writeTemporaryFile(`picked-${++copyCount}`, content) };
  }

  function pickFiles(): Promise<NamedFile[]> {
    const selection = nextSelection;
    nextSelection = [];
    return Promise.all(selection.map(createTemporaryCopy));
  }

  return {
    setNextSelection(files) {
      nextSelection = files;
    },
    pickPhotos: pickFiles,
    pickFiles,
  };
}

function createFakeSharing(fileStorage: FakeFileStorage): FakeSharing {
  const readNamedFile = (uri: string) => ({
    fileName: getBaseName(uri),
    content: fileStorage.getContent(uri),
  });
  const sharing: FakeSharing = {
    shouldDismissText: false,
    sharedTexts: [],
    sharedFiles: [],
    previewedFiles: [],
    async shareText(message) {
      if (sharing.shouldDismissText) return false;
      sharing.sharedTexts.push(message);
      return true;
    },
    async shareFile({ uri, mimeType }) {
      sharing.sharedFiles.push({ ...readNamedFile(uri), mimeType });
    },
    async previewFile(uri) {
      sharing.previewedFiles.push(readNamedFile(uri));
    },
  };
  return sharing;
}
