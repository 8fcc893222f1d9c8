import { createTarPacker } from 'modern-tar';

import { createProgressCounter, type ProgressListener } from './createProgressCounter';
import {
  getTotalBytes,
  MANIFEST_PATH,
  serializeManifest,
  type BackupEntry,
} from '../../../domain/backupManifest';
import type { FileStorage } from '../../../services/files';

/** The file at `uri`, to be written as the entry `path`. */
export interface ArchiveSource {
  path: string;
  uri: string;
  sizeBytes: number;
}

interface WriteArchiveOptions {
  sources: ArchiveSource[];
  archiveUri: string;
  /** Milliseconds since the Unix epoch. A tar header keeps whole seconds. */
  createdAt: number;
  onProgress?: ProgressListener;
}

/** Streams a manifest and then `sources` into one tar file. */
export async function writeArchive(
  fileStorage: FileStorage,
  { sources, archiveUri, createdAt, onProgress }: WriteArchiveOptions,
): Promise<void> {
  const manifest = await createManifest(fileStorage, sources);
  const addProcessedBytes = createProgressCounter(getTotalBytes(sources), onProgress);
  const { readable, controller } = createTarPacker();
  const addEntry = (name: string, size: number) => controller.add({ name, size, mtime: new Date(createdAt) });

  async function writeEntries(): Promise<void> {
    const manifestWriter = addEntry(MANIFEST_PATH, manifest.length).getWriter();
    await manifestWriter.write(manifest);
    await manifestWriter.close();
    for (const { path, uri, sizeBytes } of sources) {
      const entryStream = addEntry(path, sizeBytes);
      await fileStorage.openReadStream(uri).pipeTo(entryStream);
      addProcessedBytes(sizeBytes);
    }
    controller.finalize();
  }

  await Promise.all([
    readable.pipeTo(fileStorage.openWriteStream(archiveUri)),
    // Failing the packer closes the archive file and rejects `pipeTo` with the same error.
    writeEntries().catch((error) => controller.error(error)),
  ]);
}

async function createManifest(fileStorage: FileStorage, sources: ArchiveSource[]): Promise<Uint8Array> {
  const entries: BackupEntry[] = [];
  for (const { path, uri, sizeBytes } of sources) {
    entries.push({ path, sizeBytes, sha256: await fileStorage.calculateSha256(uri) });
  }
  return new TextEncoder().encode(serializeManifest(entries));
}
