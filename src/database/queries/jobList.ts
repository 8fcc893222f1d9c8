import { and, count, desc, eq, exists, gt, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { JobSummary, PaymentEntry } from '../../domain/entries';
import type { Database } from '../database';
import { jobs, payments, receipts, tags } from '../schema';
import { convertRowToJobSummary, jobSummaryColumns } from './jobSummaries';
import { listPaymentEntries } from './payments';
import { createSearchCondition } from './searchCondition';
import { isPaymentUnpaid } from './sqlExpressions';

const JOB_PAGE_SIZE = 30;

export interface JobSearch {
  /** Searched for in the title, client name, tag name and note. */
  searchText?: string;
  tagId?: string | null;
}

export interface JobPageRequest extends JobSearch {
  status?: 'all' | 'open' | 'paid';
  pageIndex?: number;
}

export interface JobListEntry extends JobSummary {
  /** By estimate date, with undated payments last. */
  payments: PaymentEntry[];
}

export interface JobPage {
  jobs: JobListEntry[];
  hasNextPage: boolean;
}

/** Returns one page of the matching jobs, newest first. */
export function getJobPage(
  database: Database,
  { status = 'all', pageIndex = 0, ...search }: JobPageRequest,
): JobPage {
  const rows = database
    .select(jobSummaryColumns)
    .from(jobs)
    .leftJoin(tags, eq(tags.id, jobs.tagId))
    .where(and(createStatusCondition(database, status), createJobSearchCondition(search)))
    .orderBy(desc(jobs.createdAt), desc(sql`${jobs}.rowid`))
    .limit(JOB_PAGE_SIZE + 1)
    .offset(pageIndex * JOB_PAGE_SIZE)
    .all();

  const summaries = rows.slice(0, JOB_PAGE_SIZE).map(convertRowToJobSummary);
  const jobIds = summaries.map((job) => job.id);
  const pagePayments = listPaymentEntries(database, inArray(payments.jobId, jobIds));
  const paymentsByJobId = groupBy(pagePayments, (payment) => payment.job.id);
  return {
    jobs: summaries.map((job) => ({ ...job, payments: paymentsByJobId[job.id] ?? [] })),
    hasNextPage: rows.length > JOB_PAGE_SIZE,
  };
}

export function searchUnpaidPayments(database: Database, { searchText, tagId }: JobSearch): PaymentEntry[] {
  const searchCondition = createJobSearchCondition({ searchText }) ?? sql`true`;
  const unpaidPayments = listPaymentEntries(database, sql`${isPaymentUnpaid} and ${searchCondition}`);
  // With `tagId` in the query, SQLite would scan every job of the tag instead of the index `payment_unpaid`.
  return tagId ? unpaidPayments.filter((payment) => payment.job.tagId === tagId) : unpaidPayments;
}

export function countUnpaidPayments(database: Database): number {
  return database.select({ rowCount: count() }).from(payments).where(isPaymentUnpaid).get()?.rowCount ?? 0;
}

function createJobSearchCondition({ searchText = '', tagId }: JobSearch): SQL | undefined {
  return and(
    tagId ? eq(jobs.tagId, tagId) : undefined,
    createSearchCondition([jobs.title, jobs.clientName, tags.name, jobs.note], searchText),
  );
}

function createStatusCondition(database: Database, status: JobPageRequest['status']): SQL | undefined {
  if (status === 'open') return eq(jobs.status, 'open');
  if (status !== 'paid') return undefined;

  const isJobPayment = eq(payments.jobId, jobs.id);
  const unpaidPayments = database.select().from(payments).where(and(isJobPayment, isPaymentUnpaid));
  const positiveReceipts = database
    .select({ id: receipts.id })
    .from(payments)
    .innerJoin(receipts, eq(receipts.paymentId, payments.id))
    .where(and(isJobPayment, gt(receipts.amount, 0)));
  return and(notExists(unpaidPayments), exists(positiveReceipts));
}
