import { and, between, desc, eq, exists, ne, sql, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';

import type { Job } from '../../domain/job';
import type { Database } from '../database';
import { jobs, payments } from '../schema';
import { findJob } from './jobs';

const RECENT_JOB_COUNT = 200;
const PREFIX_MATCH_COUNT = 10;
const LAST_CODE_POINT = '\u{10ffff}';

/** Returns the latest job of `clientName`, else of `tagId`, that has a fee and is not cancelled. */
export function findTemplateJob(database: Database, clientName: string, tagId: string | null): Job | null {
  const clientJob = clientName === '' ? null : findLatestJob(database, eq(jobs.clientName, clientName));
  return clientJob ?? (tagId === null ? null : findLatestJob(database, eq(jobs.tagId, tagId)));
}

/** Returns the client names of the latest jobs, the most recent first. */
export function listRecentClientNames(database: Database): string[] {
  const rows = database
    .select({ clientName: jobs.clientName })
    .from(jobs)
    .orderBy(desc(jobs.createdAt))
    .limit(RECENT_JOB_COUNT)
    .all();
  return compact(uniq(rows.map((row) => row.clientName)));
}

/** Finds clients of any age through the index `job_client_name`. */
export function listClientNamesByPrefix(database: Database, prefix: string): string[] {
  if (prefix === '') return [];
  return database
    .selectDistinct({ clientName: jobs.clientName })
    .from(jobs)
    .where(between(jobs.clientName, prefix, prefix + LAST_CODE_POINT))
    .limit(PREFIX_MATCH_COUNT)
    .all()
    .map((row) => row.clientName);
}

function findLatestJob(database: Database, condition: SQL): Job | null {
  const hasPayment = exists(
    database.select({ id: payments.id }).from(payments).where(eq(payments.jobId, jobs.id)),
  );
  const row = database
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(condition, ne(jobs.status, 'cancelled'), hasPayment))
    .orderBy(desc(jobs.createdAt), desc(sql`rowid`))
    .limit(1)
    .get();
  return row ? findJob(database, row.id) : null;
}
