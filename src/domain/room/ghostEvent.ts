import { addDays, getDayOfMonth, getMonthNumber, type IsoDate } from '../dates';

export const GHOST_REWARD = 10;
export const MAX_GHOST_APPEARANCES = 3;

const MONTHLY_EVENT_DAYS = [7, 17, 27];
const HALLOWEEN_WEEK = { monthNumber: 10, firstDayOfMonth: 25 };

export type GhostStatus =
  | { kind: 'visiting'; appearanceNumber: number; remainingCount: number }
  | { kind: 'allCaught' | 'absent'; nextEventDate: IsoDate };

/** `caughtCount` is the number of catches on `koreaDate`. */
export function getGhostStatus(koreaDate: IsoDate, caughtCount: number): GhostStatus {
  if (!isEventDate(koreaDate)) return { kind: 'absent', nextEventDate: findNextEventDate(koreaDate) };
  const remainingCount = MAX_GHOST_APPEARANCES - caughtCount;
  if (remainingCount <= 0) return { kind: 'allCaught', nextEventDate: findNextEventDate(koreaDate) };
  return { kind: 'visiting', appearanceNumber: caughtCount + 1, remainingCount };
}

function isEventDate(koreaDate: IsoDate): boolean {
  const dayOfMonth = getDayOfMonth(koreaDate);
  const isHalloweenWeek =
    getMonthNumber(koreaDate) === HALLOWEEN_WEEK.monthNumber && dayOfMonth >= HALLOWEEN_WEEK.firstDayOfMonth;
  return isHalloweenWeek || MONTHLY_EVENT_DAYS.includes(dayOfMonth);
}

function findNextEventDate(koreaDate: IsoDate): IsoDate {
  const nextDate = addDays(koreaDate, 1);
  return isEventDate(nextDate) ? nextDate : findNextEventDate(nextDate);
}
