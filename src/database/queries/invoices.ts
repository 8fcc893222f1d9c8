import { count, eq, getTableColumns } from 'drizzle-orm';
import { memoize, omit } from 'es-toolkit';

import { findJob } from './jobs';
import { listUnpaidPayments } from './payments';
import { getPayerKey } from '../../domain/client';
import type { IsoDate } from '../../domain/dates';
import { createInvoiceLine, createInvoiceNumber, type InvoiceLine } from '../../domain/invoice';
import type { InvoiceSender } from '../../domain/invoiceSender';
import type { Database } from '../database';
import { invoices, invoiceSenders } from '../schema';

export function findInvoiceSender(database: Database): InvoiceSender | null {
  return (
    database
      .select(omit(getTableColumns(invoiceSenders), ['id']))
      .from(invoiceSenders)
      .get() ?? null
  );
}

export function getNextInvoiceNumber(database: Database, issueDate: IsoDate): string {
  const row = database
    .select({ issuedCount: count() })
    .from(invoices)
    .where(eq(invoices.issueDate, issueDate))
    .get();
  return createInvoiceNumber(issueDate, row?.issuedCount ?? 0);
}

/**
 * Returns a line for each unpaid payment of the same job or client as `paymentId`, and none when that
 * payment is not unpaid.
 */
export function listInvoiceCandidates(database: Database, paymentId: string): InvoiceLine[] {
  const unpaidPayments = listUnpaidPayments(database);
  const invoicedJob = unpaidPayments.find((payment) => payment.id === paymentId)?.job;
  if (!invoicedJob) return [];

  const payerKey = getPayerKey(invoicedJob);
  const findCachedJob = memoize((jobId: string) => findJob(database, jobId));
  return unpaidPayments
    .filter(({ job }) => getPayerKey(job) === payerKey)
    .flatMap((payment) => {
      const job = findCachedJob(payment.job.id);
      return job ? [createInvoiceLine(job, payment)] : [];
    });
}
