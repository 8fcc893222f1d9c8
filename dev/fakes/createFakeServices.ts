import { noop } from 'es-toolkit';

import { createFakeClipboard } from './clipboard';
import { createFakeClock } from './clock';
import { createFakeDeviceCalendar } from './deviceCalendar';
import { createFakeDialogs } from './dialogs';
import { createFakeDocumentServices } from './documents';
import { FakeChart } from './FakeChart';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeFileServices } from './files';
import { createFakeNotifications } from './notifications';
import { createFakeSqlite } from './sqlite';
import { createFakeSystem } from './system';
import { createFakeWidgets } from './widgets';
import type { Language } from '../../src/domain/language';
import type { ColorScheme } from '../../src/domain/settings';
import type { Services } from '../../src/services/services';

export interface FakeDeviceOptions {
  /** An ISO date and time. Without an offset it is read in `timeZone`. */
  now?: string;
  timeZone?: string;
  language?: Language;
  colorScheme?: ColorScheme;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Builds an in-memory device. Jest uses it as it is, and the browser replaces the parts that it can do for real. */
export function createFakeServices({
  now = '2027-02-17T09:41',
  timeZone = 'Asia/Seoul',
  language = 'en',
  colorScheme = 'light',
}: FakeDeviceOptions = {}) {
  const fileServices = createFakeFileServices();
  let idCount = 0;
  return {
    ...fileServices,
    ...createFakeDocumentServices(fileServices),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(now, timeZone),
    deviceCalendar: createFakeDeviceCalendar(),
    dialogs: createFakeDialogs(),
    generateId: () => `generated-${++idCount}`,
    haptics: { playSelection: noop, playSuccess: noop, playError: noop },
    notifications: createFakeNotifications(),
    sqlite: createFakeSqlite(),
    system: createFakeSystem(language, colorScheme),
    widgets: createFakeWidgets(),
    Chart: FakeChart,
    TimePicker: FakeTimePicker,
  } satisfies Services;
}
