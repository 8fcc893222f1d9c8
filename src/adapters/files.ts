import { filePickers } from './filePickers';
import { fileStorage } from './fileStorage';
import { sharing } from './sharing';
import type { FileServices } from '../services/files';

export function createFileServices(): FileServices {
  return { fileStorage, filePickers, sharing };
}
