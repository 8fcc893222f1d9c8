import type { DateRange } from '../../domain/dates';
import { listVisibleCalendars, type DeviceEvent, type EventCalendar } from '../../domain/deviceEvent';
import type { Settings } from '../../domain/settings';
import type { CalendarPermission, DeviceCalendar } from '../../services/deviceCalendar';

/** `calendars` and `events` are empty unless `status` is `granted`. */
export interface CalendarContents {
  status: CalendarPermission;
  calendars: EventCalendar[];
  events: DeviceEvent[];
}

/** Reads every calendar and, unless `range` is `null`, the events of the visible ones. It never prompts. */
export async function readDeviceCalendar(
  deviceCalendar: DeviceCalendar,
  visibleCalendarIds: Settings['visibleCalendarIds'],
  range: DateRange | null,
): Promise<CalendarContents> {
  const status = await deviceCalendar.getPermission();
  if (status !== 'granted') return { status, calendars: [], events: [] };

  const calendars = await deviceCalendar.listCalendars();
  const visibleCalendars = listVisibleCalendars(calendars, visibleCalendarIds);
  return { status, calendars, events: range ? await deviceCalendar.listEvents(visibleCalendars, range) : [] };
}
