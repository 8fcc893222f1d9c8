import { act, screen } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../../dev/fakes/system';
import { buildDeviceEvent, HOLIDAY_CALENDAR, WORK_CALENDAR } from '../../../dev/sampleData/buildDeviceEvent';
import { getDay, listDaysWith, queryChips } from '../../../dev/testing/calendarQueries';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderAppWithCalendar } from '../../../dev/testing/renderAppWithCalendar';

const DENTIST = buildDeviceEvent({ startDate: '2027-02-17' });
const DENIED_BANNER_LABEL = 'Calendar access is off, Open settings';

test('acceptance check 8: denied access shows the banner, hides events and disables "Add personal event"', async () => {
  const { user } = await renderAppWithCalendar({ permission: 'denied', events: [DENTIST] });
  expect(screen.getByLabelText(DENIED_BANNER_LABEL)).toBeOnTheScreen();

  await user.press(getDay('February 17'));

  expect(queryChips('Dentist')).toEqual([]);
  expect(screen.getByLabelText('Add personal event')).toBeDisabled();
});

test('the banner opens the system settings', async () => {
  const { user, services } = await renderAppWithCalendar({ permission: 'denied' });

  await user.press(screen.getByLabelText(DENIED_BANNER_LABEL));

  expect(services.system.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test.each([
  ['denied', 'granted', ['February 17']],
  ['granted', 'denied', []],
] as const)(
  'follows a change from %s to %s on returning to the app',
  async (permission, nextPermission, expectedDays) => {
    const { services, calendarState } = await renderAppWithCalendar({ permission, events: [DENTIST] });

    calendarState.permission = nextPermission;
    await act(() => services.system.emitForeground());

    expect(listDaysWith('Dentist')).toEqual(expectedDays);
  },
);

test('does not ask for the permission at launch', async () => {
  const { calendarState } = await renderAppWithCalendar({ permission: 'undetermined' });

  expect(calendarState.permission).toBe('undetermined');
});

test('offers to read the calendars again after a failure', async () => {
  const { user, services } = await renderAppWithCalendar({ events: [DENTIST] });
  const listEvents = jest
    .spyOn(services.deviceCalendar, 'listEvents')
    .mockRejectedValue(new Error('Query failed'));
  await act(() => services.system.emitForeground());
  listEvents.mockRestore();

  await user.press(screen.getByLabelText('Couldn’t read your calendars, Try again'));

  expect(listDaysWith('Dentist')).toEqual(['February 17']);
});

test('draws a multi-day event as one grey bar', async () => {
  await renderAppWithCalendar({ events: [{ ...DENTIST, title: 'Trip', endDate: '2027-02-19' }] });

  expect(queryChips('Trip')).toHaveLength(1);
  expect(queryChips('Trip')[0]).toHaveStyle({ backgroundColor: '#eeebe6' });
});

test('leaves out the events of a calendar that is not chosen', async () => {
  const events = [DENTIST, buildDeviceEvent({ startDate: '2027-02-18', calendar: WORK_CALENDAR })];
  await renderAppWithCalendar({ events }, { settings: { visibleCalendarIds: ['work'] } });

  expect(listDaysWith('Dentist')).toEqual(['February 18']);
});

test('shows a holiday once when a device calendar also lists it', async () => {
  const events = [
    buildDeviceEvent({ title: 'Seollal', startDate: '2027-02-07', calendar: HOLIDAY_CALENDAR }),
  ];
  await renderAppWithCalendar({ events });

  expect(getDay('February 7')).toHaveAccessibleName('Sunday, February 7, Seollal');
});

test('keeps an event checked after a restart', async () => {
  const url = '/?date=2027-02-17';
  const { user, services } = await renderAppWithCalendar({ events: [DENTIST] }, { url });
  await user.press(screen.getByRole('checkbox', { name: 'Done: Dentist' }));

  await screen.unmount();
  await renderApp({ services, url });

  expect(screen.getByRole('checkbox', { name: 'Done: Dentist' })).toBeChecked();
});
