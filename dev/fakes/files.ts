import type { FileServices } from '../../src/services/files';

export function createFakeFileServices(): FileServices {
  return {};
}
