import { eq } from 'drizzle-orm';
import { differenceBy, omit } from 'es-toolkit';

import { createJob, setWorkItems, type Job } from '../../domain/job';
import { mergeJob } from '../../domain/jobMerge';
import type { RateAnswer } from '../../domain/rateQuestion';
import type { WorkStatus } from '../../domain/workItem';
import type { CommandContext } from '../database';
import { convertJobToChildRows, type JobChildRows } from '../jobRows';
import { findJob } from '../queries/jobs';
import { attachments, jobs, payments, receipts, scheduleItems } from '../schema';
import { grantJellyReward } from './jelly';
import { updateSettings } from './settings';
import { writeRowChanges } from './writeRowChanges';

/** Stores `job` whole, and grants jelly for each item that it completes and each receipt that it adds. */
export function saveJob(context: CommandContext, job: Job): void {
  writeJob(context, findJob(context.database, job.id) ?? createJob(job.id), job);
}

interface JobDraftInput {
  /** The version of the job that `draft` was edited from. */
  base: Job;
  draft: Job;
  /** The answer to the one-time rate question, when this save asked it. */
  rateAnswer?: RateAnswer;
}

/** Stores the edits from `base` to `draft`, and keeps every change made to the stored job since `base`. */
export function saveJobDraft(context: CommandContext, { base, draft, rateAnswer }: JobDraftInput): void {
  const stored = findJob(context.database, draft.id);
  if (stored) writeJob(context, stored, mergeJob({ base, draft, stored }));
  else writeJob(context, createJob(draft.id), draft);
  if (rateAnswer) {
    updateSettings(context, { defaultWithholdingRate: rateAnswer, hasAnsweredRateQuestion: true });
  }
}

/** Stores the result of `transformJob`. Commands that change part of a job are built on it. */
export function updateJob(context: CommandContext, jobId: string, transformJob: (job: Job) => Job): void {
  const storedJob = findJob(context.database, jobId);
  if (!storedJob) throw new Error(`No job has jobId ${jobId}`);
  writeJob(context, storedJob, transformJob(storedJob));
}

export function setWorkItemDone(
  context: CommandContext,
  { jobId, itemId, isDone }: { jobId: string; itemId: string; isDone: boolean },
): void {
  const doneAt = isDone ? context.now.toMillis() : null;
  updateJob(context, jobId, (job) =>
    setWorkItems(
      job,
      job.workItems.map((item) => (item.id === itemId ? { ...item, doneAt } : item)),
    ),
  );
}

export function setJobStatus(
  context: CommandContext,
  { jobId, status }: { jobId: string; status: WorkStatus },
): void {
  updateJob(context, jobId, (job) => ({ ...job, status }));
}

/** Deletes the job's rows. The caller deletes its attachment files after the commit. */
export function deleteJob({ database }: CommandContext, jobId: string): void {
  database.delete(jobs).where(eq(jobs.id, jobId)).run();
}

function writeJob(context: CommandContext, storedJob: Job, job: Job): void {
  const { database, now } = context;
  const row = { ...omit(job, ['workItems', 'payments', 'attachments']), updatedAt: now.toMillis() };
  database
    .insert(jobs)
    .values({ ...row, createdAt: row.updatedAt })
    .onConflictDoUpdate({ target: jobs.id, set: omit(row, ['id']) })
    .run();

  const previous = convertJobToChildRows(storedJob);
  const next = convertJobToChildRows(job);
  writeRowChanges(database, scheduleItems, previous.scheduleItems, next.scheduleItems);
  writeRowChanges(database, payments, previous.payments, next.payments);
  writeRowChanges(database, receipts, previous.receipts, next.receipts);
  writeRowChanges(database, attachments, previous.attachments, next.attachments);
  grantJobRewards(context, previous, next);
}

function grantJobRewards(context: CommandContext, previous: JobChildRows, next: JobChildRows): void {
  const listDoneItems = (rows: JobChildRows) => rows.scheduleItems.filter((item) => item.doneAt !== null);
  for (const item of differenceBy(listDoneItems(next), listDoneItems(previous), ({ id }) => id)) {
    grantJellyReward(context, 'itemDone', item.id);
  }
  for (const receipt of differenceBy(next.receipts, previous.receipts, ({ id }) => id)) {
    if (receipt.amount > 0) grantJellyReward(context, 'paymentConfirmed', receipt.paymentId);
  }
}
