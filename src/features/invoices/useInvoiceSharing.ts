import { uniq } from 'es-toolkit';
import { useState } from 'react';

import { renderInvoiceHtml } from './document/renderInvoiceHtml';
import { recordInvoice } from '../../database/commands/invoices';
import { sanitizeFileName } from '../../domain/fileName';
import type { Invoice } from '../../domain/invoice';
import { useLocalization } from '../../i18n/useLocalization';
import type { NamedFile } from '../../services/files';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { showToast } from '../../ui/toast/showToast';
import { useDraftFiles } from '../attachments/useDraftFiles';

type InvoiceFile = NamedFile & { mimeType: string };

export function useInvoiceSharing() {
  const { printer, fileStorage, sharing } = useServices();
  const localization = useLocalization();
  const { t } = localization;
  const executeCommand = useExecuteCommand();
  const storeFile = useDraftFiles([]);
  const [isPrinting, setIsPrinting] = useState(false);
  const [issued, setIssued] = useState<{ invoice: Invoice; file: InvoiceFile } | null>(null);

  async function printInvoice(invoice: Invoice): Promise<InvoiceFile> {
    const printedFile = await printer.printToFile(renderInvoiceHtml(invoice, localization));
    const fileName = sanitizeFileName(
      `${t('invoices.title')} ${invoice.number} ${invoice.recipientName}.${printedFile.extension}`,
    );
    const uri = fileStorage.getFileUri('temporary', fileName);
    await fileStorage.copyFile(printedFile.uri, uri);
    return { uri, fileName, mimeType: printedFile.mimeType };
  }

  /** Each job gets its own copy, so that deleting one job leaves the others' attachments. */
  function storeCopies({ lines }: Invoice, file: InvoiceFile) {
    const jobIds = uniq(lines.map((line) => line.payment.job.id));
    return Promise.all(jobIds.map(async (jobId) => ({ jobId, attachment: await storeFile('file', file) })));
  }

  function shareFile(file: InvoiceFile) {
    sharing.shareFile(file).catch(() => showToast({ message: t('invoices.shareFailed'), tone: 'error' }));
  }

  /** Prints `invoice`, attaches it to its jobs and opens the share sheet. */
  async function issueInvoice(invoice: Invoice) {
    setIsPrinting(true);
    try {
      const file = await printInvoice(invoice);
      const copies = await storeCopies(invoice, file);
      if (!executeCommand(recordInvoice, { invoice, copies }).isCommitted) return;
      setIssued({ invoice, file });
      shareFile(file);
    } catch {
      showToast({ message: t('invoices.printFailed'), tone: 'error' });
    } finally {
      setIsPrinting(false);
    }
  }

  return { isPrinting, issued, issueInvoice, shareFile };
}
