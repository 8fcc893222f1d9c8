import { updateJob } from './jobs';
import type { Attachment } from '../../domain/attachment';
import { getLocalDate } from '../../domain/dates';
import type { PaymentEntry } from '../../domain/entries';
import type { Invoice } from '../../domain/invoice';
import type { InvoiceSender } from '../../domain/invoiceSender';
import type { Job } from '../../domain/job';
import type { Payment } from '../../domain/payment';
import type { CommandContext } from '../database';
import { invoices, invoiceSenders } from '../schema';

/** The copy of an invoice's document that one of its jobs keeps. */
export interface InvoiceCopy {
  jobId: string;
  attachment: Attachment;
}

export function saveInvoiceSender({ database }: CommandContext, sender: InvoiceSender): void {
  database
    .insert(invoiceSenders)
    .values({ id: 1, ...sender })
    .onConflictDoUpdate({ target: invoiceSenders.id, set: sender })
    .run();
}

/** Reserves the invoice's number, attaches `copies` and dates each invoiced payment. */
export function recordInvoice(
  context: CommandContext,
  { invoice, copies }: { invoice: Invoice; copies: InvoiceCopy[] },
): void {
  const { number, issueDate, lines } = invoice;
  const paymentIds = lines.map((line) => line.payment.id);
  context.database.insert(invoices).values({ number, issueDate }).run();
  for (const { jobId, attachment } of copies) {
    updateJob(context, jobId, (job) => ({
      ...updatePayments(job, paymentIds, { lastInvoicedDate: issueDate }),
      attachments: [...job.attachments, attachment],
    }));
  }
}

export function recordReminderMessage(context: CommandContext, payment: PaymentEntry): void {
  updateJob(context, payment.job.id, (job) =>
    updatePayments(job, [payment.id], { lastRemindedDate: getLocalDate(context.now) }),
  );
}

function updatePayments(job: Job, paymentIds: string[], changes: Partial<Payment>): Job {
  return {
    ...job,
    payments: job.payments.map((payment) =>
      paymentIds.includes(payment.id) ? { ...payment, ...changes } : payment,
    ),
  };
}
