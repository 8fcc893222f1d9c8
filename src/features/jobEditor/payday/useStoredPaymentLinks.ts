import { isEqual } from 'es-toolkit';

import { getPaymentBalance } from '../../../domain/payment';
import type { PaymentAction } from '../../payments/PaymentActions';
import { useRequestLinks } from '../../payments/useRequestLinks';
import type { DraftController } from '../useJobDraft';

/** Returns Invoice and Remind for an unpaid payment. Both read the stored payment, so one with unsaved edits has none. */
export function useStoredPaymentLinks(
  { job, storedJob }: DraftController,
  paymentId: string,
  onClose: () => void,
): PaymentAction[] {
  const links = useRequestLinks(paymentId, onClose);
  const payment = job.payments.find(({ id }) => id === paymentId);
  const storedPayment = storedJob?.payments.find(({ id }) => id === paymentId);
  if (!payment || !isEqual(payment, storedPayment)) return [];
  return getPaymentBalance(payment, job.status).outstandingAmount > 0 ? links : [];
}
