import { clamp, sortBy, union } from 'es-toolkit';

import type { Job } from './job';
import type { Payment } from './payment';
import { getPaymentSortKey, isSettled } from './paymentAmounts';
import { sortWorkItems, type WorkItem } from './workItem';

export type ScheduleEntry = { kind: 'workItem'; item: WorkItem } | { kind: 'payment'; payment: Payment };

/** Returns the work items and payments by date, with work before pay on the same date and undated parts last. */
export function listScheduleEntries(job: Job): ScheduleEntry[] {
  const entries: ScheduleEntry[] = [
    ...sortWorkItems(job.workItems).map((item) => ({ kind: 'workItem' as const, item })),
    ...job.payments.map((payment) => ({ kind: 'payment' as const, payment })),
  ];
  return sortBy(entries, [
    (entry) => (entry.kind === 'workItem' ? entry.item.startDate : getPaymentSortKey(entry.payment)),
  ]);
}

/** Returns `entryCount` consecutive entries from the first unfinished one, and the next payment that is owed. */
export function selectCurrentEntries(entries: ScheduleEntry[], entryCount: number): ScheduleEntry[] {
  const startIndex = clamp(entries.findIndex(isUnfinished), 0, Math.max(0, entries.length - entryCount));
  const nextPayments = entries.filter((entry) => entry.kind === 'payment' && isUnfinished(entry)).slice(0, 1);
  return union(entries.slice(startIndex, startIndex + entryCount), nextPayments);
}

function isUnfinished(entry: ScheduleEntry): boolean {
  return entry.kind === 'workItem' ? entry.item.doneAt === null : !isSettled(entry.payment);
}
