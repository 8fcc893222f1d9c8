import { xor } from 'es-toolkit';
import { useState } from 'react';

import type { PaymentRequest } from './PaymentRequestLoader';
import { getNextInvoiceNumber, listInvoiceCandidates } from '../../database/queries/invoices';
import { createInvoice, recipientNameSchema, type Invoice } from '../../domain/invoice';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';

export type InvoiceDraft = ReturnType<typeof useInvoiceDraft>;

export function useInvoiceDraft({ payment, sender }: PaymentRequest) {
  const { currentDate } = useStoreState();
  const candidates = useQuery(listInvoiceCandidates, payment.id);
  const number = useQuery(getNextInvoiceNumber, currentDate);
  const [selectedIds, setSelectedIds] = useState([payment.id]);
  const [recipientText, setRecipientText] = useState(payment.job.client);
  const [hasValidated, setHasValidated] = useState(false);

  const recipient = recipientNameSchema.safeParse(recipientText);
  const invoice = createInvoice({
    number,
    issueDate: currentDate,
    sender,
    recipientName: recipient.data ?? '',
    lines: candidates.filter((line) => selectedIds.includes(line.payment.id)),
  });

  /** The last selected payment stays selected, so that the invoice always has a line. */
  function togglePayment(paymentId: string) {
    const nextIds = xor(selectedIds, [paymentId]);
    if (nextIds.length > 0) setSelectedIds(nextIds);
  }

  /** Returns `null`, and shows the error at its field, when the draft is invalid. */
  function validateInvoice(): Invoice | null {
    setHasValidated(true);
    return recipient.success ? invoice : null;
  }

  return {
    invoice,
    candidates,
    selectedIds,
    recipientText,
    recipientError: hasValidated ? recipient.error?.issues[0]?.message : undefined,
    hasEditedRecipient: recipientText !== payment.job.client,
    setRecipientText,
    togglePayment,
    selectAllPayments: () => setSelectedIds(candidates.map((line) => line.payment.id)),
    validateInvoice,
  };
}
