import { sumBy } from 'es-toolkit';

import { getYearMonth, type DateRange, type IsoDate } from './dates';
import type { PaymentEntry } from './entries';
import type { InvoiceSender } from './invoiceSender';
import type { Job } from './job';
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
  /** The earliest agreed date of the lines, or `null` when none has a payday. */
  dueDate: IsoDate | null;
  paidAmount: number;
  dueAmount: number;
}

export const recipientNameSchema = createRequiredTextSchema(60);

export function createInvoice(input: InvoiceInput): Invoice {
  const payments = input.lines.map((line) => line.payment);
  const [dueDate = null] = payments.flatMap((payment) => payment.estimateDate ?? []).sort();
  return {
    ...input,
    ...sumTaxAmounts(payments),
    dueDate,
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

function getWorkRange({ workItems }: Job, { settlement }: PaymentEntry): DateRange | null {
  const paidItems = settlement
    ? workItems.filter(
        (item) =>
          item.seriesId === settlement.seriesId && getYearMonth(item.startDate) === settlement.workMonth,
      )
    : workItems;
  const dates = paidItems.flatMap((item) => [item.startDate, item.endDate]).sort();
  const [startDate] = dates;
  const endDate = dates.at(-1);
  return startDate && endDate ? { startDate, endDate } : null;
}
