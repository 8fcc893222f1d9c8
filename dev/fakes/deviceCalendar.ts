import type { DeviceEvent, EventCalendar } from '../../src/domain/deviceEvent';
import type { CalendarPermission, DeviceCalendar } from '../../src/services/deviceCalendar';
import { HOLIDAY_CALENDAR, HOME_CALENDAR, WORK_CALENDAR } from '../sampleData/buildDeviceEvent';

export interface FakeCalendarState {
  permission: CalendarPermission;
  /** The user's answer to the system's permission prompt. */
  promptAnswer: 'granted' | 'denied';
  calendars: EventCalendar[];
  events: DeviceEvent[];
  createdEventCount: number;
}

export interface FakeDeviceCalendar extends DeviceCalendar {
  /** What the device's own calendar and settings apps would show. A test can change it at any time. */
  state: FakeCalendarState;
}

export function createFakeDeviceCalendar(initialState: Partial<FakeCalendarState> = {}): FakeDeviceCalendar {
  const state: FakeCalendarState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    calendars: [HOME_CALENDAR, WORK_CALENDAR, HOLIDAY_CALENDAR],
    events: [],
    createdEventCount: 0,
    ...initialState,
  };

  function assertGranted(): void {
    if (state.permission !== 'granted') throw new Error(`Calendar permission is ${state.permission}`);
  }

  function assertWritable({ id }: EventCalendar): void {
    assertGranted();
    if (!state.calendars.some((calendar) => calendar.id === id && calendar.isWritable)) {
      throw new Error(`No writable calendar has id ${id}`);
    }
  }

  function removeEvent({ key, calendar }: DeviceEvent): void {
    assertWritable(calendar);
    if (!state.events.some((event) => event.key === key)) throw new Error(`No event has key ${key}`);
    state.events = state.events.filter((event) => event.key !== key);
  }

  /** Assigns a new `key` on every write, as Android does when an instance of a series changes. */
  function insertEvent(fields: Omit<DeviceEvent, 'key'>): DeviceEvent {
    assertWritable(fields.calendar);
    const event = { ...fields, key: `created-event-${++state.createdEventCount}` };
    state.events = [...state.events, event];
    return event;
  }

  return {
    state,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return state.permission;
    },
    async listCalendars() {
      assertGranted();
      return state.calendars;
    },
    async listEvents(calendars, { startDate, endDate }) {
      assertGranted();
      return state.events
        .filter((event) => calendars.some(({ id }) => id === event.calendar.id))
        .filter((event) => event.startDate <= endDate && event.endDate >= startDate);
    },
    createEvent: async (calendar, details) =>
      insertEvent({ ...details, calendar, location: '', isRecurring: false }),
    async updateEvent(event, details) {
      removeEvent(event);
      return insertEvent({ ...event, ...details });
    },
    deleteEvent: async (event) => removeEvent(event),
  };
}
