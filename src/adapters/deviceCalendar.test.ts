import { Settings } from 'luxon';
import { Platform } from 'react-native';

import { createDeviceCalendar } from './deviceCalendar';
import { HOME_CALENDAR } from '../../dev/sampleData/buildDeviceEvent';
import { nativeStore, resetNativeStore, type NativeEventRow } from '../../dev/testing/expoCalendarMock';

jest.mock('expo-calendar', () => jest.requireActual('../../dev/testing/expoCalendarMock'));

const adapter = createDeviceCalendar();
const calendar = { ...HOME_CALENDAR, id: '2' };
const ALL_DAY = { title: 'Trip', startTime: null, endTime: null };
const MARCH_FIRST = { ...ALL_DAY, startDate: '2027-03-01', endDate: '2027-03-01' };

const listEvents = (startDate = '2027-01-01', endDate = '2027-12-31') =>
  adapter.listEvents([calendar], { startDate, endDate });

/** Inserts an event from 08:00 to 09:00 on February 4 in Seoul. */
function insertRow(fields: Partial<NativeEventRow> = {}) {
  nativeStore.events.push({
    id: '7',
    calendarId: '2',
    title: 'Pilates',
    startDate: '2027-02-03T23:00:00.000Z',
    endDate: '2027-02-04T00:00:00.000Z',
    allDay: false,
    ...fields,
  });
}

/** Inserts instances on February 4, 11 and 18, and returns the second. */
async function insertWeeklySeries() {
  for (const date of ['2027-02-04', '2027-02-11', '2027-02-18']) {
    const dates = { startDate: `${date}T01:00:00.000Z`, endDate: `${date}T02:00:00.000Z` };
    insertRow({ ...dates, notes: 'Bring socks', recurrenceRule: { frequency: 'weekly' } });
  }
  return (await listEvents())[1];
}

async function listTitlesByDate() {
  return (await listEvents()).map((event) => `${event.startDate} ${event.title}`).sort();
}

beforeEach(() => {
  resetNativeStore();
  Settings.defaultZone = 'Asia/Seoul';
});

test.each(['undetermined', 'granted', 'denied'])('reports the permission %s', async (permission) => {
  nativeStore.permission = permission;

  expect(await adapter.getPermission()).toBe(permission);
});

describe('listCalendars', () => {
  test('marks the writable and default calendars', async () => {
    expect(await adapter.listCalendars()).toEqual([
      { id: '1', title: 'Holidays', accountName: 'Subscribed', isWritable: false, isDefault: false },
      { id: '2', title: 'Home', accountName: 'iCloud', isWritable: true, isDefault: true },
    ]);
  });

  test('resolves when no calendar is writable', async () => {
    nativeStore.calendars.pop();

    expect(await adapter.listCalendars()).toMatchObject([{ id: '1', isDefault: false }]);
  });
});

describe('listEvents', () => {
  test('converts times to the time zone of the device', async () => {
    insertRow();

    expect(await listEvents()).toMatchObject([
      { startDate: '2027-02-04', startTime: '08:00', endTime: '09:00' },
    ]);
  });

  test('returns no events for no calendars', async () => {
    insertRow();

    expect(await adapter.listEvents([], { startDate: '2027-02-01', endDate: '2027-02-28' })).toEqual([]);
  });

  test('converts a null title to an empty one', async () => {
    insertRow({ title: null });

    expect(await listEvents()).toMatchObject([{ title: '' }]);
  });

  test('leaves out a cancelled event', async () => {
    insertRow({ status: 'canceled' });

    expect(await listEvents()).toEqual([]);
  });

  test('keeps the key of an event when the time zone changes', async () => {
    insertRow();
    Settings.defaultZone = 'America/Los_Angeles';

    expect(await listEvents()).toMatchObject([{ key: '7@1801695600000', startDate: '2027-02-03' }]);
  });
});

