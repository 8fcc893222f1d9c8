import { isEqual } from 'es-toolkit';
import {
  EntityTypes,
  EventStatus,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { convertNativeToTiming, convertTimingToNative } from './nativeEventTiming';
import { addDays, type DateRange } from '../domain/dates';
import type { DeviceEvent, EventCalendar, EventDetails } from '../domain/deviceEvent';
import type { DeviceCalendar } from '../services/deviceCalendar';

export function createDeviceCalendar(): DeviceCalendar {
  return {
    getPermission: async () => (await getCalendarPermissions()).status,
    requestPermission: async () => (await requestCalendarPermissions()).status,
    listCalendars,
    listEvents: listDeviceEvents,
    createEvent,
    updateEvent,
    deleteEvent: async (event) => deleteInstance(await getNativeEvent(event)),
  };
}

async function listCalendars(): Promise<EventCalendar[]> {
  // Android lists no events for a calendar whose `isVisible` is false. iOS does not define it.
  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(({ isVisible }) => isVisible !== false);
  const defaultCalendarId = findDefaultCalendar(calendars)?.id;
  return calendars.map(({ id, title, source, allowsModifications }) => ({
    id,
    title: title ?? '',
    accountName: source?.name ?? '',
    isWritable: allowsModifications,
    isDefault: id === defaultCalendarId,
  }));
}

function findDefaultCalendar(calendars: ExpoCalendar[]): ExpoCalendar | undefined {
  if (Platform.OS === 'android') {
    return calendars.find((calendar) => calendar.isPrimary && calendar.allowsModifications);
  }
  try {
    return getDefaultCalendarSync();
  } catch {
    // iOS throws when the device has no default calendar.
    return undefined;
  }
}

async function listDeviceEvents(
  calendars: readonly EventCalendar[],
  range: DateRange,
): Promise<DeviceEvent[]> {
  // `listEvents` reads an empty list as every calendar.
  if (calendars.length === 0) return [];
  const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));
  const nativeEvents = await listEvents([...calendarsById.keys()], ...getSearchInterval(range));
  return nativeEvents
    .filter((nativeEvent) => nativeEvent.status !== EventStatus.CANCELED)
    .flatMap((nativeEvent) => {
      const calendar = calendarsById.get(nativeEvent.calendarId);
      return calendar ? convertNativeEvent(nativeEvent, calendar) : [];
    })
    .filter((event) => event.startDate <= range.endDate && event.endDate >= range.startDate);
}

async function createEvent(calendar: EventCalendar, details: EventDetails): Promise<DeviceEvent> {
  const nativeCalendar = await ExpoCalendar.get(calendar.id);
  const nativeEvent = await nativeCalendar.createEvent({
    title: details.title,
    ...convertTimingToNative(details),
  });
  return convertNativeEvent(nativeEvent, calendar);
}

async function updateEvent(event: DeviceEvent, details: EventDetails): Promise<DeviceEvent> {
  const nativeEvent = await getNativeEvent(event);
  if (isAndroidSeriesInstance(nativeEvent)) {
    return convertNativeEvent(await replaceInstance(nativeEvent, details), event.calendar);
  }

  const timing = convertTimingToNative(details);
  // iOS applies `allDay` after the dates, and an all-day event drops the time of a date assigned to it.
  if (Platform.OS === 'ios' && nativeEvent.allDay && !timing.allDay) {
    await nativeEvent.update({ allDay: false });
  }
  // Unchanged timing is not written, so that the event keeps its own time zone.
  const isTimingUnchanged = isEqual(timing, convertTimingToNative(event));
  await nativeEvent.update({ title: details.title, ...(!isTimingUnchanged && timing) });
  return convertNativeEvent(nativeEvent, event.calendar);
}

/** On Android, `update` and `delete` on such an instance apply to its whole series. */
function isAndroidSeriesInstance(nativeEvent: ExpoCalendarEvent): boolean {
  return Platform.OS === 'android' && Boolean(nativeEvent.recurrenceRule);
}

/** Creates a separate event from `instance` and `details`, then removes `instance` from its series. */
async function replaceInstance(
  instance: ExpoCalendarEvent,
  details: EventDetails,
): Promise<ExpoCalendarEvent> {
  const nativeCalendar = await ExpoCalendar.get(instance.calendarId);
  const replacement = await nativeCalendar.createEvent({
    location: instance.location,
    notes: instance.notes,
    alarms: instance.alarms,
    title: details.title,
    ...convertTimingToNative(details),
  });
  try {
    await deleteInstance(instance);
  } catch (error) {
    await replacement.delete();
    throw error;
  }
  return replacement;
}

function deleteInstance(nativeEvent: ExpoCalendarEvent): Promise<void> {
  if (!isAndroidSeriesInstance(nativeEvent)) return nativeEvent.delete();
  // Android parses `instanceStartDate` with `toLong()`, so a `Date` or an ISO string throws.
  const instanceStartDate = String(new Date(nativeEvent.startDate).getTime());
  return nativeEvent.getOccurrenceSync({ instanceStartDate, futureEvents: false }).delete();
}

/** Searches by date, because `ExpoCalendarEvent.get` returns the first instance of a series. */
async function getNativeEvent(event: DeviceEvent): Promise<ExpoCalendarEvent> {
  const nativeCalendar = await ExpoCalendar.get(event.calendar.id);
  // Only this `listEvents` returns objects whose `update` serialises dates; the module-level one does not.
  const nativeEvents = await nativeCalendar.listEvents(...getSearchInterval(event));
  const nativeEvent = nativeEvents.find(
    (candidate) => convertNativeEvent(candidate, event.calendar).key === event.key,
  );
  if (!nativeEvent) throw new Error(`No event has key ${event.key} in calendar ${event.calendar.id}`);
  return nativeEvent;
}

/** Adds a day on each side of `range` in UTC, which covers it in every time zone. */
function getSearchInterval({ startDate, endDate }: DateRange): [Date, Date] {
  return [new Date(addDays(startDate, -1)), new Date(addDays(endDate, 2))];
}

function convertNativeEvent(nativeEvent: ExpoCalendarEvent, calendar: EventCalendar): DeviceEvent {
  const timing = convertNativeToTiming(nativeEvent);
  // Neither form of `start` changes with the device's time zone.
  const start = nativeEvent.allDay ? timing.startDate : new Date(nativeEvent.startDate).getTime();
  return {
    ...timing,
    key: `${nativeEvent.id}@${start}`,
    title: nativeEvent.title ?? '',
    location: nativeEvent.location ?? '',
    isRecurring: Boolean(nativeEvent.recurrenceRule),
    calendar,
  };
}
