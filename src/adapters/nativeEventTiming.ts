import type { ExpoCalendarEvent } from 'expo-calendar';
import { DateTime, Settings } from 'luxon';
import { Platform } from 'react-native';

import { addDays } from '../domain/dates';
import type { EventTiming } from '../domain/deviceEvent';

// expo-calendar passes all-day events through in each platform's own form:
// - Android: from UTC midnight to the UTC midnight after the last day, with the time zone `UTC`.
// - iOS: from local midnight to 23:59:59 on the last day, with no time zone.

const MILLISECONDS_PER_MINUTE = 60_000;

type NativeTiming = Pick<ExpoCalendarEvent, 'startDate' | 'endDate' | 'allDay'> & { timeZone?: string };

export function convertTimingToNative({ startDate, endDate, startTime, endTime }: EventTiming): NativeTiming {
  const allDay = startTime === null;
  if (allDay && Platform.OS === 'android') {
    return {
      allDay,
      startDate: new Date(startDate),
      endDate: new Date(addDays(endDate, 1)),
      timeZone: 'UTC',
    };
  }
  const start = DateTime.fromISO(`${startDate}T${startTime ?? '00:00'}`);
  const end = DateTime.fromISO(`${endDate}T${endTime ?? '23:59:59'}`);
  const timing = { allDay, startDate: start.toJSDate(), endDate: end.toJSDate() };
  return allDay ? timing : { ...timing, timeZone: start.zone.name };
}

export function convertNativeToTiming({ startDate, endDate, allDay }: NativeTiming): EventTiming {
  const isUtc = allDay && Platform.OS === 'android';
  const startMillis = new Date(startDate).getTime();
  // One millisecond before the end is on the last day in both all-day forms.
  const endMillis = new Date(endDate).getTime() - (allDay ? 1 : 0);
  const start = getWallClock(startMillis, isUtc);
  const end = getWallClock(Math.max(startMillis, endMillis), isUtc);
  return {
    startDate: start.date,
    endDate: end.date,
    startTime: allDay ? null : start.time,
    endTime: allDay ? null : end.time,
  };
}

/** Runs twice per event, so it builds no luxon `DateTime`. */
function getWallClock(millis: number, isUtc: boolean) {
  const offsetMinutes = isUtc ? 0 : Settings.defaultZone.offset(millis);
  const isoText = new Date(millis + offsetMinutes * MILLISECONDS_PER_MINUTE).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}
