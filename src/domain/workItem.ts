import type { ClockTime, DateRange, IsoDate } from './dates';

export const WORK_STATUSES = ['open', 'done', 'cancelled'] as const;
export type WorkStatus = (typeof WORK_STATUSES)[number];

/** The most days from an item's `startDate` to its `endDate`. It bounds the index scan of a range query. */
export const MAX_ITEM_DURATION_DAYS = 366;

/** A schedule item that is not a payday. A one-day item has `endDate` equal to `startDate`. */
export interface WorkItem extends DateRange {
  id: string;
  typeId: string;
  startTime: ClockTime | null;
  endTime: ClockTime | null;
  location: string;
  /** Milliseconds since the Unix epoch, or `null` while the item is unfinished. */
  doneAt: number | null;
  /** Shared by the occurrences of a repeating item. */
  seriesId: string | null;
  /** The fee for this occurrence, when its series is paid per occurrence. */
  occurrenceAmount: number | null;
}

export function createWorkItem(id: string, typeId: string, date: IsoDate): WorkItem {
  return {
    id,
    typeId,
    startDate: date,
    endDate: date,
    startTime: null,
    endTime: null,
    location: '',
    doneAt: null,
    seriesId: null,
    occurrenceAmount: null,
  };
}
