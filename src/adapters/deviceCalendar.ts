import type { DeviceCalendar } from '../services/deviceCalendar';

export function createDeviceCalendar(): DeviceCalendar {
  return {};
}
