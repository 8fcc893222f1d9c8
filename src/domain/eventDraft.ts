import { DateTime } from 'luxon';
import { z } from 'zod';

import { getClockTime, getLocalDate, type ClockTime, type IsoDate } from './dates';
import type { EventDetails } from './deviceEvent';
import { createRequiredTextSchema } from './validation';
import { DEFAULT_START_TIME } from './workItem';

const MAX_TITLE_LENGTH = 200;
const DEFAULT_END_TIME = '11:00';

/** An end before the start is reported at `endDate`. */
export const eventDraftSchema = z
  .object({
    title: createRequiredTextSchema(MAX_TITLE_LENGTH),
    isAllDay: z.boolean(),
    startDate: z.string(),
    startTime: z.string(),
    endDate: z.string(),
    endTime: z.string(),
  })
  .refine(
    ({ isAllDay, startDate, startTime, endDate, endTime }) =>
      startDate < endDate || (startDate === endDate && (isAllDay || startTime <= endTime)),
    { path: ['endDate'] },
  )
  .transform(({ isAllDay, ...details }): EventDetails =>
    isAllDay ? { ...details, startTime: null, endTime: null } : details,
  );

/** The editor's values. It keeps the times while `isAllDay` is on, so that switching it off restores them. */
export type EventDraft = z.input<typeof eventDraftSchema>;
export type DraftTiming = Omit<EventDraft, 'title'>;

/** Returns a one-hour event. On the date of `now` it starts at the next full hour of that date. */
export function createEventDraft(date: IsoDate, now: DateTime): EventDraft {
  const draft = convertDetailsToDraft({
    title: '',
    startDate: date,
    startTime: DEFAULT_START_TIME,
    endDate: date,
    endTime: DEFAULT_END_TIME,
  });
  if (date !== getLocalDate(now)) return draft;
  const startTime = getClockTime({ hour: Math.min(now.hour + 1, 23), minute: 0 });
  return { ...draft, ...applyTimingChanges(draft, { startTime }) };
}

export function convertDetailsToDraft({
  title,
  startDate,
  startTime,
  endDate,
  endTime,
}: EventDetails): EventDraft {
  return {
    title,
    isAllDay: startTime === null,
    startDate,
    startTime: startTime ?? DEFAULT_START_TIME,
    endDate,
    endTime: endTime ?? DEFAULT_END_TIME,
  };
}

/** A change to the start moves the end by the same amount, unless the end was before the start. */
export function applyTimingChanges(timing: DraftTiming, changes: Partial<DraftTiming>): DraftTiming {
  const nextTiming = { ...timing, ...changes };
  const start = parseWallClock(timing.startDate, timing.startTime);
  const durationMs = parseWallClock(timing.endDate, timing.endTime).diff(start).toMillis();
  const wasInvalid = durationMs < 0 && !timing.isAllDay;
  if (wasInvalid || changes.endDate || changes.endTime) return nextTiming;

  const nextEnd = parseWallClock(nextTiming.startDate, nextTiming.startTime).plus(durationMs);
  return { ...nextTiming, endDate: getLocalDate(nextEnd), endTime: getClockTime(nextEnd) };
}

/** Uses UTC, where every day has 24 hours. */
function parseWallClock(date: IsoDate, time: ClockTime): DateTime {
  return DateTime.fromISO(`${date}T${time}`, { zone: 'UTC' });
}
