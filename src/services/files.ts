/** `attachments` and `undo` persist. `temporary` is in the cache, which the system can empty. */
export type StorageDirectory = 'attachments' | 'undo' | 'temporary';

/** The app's own files. A URI is valid only until the app restarts, so the database stores file names. */
export interface FileStorage {
  getFileUri(directory: StorageDirectory, fileName: string): string;
  /** Returns the URI from which an `Image` loads the file at `uri`. */
  getImageUri(uri: string): string;
  /** Returns the size in bytes, or `null` when no file exists at `uri`. */
  getFileSize(uri: string): number | null;
  listFileNames(directory: StorageDirectory): string[];
  /** Resolves to lowercase hexadecimal. */
  calculateSha256(uri: string): Promise<string>;
  readFile(uri: string): Promise<Uint8Array>;
  /** Creates or replaces the file. A string is encoded as UTF-8. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  /** Writes a file to share, and resolves to its URI. `fileName` can contain any text that the user typed. */
  writeTemporaryFile(fileName: string, content: string | Uint8Array): Promise<string>;
  openReadStream(uri: string): ReadableStream<Uint8Array>;
  /** Creates or replaces the file. */
  openWriteStream(uri: string): WritableStream<Uint8Array>;
  /** Replaces any file at `destinationUri`. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Renames the file. No file may exist at `destinationUri`. */
  moveFile(sourceUri: string, destinationUri: string): void;
  /** Does nothing when no file exists at `uri`. */
  deleteFile(uri: string): void;
  /** Empties `temporary` and the cache directories to which pickers and printing write. */
  deleteTemporaryFiles(): void;
}

export interface NamedFile {
  uri: string;
  /** The name that the user sees. */
  fileName: string;
}

/** Each picker resolves to temporary copies, which the caller deletes, and to none when the user cancels. */
export interface FilePickers {
  pickPhotos(): Promise<NamedFile[]>;
  pickFiles(options: { allowsMultiple: boolean }): Promise<NamedFile[]>;
}

export interface Sharing {
  /** Resolves to `false` when the user dismisses the share sheet. Android does not report a dismissal. */
  shareText(message: string): Promise<boolean>;
  /** Also resolves when the user dismisses the share sheet, so it does not prove that the file was sent. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
  /** Opens the system viewer, or the share sheet when no viewer supports the file's type. */
  previewFile(uri: string): Promise<void>;
}

export interface FileServices {
  fileStorage: FileStorage;
  filePickers: FilePickers;
  sharing: Sharing;
}
