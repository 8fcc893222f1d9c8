import { FakeDocumentPreview } from './FakeDocumentPreview';
import type { DocumentServices } from '../../src/services/documents';
import type { FileServices } from '../../src/services/files';

/** The printer writes the HTML itself, because only a phone's print engine turns it into a PDF. */
export function createFakeDocumentServices({ fileStorage }: FileServices): DocumentServices {
  return {
    printer: {
      printToFile: async (html) => ({
        uri: await fileStorage.writeTemporaryFile('printed.html', html),
        extension: 'html',
        mimeType: 'text/html',
      }),
    },
    DocumentPreview: FakeDocumentPreview,
  };
}
