import { sortBy } from 'es-toolkit';

import {
  addDays,
  countDaysBetween,
  getClockTime,
  type ClockTime,
  type DateRange,
  type IsoDate,
} from './dates';
import type { EventTiming } from './deviceEvent';
import { createOptionalTextSchema } from './validation';

export const WORK_STATUSES = ['open', 'done', 'cancelled'] as const;
export type WorkStatus = (typeof WORK_STATUSES)[number];

/** The most days from an item's `startDate` to its `endDate`. It bounds the index scan of a range query. */
export const MAX_ITEM_DURATION_DAYS = 366;

export const DEFAULT_START_TIME: ClockTime = '10:00';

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

export const locationSchema = createOptionalTextSchema(100);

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

export function sortWorkItems(items: readonly WorkItem[]): WorkItem[] {
  return sortBy(items, [(item) => `${item.startDate} ${item.startTime ?? ''}`]);
}

/** Keeps the number of days that `item` lasts. */
export function moveWorkItem(item: WorkItem, startDate: IsoDate): WorkItem {
  return { ...item, startDate, endDate: addDays(startDate, countDaysBetween(item.startDate, item.endDate)) };
}

/** Returns the date that a new item starts at: the date of the last of `items`, or `minDate` if that is later. */
export function suggestItemDate(items: readonly WorkItem[], minDate: IsoDate): IsoDate {
  const lastDate = sortWorkItems(items).at(-1)?.startDate ?? minDate;
  return lastDate > minDate ? lastDate : minDate;
}

/** Returns one hour after `startTime`, or the last minute of the day. */
export function suggestEndTime(startTime: ClockTime): ClockTime {
  const [hour = 0, minute = 0] = startTime.split(':').map(Number);
  return hour < 23 ? getClockTime({ hour: hour + 1, minute }) : '23:59';
}

export function hasValidTimes({ startDate, endDate, startTime, endTime }: WorkItem): boolean {
  return startTime === null || endTime === null || startDate < endDate || startTime < endTime;
}

/** Returns the first of `otherItems` that shares time with `item`. An item with no `startTime` overlaps nothing. */
export function findOverlappingItem<Item extends EventTiming>(
  item: EventTiming,
  otherItems: readonly Item[],
): Item | undefined {
  if (item.startTime === null) return undefined;
  const span = getTimeSpan(item);
  return otherItems.find((otherItem) => {
    if (otherItem.startTime === null) return false;
    const otherSpan = getTimeSpan(otherItem);
    return span.start === otherSpan.start || (span.start < otherSpan.end && otherSpan.start < span.end);
  });
}

/** Without `endTime`, a one-day item is an instant and a longer item lasts to the end of `endDate`. */
function getTimeSpan({ startDate, endDate, startTime, endTime }: EventTiming) {
  const defaultEndTime = startDate === endDate ? startTime : '24:00';
  return { start: `${startDate} ${startTime}`, end: `${endDate} ${endTime ?? defaultEndTime}` };
}
