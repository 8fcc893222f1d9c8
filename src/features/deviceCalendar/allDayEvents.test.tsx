// These tests run the screens on the real adapter, because the faults lie in its conversion of all-day events.
import { screen } from '@testing-library/react-native';
import { Settings } from 'luxon';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { getDay, listDaysWith } from '../../../dev/testing/calendarQueries';
import { resetNativeStore } from '../../../dev/testing/expoCalendarMock';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import { createDeviceCalendar } from '../../adapters/deviceCalendar';

jest.mock('expo-calendar', () => jest.requireActual('../../../dev/testing/expoCalendarMock'));

async function startAllDayEvent(date: string) {
  const services = createFakeServices({ now: `${date}T09:00` });
  Object.assign(services.deviceCalendar, createDeviceCalendar());
  const { user } = await renderApp({ services, url: `/event?date=${date}` });
  await user.paste(await screen.findByLabelText('Title'), 'Trip');
  await user.press(screen.getByRole('switch', { name: 'All day' }));
  return user;
}

beforeEach(() => {
  resetNativeStore();
  Settings.defaultZone = 'Asia/Seoul';
});

test('known fault: an all-day event on March 1 created in Seoul shows on March 1 only', async () => {
  const user = await startAllDayEvent('2027-03-01');

  await user.press(screen.getByLabelText('Save'));

  expect(listDaysWith('Trip')).toEqual(['March 1']);
});

test('known fault: an all-day event from February 6 to 9 keeps its days after three title edits', async () => {
  const user = await startAllDayEvent('2027-02-06');
  await user.press(screen.getByLabelText(/^End date/));
  await user.press((await findSheet()).getByRole('radio', { name: /February 9/ }));
  await user.press(screen.getByLabelText('Save'));

  for (const title of ['Trip 1', 'Trip 2', 'Trip 3']) {
    await user.press(getDay('February 8'));
    await user.press((await findSheet()).getByLabelText(/^Trip/));
    await user.paste(await screen.findByLabelText('Title'), title);
    await user.press(screen.getByLabelText('Save'));
  }

  expect(listDaysWith('Trip 3')).toEqual(['February 6', 'February 7', 'February 8', 'February 9']);
});