test('writes an all-day event in the form of the platform', async () => {
  await adapter.createEvent(calendar, MARCH_FIRST);

  expect(nativeStore.events).toMatchObject([
    Platform.select({
      android: {
        startDate: '2027-03-01T00:00:00.000Z',
        endDate: '2027-03-02T00:00:00.000Z',
        timeZone: 'UTC',
      },
      ios: { startDate: '2027-02-28T15:00:00.000Z', endDate: '2027-03-01T14:59:59.000Z' },
    }),
  ]);
});

describe.each(['Asia/Seoul', 'America/Los_Angeles'])('in %s', (timeZone) => {
  beforeEach(() => {
    Settings.defaultZone = timeZone;
  });

  test.each([
    ['2027-03-01', '2027-03-01'],
    ['2027-02-06', '2027-02-09'],
    ['2027-03-13', '2027-03-14'],
    ['2027-11-07', '2027-11-07'],
  ])('round-trips an all-day event from %s to %s', async (startDate, endDate) => {
    await adapter.createEvent(calendar, { ...ALL_DAY, startDate, endDate });

    expect(await listEvents()).toMatchObject([{ ...ALL_DAY, startDate, endDate }]);
  });

  test.each(['2027-02-28', '2027-03-02'])('does not list an all-day March 1 on %s', async (date) => {
    await adapter.createEvent(calendar, MARCH_FIRST);

    expect(await listEvents(date, date)).toEqual([]);
  });

  test('converts an all-day event to a timed one', async () => {
    const event = await adapter.createEvent(calendar, MARCH_FIRST);
    const details = { ...MARCH_FIRST, startTime: '07:30', endTime: '18:00' };

    await adapter.updateEvent(event, details);

    expect(await listEvents()).toMatchObject([details]);
  });

  test('converts a timed event to an all-day one', async () => {
    const event = await adapter.createEvent(calendar, {
      ...MARCH_FIRST,
      startTime: '07:30',
      endTime: '18:00',
    });

    await adapter.updateEvent(event, MARCH_FIRST);

    expect(await listEvents()).toMatchObject([MARCH_FIRST]);
  });
});

test('keeps the time zone of an event whose title alone changes', async () => {
  insertRow({ timeZone: 'Europe/London' });
  const [event] = await listEvents();

  await adapter.updateEvent(event, { ...event, title: 'Yoga' });

  expect(nativeStore.events).toMatchObject([{ title: 'Yoga', timeZone: 'Europe/London' }]);
});

test('rejects a change to an event that another app has deleted', async () => {
  const event = await adapter.createEvent(calendar, MARCH_FIRST);
  nativeStore.events = [];

  await expect(adapter.updateEvent(event, MARCH_FIRST)).rejects.toThrow('No event has key 101@2027-03-01');
});

describe('an instance of a series', () => {
  test('is changed without the other instances', async () => {
    const instance = await insertWeeklySeries();

    await adapter.updateEvent(instance, { ...instance, title: 'Yoga' });

    expect(await listTitlesByDate()).toEqual(['2027-02-04 Pilates', '2027-02-11 Yoga', '2027-02-18 Pilates']);
  });

  test('keeps its notes when it is changed', async () => {
    const instance = await insertWeeklySeries();

    await adapter.updateEvent(instance, { ...instance, title: 'Yoga' });

    expect(nativeStore.events.find((row) => row.title === 'Yoga')?.notes).toBe('Bring socks');
  });

  test('is not duplicated when its series refuses an exception', async () => {
    const instance = await insertWeeklySeries();
    nativeStore.canInsertException = false;

    await Promise.allSettled([adapter.updateEvent(instance, { ...instance, title: 'Yoga' })]);

    expect(await listEvents('2027-02-11', '2027-02-11')).toHaveLength(1);
  });

  test('is deleted without the other instances', async () => {
    await adapter.deleteEvent(await insertWeeklySeries());

    expect(await listTitlesByDate()).toEqual(['2027-02-04 Pilates', '2027-02-18 Pilates']);
  });
});
