import { pick } from 'es-toolkit';
import { get, set } from 'idb-keyval';

import { getLocalDate } from '../../src/domain/dates';
import type { Clock } from '../../src/services/clock';
import type { DeviceCalendar } from '../../src/services/deviceCalendar';
import { createFakeDeviceCalendar, type FakeCalendarState } from '../fakes/deviceCalendar';
import { storePreviewOptions, type PreviewOptions } from '../preview/previewOptions';
import { WORK_CALENDAR } from '../sampleData/buildDeviceEvent';
import { createSampleContext } from '../sampleData/sampleContext';
import { getSampleCalendars, listSampleDeviceEvents } from '../sampleData/sampleDeviceEvents';

const STORAGE_KEY = 'deviceCalendar';

/** The fake calendar, with its events in IndexedDB and its permission in the preview options. */
export async function createBrowserDeviceCalendar(
  options: PreviewOptions,
  clock: Clock,
): Promise<DeviceCalendar> {
  const sampleContext = createSampleContext(options.language, getLocalDate(clock.getNow()));
  const isLoadingSampleData = options.data === 'sample' || options.data === 'crowded';
  const fakeCalendar = createFakeDeviceCalendar({
    permission: options.calendarPermission,
    calendars: Object.values(getSampleCalendars(sampleContext)).filter(
      ({ id }) => options.calendars !== 'workRemoved' || id !== WORK_CALENDAR.id,
    ),
    events: isLoadingSampleData ? listSampleDeviceEvents(sampleContext) : [],
    ...(await get<Partial<FakeCalendarState>>(STORAGE_KEY)),
  });

  const storeEvents = () => set(STORAGE_KEY, pick(fakeCalendar.state, ['events', 'createdEventCount']));
  await storeEvents();

  return {
    ...fakeCalendar,
    async requestPermission() {
      const calendarPermission = await fakeCalendar.requestPermission();
      storePreviewOptions({ calendarPermission });
      return calendarPermission;
    },
    async listCalendars() {
      if (options.calendars === 'unreadable') throw new Error('The preview option calendars is unreadable');
      return fakeCalendar.listCalendars();
    },
    createEvent: (calendar, details) => fakeCalendar.createEvent(calendar, details).finally(storeEvents),
    updateEvent: (event, details) => fakeCalendar.updateEvent(event, details).finally(storeEvents),
    deleteEvent: (event) => fakeCalendar.deleteEvent(event).finally(storeEvents),
  };
}
