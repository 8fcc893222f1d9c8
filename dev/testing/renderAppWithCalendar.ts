import { renderApp } from './renderApp';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeDeviceCalendar, type FakeCalendarState } from '../fakes/deviceCalendar';

/** `renderApp` on a device whose calendar has `calendarState`. The permission defaults to `granted`. */
export async function renderAppWithCalendar(
  calendarState: Partial<FakeCalendarState>,
  options: Parameters<typeof renderApp>[0] = {},
) {
  const deviceCalendar = createFakeDeviceCalendar({ permission: 'granted', ...calendarState });
  const app = await renderApp({ ...options, services: { ...createFakeServices(options), deviceCalendar } });
  return { ...app, calendarState: deviceCalendar.state };
}
