import { sortBy } from 'es-toolkit';

import type { IsoDate } from './dates';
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
  return sortBy(entries, [getSortKey]);
}

/** Returns `entryCount` consecutive entries from `date`, or the last ones, together with the first unsettled payment. */
export function selectEntriesFromDate(
  entries: ScheduleEntry[],
  date: IsoDate,
  entryCount: number,
): ScheduleEntry[] {
  const earlierCount = entries.filter((entry) => getSortKey(entry) < date).length;
  const startIndex = Math.min(earlierCount, entries.length - entryCount);
  const nextPayment = entries.find((entry) => entry.kind === 'payment' && !isSettled(entry.payment));
  return entries.filter(
    (entry, index) => entry === nextPayment || (index >= startIndex && index < startIndex + entryCount),
  );
}

function getSortKey(entry: ScheduleEntry): string {
  return entry.kind === 'workItem' ? entry.item.startDate : getPaymentSortKey(entry.payment);
}
