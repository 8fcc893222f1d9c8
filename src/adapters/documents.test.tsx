import { render, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { createDocumentServices } from './documents';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

const { printer, DocumentPreview } = createDocumentServices();

test('prints on A4 pages', async () => {
  await printer.printToFile('<p>Invoice</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Invoice</p>', width: 595, height: 842 }),
  );
});

test('previews a document with scripts disabled', async () => {
  await render(<DocumentPreview html="<p>Invoice</p>" label="Invoice" />);

  expect(screen.getByLabelText('Invoice')).toHaveProp('javaScriptEnabled', false);
});
