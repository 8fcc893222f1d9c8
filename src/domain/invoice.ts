import { sumBy, uniq } from 'es-toolkit';

import type { DateRange, IsoDate } from './dates';
import type { PaymentEntry } from './entries';
import type { InvoiceSender } from './invoiceSender';
import type { Job } from './job';
import { listPaidWork } from './paidWork';
import { sumOutstandingAmounts } from './payment';
import { sumTaxAmounts, type TaxAmounts } from './tax';
import { createRequiredTextSchema } from './validation';

export interface InvoiceLine {
  payment: PaymentEntry;
  /** From the first to the last day of the work that the payment is for. `null` for a job with no work item. */
  workRange: DateRange | null;
  /** `null` unless the job's fee is split into instalments. `number` starts at 1. */
  instalment: { number: number; count: number } | null;
}

export interface InvoiceInput {
  number: string;
  issueDate: IsoDate;
  sender: InvoiceSender;
  recipientName: string;
  lines: InvoiceLine[];
}

export interface Invoice extends InvoiceInput, TaxAmounts {
  /** The agreed date of the whole `dueAmount`. `null` unless every line has the same one. */
  dueDate: IsoDate | null;
  paidAmount: number;
  dueAmount: number;
}

export const recipientNameSchema = createRequiredTextSchema(60);

export function createInvoice(input: InvoiceInput): Invoice {
  const payments = input.lines.map((line) => line.payment);
  const [firstDate = null, ...otherDates] = uniq(payments.map((payment) => payment.estimateDate));
  return {
    ...input,
    ...sumTaxAmounts(payments),
    dueDate: otherDates.length === 0 ? firstDate : null,
    paidAmount: sumBy(payments, (payment) => payment.paidAmount),
    dueAmount: sumOutstandingAmounts(payments),
  };
}

export function createInvoiceLine(job: Job, payment: PaymentEntry): InvoiceLine {
  const instalmentIds = job.payments.filter(({ settlement }) => settlement === null).map(({ id }) => id);
  const isInstalment = payment.settlement === null && instalmentIds.length > 1;
  return {
    payment,
    workRange: getWorkRange(job, payment),
    instalment: isInstalment
      ? { number: instalmentIds.indexOf(payment.id) + 1, count: instalmentIds.length }
      : null,
  };
}

/** Returns `20270217-01` for the first invoice issued on 2027-02-17. */
export function createInvoiceNumber(issueDate: IsoDate, issuedCount: number): string {
  return `${issueDate.replaceAll('-', '')}-${String(issuedCount + 1).padStart(2, '0')}`;
}

function getWorkRange({ workItems }: Job, payment: PaymentEntry): DateRange | null {
  const dates = listPaidWork(payment, workItems)
    .flatMap((item) => [item.startDate, item.endDate])
    .sort();
  const [startDate] = dates;
  const endDate = dates.at(-1);
  return startDate && endDate ? { startDate, endDate } : null;
}
