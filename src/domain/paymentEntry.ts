import type { PaymentEntry } from './entries';
import { getJobClient, getJobColor, type Job } from './job';
import { getPaymentBalance, type Payment } from './payment';
import type { Tag } from './tag';

/** Returns `payment` of the unsaved `job` in the form that queries return for a stored one. */
export function createPaymentEntry(job: Job, payment: Payment, tag?: Tag): PaymentEntry {
  const { id, title, tagId, vatMode, status } = job;
  return {
    ...payment,
    ...getPaymentBalance(payment, status),
    job: { id, title, tagId, vatMode, status, color: getJobColor(job, tag), client: getJobClient(job, tag) },
  };
}
