import { printToFileAsync } from 'expo-print';

import { DocumentPreview } from './DocumentPreview';
import { PAGE_SIZE, type DocumentServices, type PrintedFile } from '../services/documents';

export function createDocumentServices(): DocumentServices {
  return { printer: { printToFile }, DocumentPreview };
}

async function printToFile(html: string): Promise<PrintedFile> {
  const { width, height, margin } = PAGE_SIZE;
  // iOS reads `margins`. Android reads the document's `@page` rule and `textZoom`.
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  return { uri, extension: 'pdf', mimeType: 'application/pdf' };
}
