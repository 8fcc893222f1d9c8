import type { DocumentServices } from '../../src/services/documents';
import type { FileServices } from '../../src/services/files';

export function createFakeDocumentServices(_fileServices: FileServices): DocumentServices {
  return {};
}
