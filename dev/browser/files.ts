import type { FileServices } from '../../src/services/files';

export async function createBrowserFileServices(): Promise<FileServices> {
  return {};
}
