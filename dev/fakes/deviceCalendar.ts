import type { DeviceCalendar } from '../../src/services/deviceCalendar';

export function createFakeDeviceCalendar(): DeviceCalendar {
  return {};
}
