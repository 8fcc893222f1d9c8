import type { IsoDate } from '../../src/domain/dates';
import type { DeviceEvent, EventCalendar } from '../../src/domain/deviceEvent';

export const HOME_CALENDAR: EventCalendar = {
  id: 'home',
  title: 'Home',
  accountName: 'iCloud',
  isWritable: true,
  isDefault: true,
};

export const WORK_CALENDAR: EventCalendar = {
  id: 'work',
  title: 'Work',
  accountName: 'Google',
  isWritable: true,
  isDefault: false,
};

export const HOLIDAY_CALENDAR: EventCalendar = {
  id: 'holidays',
  title: 'Holidays in South Korea',
  accountName: 'Google',
  isWritable: false,
  isDefault: false,
};

/** Builds an event for sample data and tests. By default it lasts all of `startDate`. */
export function buildDeviceEvent({
  title = 'Dentist',
  ...fields
}: Partial<DeviceEvent> & { startDate: IsoDate }): DeviceEvent {
  return {
    key: `${title}@${fields.startDate}`,
    title,
    endDate: fields.startDate,
    startTime: null,
    endTime: null,
    calendar: HOME_CALENDAR,
    location: '',
    isRecurring: false,
    ...fields,
  };
}
