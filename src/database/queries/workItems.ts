import { and, eq, getTableColumns, isNotNull, isNull, ne, or } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { DateRange } from '../../domain/dates';
import type { WorkItemEntry } from '../../domain/entries';
import type { WorkItem } from '../../domain/workItem';
import type { Database } from '../database';
import { jobs, payments, scheduleItems, tags } from '../schema';
import { convertRowToJobSummary, jobSummaryColumns } from './jobSummaries';
import { isScheduleItemInRange } from './sqlExpressions';

const workItemColumns = omit(getTableColumns(scheduleItems), ['jobId', 'fuzzyKind', 'weekNumber']);

/** Returns the work items that overlap `range`, by date and time, without a cancelled job's unfinished items. */
export function listWorkItemsInRange(database: Database, range: DateRange): WorkItemEntry[] {
  const isVisible = or(ne(jobs.status, 'cancelled'), isNotNull(scheduleItems.doneAt));
  return database
    .select({ item: workItemColumns, ...jobSummaryColumns })
    .from(scheduleItems)
    .innerJoin(jobs, eq(jobs.id, scheduleItems.jobId))
    .leftJoin(tags, eq(tags.id, jobs.tagId))
    .leftJoin(payments, eq(payments.scheduleItemId, scheduleItems.id))
    .where(and(isScheduleItemInRange(range), isNull(payments.id), isVisible))
    .orderBy(scheduleItems.startDate, scheduleItems.startTime, jobs.createdAt)
    .all()
    .map((row) => ({ ...row.item, job: convertRowToJobSummary(row) }));
}

export function listJobWorkItems(database: Database, jobId: string): WorkItem[] {
  return database
    .select(workItemColumns)
    .from(scheduleItems)
    .leftJoin(payments, eq(payments.scheduleItemId, scheduleItems.id))
    .where(and(eq(scheduleItems.jobId, jobId), isNull(payments.id)))
    .orderBy(scheduleItems.startDate, scheduleItems.startTime)
    .all();
}
