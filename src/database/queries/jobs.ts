import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Job } from '../../domain/job';
import type { Database } from '../database';
import { attachments, jobs } from '../schema';
import { listJobPayments } from './payments';
import { listJobWorkItems } from './workItems';

const jobColumns = omit(getTableColumns(jobs), ['createdAt', 'updatedAt']);
const attachmentColumns = omit(getTableColumns(attachments), ['jobId']);

export function findJob(database: Database, jobId: string): Job | null {
  const row = database.select(jobColumns).from(jobs).where(eq(jobs.id, jobId)).get();
  if (!row) return null;
  return {
    ...row,
    workItems: listJobWorkItems(database, jobId),
    payments: listJobPayments(database, jobId),
    attachments: database
      .select(attachmentColumns)
      .from(attachments)
      .where(eq(attachments.jobId, jobId))
      .orderBy(attachments.addedAt)
      .all(),
  };
}

export function hasAnyJob(database: Database): boolean {
  return database.select({ id: jobs.id }).from(jobs).limit(1).get() !== undefined;
}
