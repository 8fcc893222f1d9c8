import type { ComponentType } from 'react';

/** A4 in points, at 72 to the inch. */
export const PAGE_SIZE = { width: 595, height: 842, margin: 45 } as const;

/** The width of `PAGE_SIZE` in CSS pixels, at 96 to the inch. */
export const PAGE_WIDTH_PX = 794;

export interface PrintedFile {
  uri: string;
  extension: string;
  mimeType: string;
}

export interface Printer {
  /** Prints `html` on `PAGE_SIZE` pages to a temporary file. */
  printToFile(html: string): Promise<PrintedFile>;
}

/** Shows a page of `html` that is `PAGE_WIDTH_PX` wide, scaled to fill its parent, with scripts disabled. */
export interface DocumentPreviewProps {
  html: string;
  label: string;
}

export interface DocumentServices {
  printer: Printer;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
}
