import type { Clock } from '../../src/services/clock';
import type { DeviceCalendar } from '../../src/services/deviceCalendar';
import { createFakeDeviceCalendar } from '../fakes/deviceCalendar';
import type { PreviewOptions } from '../preview/previewOptions';

export async function createBrowserDeviceCalendar(
  _options: PreviewOptions,
  _clock: Clock,
): Promise<DeviceCalendar> {
  return createFakeDeviceCalendar();
}
