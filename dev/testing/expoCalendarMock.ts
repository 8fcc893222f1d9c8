// The part of expo-calendar 58 that the adapter calls, following its Swift and Kotlin sources for `Platform.OS`.
// The device's time zone is luxon's `Settings.defaultZone`.
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

/** One instance. The instances of a series share `id`. */
export interface NativeEventRow {
  id: string;
  calendarId: string;
  title: string | null;
  startDate: string;
  endDate: string;
  allDay: boolean;
  timeZone?: string;
  notes?: string;
  status?: string;
  recurrenceRule?: { frequency: string };
}

interface NativeCalendarRow {
  id: string;
  title: string;
  source: { name: string };
  allowsModifications: boolean;
  isPrimary?: boolean;
  isVisible?: boolean;
}

type EventInput = Partial<Omit<NativeEventRow, 'startDate' | 'endDate'>> & {
  startDate?: Date;
  endDate?: Date;
};

export const nativeStore = createNativeStore();

export function resetNativeStore(): void {
  Object.assign(nativeStore, createNativeStore());
}

function createNativeStore() {
  const calendars: NativeCalendarRow[] = [
    { id: '1', title: 'Holidays', source: { name: 'Subscribed' }, allowsModifications: false },
    { id: '2', title: 'Home', source: { name: 'iCloud' }, allowsModifications: true, isPrimary: true },
  ];
  const events: NativeEventRow[] = [];
  return { permission: 'granted', calendars, events, lastEventId: 100, canInsertException: true };
}

export const EntityTypes = { EVENT: 'event' };
export const EventStatus = { CANCELED: 'canceled' };

export const getCalendarPermissions = async () => ({ status: nativeStore.permission });
export const requestCalendarPermissions = getCalendarPermissions;
export const getCalendars = async () => nativeStore.calendars;

export function getDefaultCalendarSync(): NativeCalendarRow {
  const calendar = nativeStore.calendars.find((row) => row.isPrimary);
  if (Platform.OS === 'android' || !calendar) throw new Error('No default calendar is available');
  return calendar;
}

/** Returns rows without methods, because the library does not give these results its JavaScript subclass. */
export async function listEvents(calendarIds: string[], start: Date, end: Date): Promise<NativeEventRow[]> {
  return nativeStore.events
    .filter((row) => calendarIds.length === 0 || calendarIds.includes(row.calendarId))
    .filter((row) => new Date(row.startDate) <= end && new Date(row.endDate) >= start);
}

export const ExpoCalendar = {
  get: async (calendarId: string) => ({
    listEvents: async (start: Date, end: Date) =>
      (await listEvents([calendarId], start, end)).map(createSharedObject),
    async createEvent(input: EventInput) {
      const id = String(++nativeStore.lastEventId);
      const row: NativeEventRow = { id, calendarId, title: null, startDate: '', endDate: '', allDay: false };
      applyInput(row, input);
      nativeStore.events.push(row);
      return createSharedObject(row);
    },
  }),
};

/** Android's `update` and `delete` go by event id, so they reach a whole series. iOS uses the span `thisEvent`. */
function createSharedObject(row: NativeEventRow) {
  const isAffected = (other: NativeEventRow) =>
    Platform.OS === 'android' ? other.id === row.id : other === row;
  const sharedObject = {
    ...row,
    async update(input: EventInput) {
      for (const affectedRow of nativeStore.events.filter(isAffected)) applyInput(affectedRow, input);
      Object.assign(sharedObject, row);
    },
    delete: async () => removeRows(isAffected),
    getOccurrenceSync: ({ instanceStartDate }: { instanceStartDate: string }) => ({
      async delete() {
        if (!nativeStore.canInsertException) throw new Error('Could not insert the exception');
        const startMillis = Number(BigInt(instanceStartDate));
        removeRows((other) => other.id === row.id && Date.parse(other.startDate) === startMillis);
      },
    }),
  };
  return sharedObject;
}

function removeRows(shouldRemove: (row: NativeEventRow) => boolean): void {
  nativeStore.events = nativeStore.events.filter((row) => !shouldRemove(row));
}

function applyInput(row: NativeEventRow, { startDate, endDate, ...fields }: EventInput): void {
  if (startDate) row.startDate = startDate.toISOString();
  if (endDate) row.endDate = endDate.toISOString();
  // `ExpoCalendarEvent.swift` assigns the dates before `isAllDay`.
  if (Platform.OS === 'ios') alignAllDayDates(row);
  Object.assign(row, fields);
  alignAllDayDates(row);
}

/** Android's provider drops the UTC time of day. EventKit extends the event to whole local days. */
function alignAllDayDates(row: NativeEventRow): void {
  if (!row.allDay) return;
  const zone = Platform.OS === 'android' ? 'UTC' : 'default';
  const lastDay = DateTime.fromISO(row.endDate, { zone }).startOf('day');
  const end = Platform.OS === 'android' ? lastDay : lastDay.endOf('day').startOf('second');
  row.startDate = DateTime.fromISO(row.startDate, { zone }).startOf('day').toJSDate().toISOString();
  row.endDate = end.toJSDate().toISOString();
}
