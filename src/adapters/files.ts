import type { FileServices } from '../services/files';

export function createFileServices(): FileServices {
  return {};
}
