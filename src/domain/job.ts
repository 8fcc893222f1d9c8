import { difference, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { Attachment } from './attachment';
import type { PaletteColor } from './paletteColor';
import type { Payment } from './payment';
import type { Tag } from './tag';
import type { VatMode, WithholdingRate } from './tax';
import { createOptionalTextSchema, createRequiredTextSchema } from './validation';
import type { WorkItem, WorkStatus } from './workItem';

/** A job with everything that belongs to it. Pure functions change it, and `saveJob` stores it whole. */
export interface Job {
  id: string;
  title: string;
  tagId: string | null;
  /** Overrides the tag's colour. */
  color: PaletteColor | null;
  clientName: string;
  note: string;
  vatMode: VatMode;
  /** The rate that unsettled payments copy. */
  withholdingRate: WithholdingRate;
  status: WorkStatus;
  workItems: WorkItem[];
  payments: Payment[];
  attachments: Attachment[];
}

export const jobTextSchema = z.object({
  // The title's input wraps, so pasted text can contain line breaks.
  title: createRequiredTextSchema(60).overwrite((title) => title.replace(/\s*\n\s*/g, ' ')),
  clientName: createOptionalTextSchema(60),
  note: createOptionalTextSchema(2000),
});

export type JobText = z.infer<typeof jobTextSchema>;

const DEFAULT_JOB_COLOR: PaletteColor = 'sky';

export function createJob(id: string): Job {
  return {
    id,
    title: '',
    tagId: null,
    color: null,
    clientName: '',
    note: '',
    vatMode: 'none',
    withholdingRate: 'none',
    status: 'open',
    workItems: [],
    payments: [],
    attachments: [],
  };
}

export function getJobFee(job: Pick<Job, 'payments'>): number {
  return sumBy(job.payments, (payment) => payment.enteredAmount);
}

export function getJobColor(
  job: Pick<Job, 'color'>,
  tag: Pick<Tag, 'color'> | null | undefined,
): PaletteColor {
  return job.color ?? tag?.color ?? DEFAULT_JOB_COLOR;
}

/** Returns `clientName`, else the tag's name, else an empty string. */
export function getJobClient(
  job: Pick<Job, 'clientName'>,
  tag: Pick<Tag, 'name'> | null | undefined,
): string {
  return job.clientName || (tag?.name ?? '');
}

/** Finishing the last work item sets `done`; reopening or adding one sets `open`. `cancelled` stays. */
export function setWorkItems(job: Job, workItems: WorkItem[]): Job {
  return { ...job, workItems, status: getNextStatus(job, workItems) };
}

/** Replaces the work item that has the id of `item`, or adds `item` when there is none. */
export function upsertWorkItem(job: Job, item: WorkItem): Job {
  if (!job.workItems.some(({ id }) => id === item.id)) return setWorkItems(job, [...job.workItems, item]);
  return setWorkItems(
    job,
    job.workItems.map((existing) => (existing.id === item.id ? item : existing)),
  );
}

/** Returns the status that a cancelled `job` has once it is restored. */
export function getRestoredStatus({ workItems }: Job): WorkStatus {
  return workItems.length > 0 && listUnfinishedIds(workItems).length === 0 ? 'done' : 'open';
}

export function replacePayment(job: Job, payment: Payment): Job {
  return {
    ...job,
    payments: job.payments.map((existing) => (existing.id === payment.id ? payment : existing)),
  };
}

function getNextStatus(job: Job, workItems: WorkItem[]): WorkStatus {
  if (job.status === 'cancelled' || workItems.length === 0) return job.status;
  const previousIds = listUnfinishedIds(job.workItems);
  const nextIds = listUnfinishedIds(workItems);
  if (difference(nextIds, previousIds).length > 0) return 'open';
  if (nextIds.length === 0 && previousIds.length > 0) return 'done';
  return job.status;
}

function listUnfinishedIds(workItems: WorkItem[]): string[] {
  return workItems.filter((item) => item.doneAt === null).map((item) => item.id);
}
