import type { DocumentServices } from '../services/documents';

export function createDocumentServices(): DocumentServices {
  return {};
}
