import { addDays, listDates, type ClockTime, type DateRange } from './dates';
import { getHolidays } from './holidays';
import type { Settings } from './settings';

/** One of the calendars of the device's accounts, such as iCloud's "Home". */
export interface EventCalendar {
  id: string;
  title: string;
  accountName: string;
  isWritable: boolean;
  /** The device's own choice for new events. */
  isDefault: boolean;
}

/** In the device's time zone. An all-day event has `null` times, and its `endDate` is its last day. */
export interface EventTiming extends DateRange {
  startTime: ClockTime | null;
  endTime: ClockTime | null;
}

export interface EventDetails extends EventTiming {
  /** Empty for an event that another app saved without a title. */
  title: string;
}

/** One instance of an event in a device calendar. */
export interface DeviceEvent extends EventDetails {
  /** The event's id and start, because the instances of a recurring event share an id. */
  key: string;
  calendar: EventCalendar;
  location: string;
  isRecurring: boolean;
}

/** The words that Apple's, Google's and Samsung's holiday calendars use for the bundled holidays. */
const HOLIDAY_TITLE_PATTERNS = [
  /휴일|쉬는 날|신정|새해|설날|삼일절|3.?1절|노동절|근로자의 날|어린이날|부처님|석가|선거/,
  /현충일|제헌절|광복절|추석|국군의 날|개천절|한글날|성탄|기독탄신일|크리스마스/,
  /holiday|day off|new year|seollal|independence|labou?r day|children|buddha|election/i,
  /memorial|constitution|liberation|chuseok|armed forces|foundation|hange?ul|christmas/i,
];

/** Returns the days on which an event shows. One that ends at midnight does not show on its `endDate`. */
export function getOccupiedRange({ startDate, endDate, endTime }: EventTiming): DateRange {
  const isEndExclusive = endTime === '00:00' && endDate > startDate;
  return { startDate, endDate: isEndExclusive ? addDays(endDate, -1) : endDate };
}

/** True for a subscribed calendar's copy of a bundled holiday, and never for an event that the user can edit. */
export function isHolidayDuplicate(event: DeviceEvent): boolean {
  return (
    !event.calendar.isWritable &&
    event.startTime === null &&
    HOLIDAY_TITLE_PATTERNS.some((pattern) => pattern.test(event.title)) &&
    listDates(event).every((date) => getHolidays(date).length > 0)
  );
}

export function listVisibleCalendars(
  calendars: readonly EventCalendar[],
  visibleCalendarIds: Settings['visibleCalendarIds'],
): EventCalendar[] {
  return calendars.filter(({ id }) => visibleCalendarIds?.includes(id) ?? true);
}

/** Falls back to the device's default, then to any writable calendar, when `writeCalendarId` is unusable. */
export function findWriteCalendar(
  calendars: readonly EventCalendar[],
  writeCalendarId: Settings['writeCalendarId'],
): EventCalendar | undefined {
  const writableCalendars = calendars.filter((calendar) => calendar.isWritable);
  return (
    writableCalendars.find((calendar) => calendar.id === writeCalendarId) ??
    writableCalendars.find((calendar) => calendar.isDefault) ??
    writableCalendars[0]
  );
}
