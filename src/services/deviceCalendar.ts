import type { DateRange } from '../domain/dates';
import type { DeviceEvent, EventCalendar, EventDetails } from '../domain/deviceEvent';

export type CalendarPermission = 'undetermined' | 'granted' | 'denied';

/** The device's calendars. Without the permission, every method that reads or writes them rejects. */
export interface DeviceCalendar {
  getPermission(): Promise<CalendarPermission>;
  /** Shows the system's prompt when the permission is `undetermined`. */
  requestPermission(): Promise<CalendarPermission>;
  listCalendars(): Promise<EventCalendar[]>;
  /** Resolves to each instance in `calendars` that overlaps `range`. */
  listEvents(calendars: readonly EventCalendar[], range: DateRange): Promise<DeviceEvent[]>;
  createEvent(calendar: EventCalendar, details: EventDetails): Promise<DeviceEvent>;
  /** Changes this instance only. The result has a different `key` when its id or start has changed. */
  updateEvent(event: DeviceEvent, details: EventDetails): Promise<DeviceEvent>;
  /** Deletes this instance only. */
  deleteEvent(event: DeviceEvent): Promise<void>;
}
