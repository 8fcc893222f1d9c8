import { DateTime } from 'luxon';

import { BrowserChart } from './BrowserChart';
import { BrowserDocumentPreview } from './BrowserDocumentPreview';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserDeviceCalendar } from './deviceCalendar';
import { createBrowserFileServices } from './files';
import { createBrowserSqlite } from './sqlite';
import { createBrowserSystem } from './system';
import type { Clock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeDocumentServices } from '../fakes/documents';
import { createFakeNotifications } from '../fakes/notifications';
import type { PreviewOptions } from '../preview/previewOptions';

export async function createBrowserServices(options: PreviewOptions) {
  const clock = createRunningClock(options.now);
  const fileServices = await createBrowserFileServices();
  return {
    ...createFakeServices(),
    ...fileServices,
    ...createFakeDocumentServices(fileServices),
    clipboard: { readText: () => navigator.clipboard.readText().catch(() => '') },
    clock,
    deviceCalendar: await createBrowserDeviceCalendar(options, clock),
    generateId: () => crypto.randomUUID(),
    notifications: createFakeNotifications(options.notificationPermission),
    sqlite: await createBrowserSqlite(),
    system: createBrowserSystem(options),
    Chart: BrowserChart,
    DocumentPreview: BrowserDocumentPreview,
    TimePicker: BrowserTimePicker,
  } satisfies Services;
}

/** Starts at `isoDateTime`, or at the real time when it is empty, and then runs at normal speed. */
function createRunningClock(isoDateTime: string): Clock {
  const offsetMs = isoDateTime ? DateTime.fromISO(isoDateTime).toMillis() - Date.now() : 0;
  return { getNow: () => DateTime.now().plus(offsetMs) };
}
