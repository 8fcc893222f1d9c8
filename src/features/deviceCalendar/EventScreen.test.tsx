import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDeviceEvent, HOLIDAY_CALENDAR } from '../../../dev/sampleData/buildDeviceEvent';
import { getDay, listDaysWith } from '../../../dev/testing/calendarQueries';
import { findDialog } from '../../../dev/testing/renderApp';
import { renderAppWithCalendar } from '../../../dev/testing/renderAppWithCalendar';

const NEW_EVENT_URL = '/event?date=2027-02-18';
const DENTIST = buildDeviceEvent({ key: 'dentist', startDate: '2027-02-18' });
const DENTIST_URL = `${NEW_EVENT_URL}&eventKey=dentist`;

test('acceptance check 9: a personal event is saved to the chosen device calendar', async () => {
  const { user, calendarState } = await renderAppWithCalendar({}, { settings: { writeCalendarId: 'work' } });

  await user.press(getDay('February 18'));
  await user.press(screen.getByLabelText('Add personal event'));
  await user.paste(await screen.findByLabelText('Title'), 'Dinner');
  await user.press(screen.getByLabelText('Start time, 10:00 AM'));
  await fireEvent.changeText(screen.getByLabelText('Start time'), '19:00');
  await user.press(screen.getByLabelText('Save'));

  expect(calendarState.events).toMatchObject([
    {
      title: 'Dinner',
      startDate: '2027-02-18',
      startTime: '19:00',
      endTime: '20:00',
      calendar: { id: 'work' },
    },
  ]);
  expect(listDaysWith('Dinner')).toEqual(['February 18']);
});

test.each([
  ['granted', 'New personal event'],
  ['denied', 'Calendar access is off'],
] as const)(
  'explains before asking, and after the answer %s shows "%s"',
  async (promptAnswer, expectedHeading) => {
    const { user } = await renderAppWithCalendar(
      { permission: 'undetermined', promptAnswer },
      { url: NEW_EVENT_URL },
    );
    expect(screen.getByText('See your own plans beside your work')).toBeOnTheScreen();

    await user.press(screen.getByLabelText('Continue'));

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  },
);

test('shows a hidden calendar again when an event is saved to it', async () => {
  const { user } = await renderAppWithCalendar(
    {},
    { url: NEW_EVENT_URL, settings: { visibleCalendarIds: [] } },
  );

  await user.paste(screen.getByLabelText('Title'), 'Dinner');
  await user.press(screen.getByLabelText('Save'));

  expect(listDaysWith('Dinner')).toEqual(['February 18']);
});

test('refuses an end before the start', async () => {
  const { user, calendarState } = await renderAppWithCalendar({}, { url: NEW_EVENT_URL });

  await user.paste(screen.getByLabelText('Title'), 'Dinner');
  await user.press(screen.getByLabelText('End time, 11:00 AM'));
  await fireEvent.changeText(screen.getByLabelText('End time'), '09:00');
  await user.press(screen.getByLabelText('Save'));

  expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  expect(calendarState.events).toEqual([]);
});

test('keeps the draft when access is withdrawn before the save', async () => {
  const { user, services, calendarState } = await renderAppWithCalendar({}, { url: NEW_EVENT_URL });
  await user.paste(screen.getByLabelText('Title'), 'Dinner');
  calendarState.permission = 'denied';
  await act(() => services.system.emitForeground());

  await user.press(screen.getByLabelText('Save'));

  expect(await screen.findByText(/^Couldn’t save to your calendar/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dinner');
});

test('asks before discarding a changed time', async () => {
  const { user } = await renderAppWithCalendar({}, { url: NEW_EVENT_URL });

  await user.press(screen.getByRole('switch', { name: 'All day' }));
  await user.press(screen.getByLabelText('Close'));

  expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps an event checked after an edit that changes its key', async () => {
  const { user } = await renderAppWithCalendar({ events: [DENTIST] }, { url: '/?date=2027-02-18' });
  await user.press(screen.getByRole('checkbox', { name: 'Done: Dentist' }));

  await user.press(screen.getByLabelText(/^Dentist, /));
  await user.press(await screen.findByRole('switch', { name: 'All day' }));
  await user.press(screen.getByLabelText('Save'));
  await user.press(getDay('February 18'));

  expect(screen.getByRole('checkbox', { name: 'Done: Dentist' })).toBeChecked();
});

test.each([
  ['Delete', []],
  ['Cancel', [DENTIST]],
])('applies the answer %s to a deletion', async (answer, expectedEvents) => {
  const { user, calendarState } = await renderAppWithCalendar({ events: [DENTIST] }, { url: DENTIST_URL });

  await user.press(screen.getByLabelText('Delete event'));
  await user.press((await findDialog()).getByRole('button', { name: answer }));

  expect(calendarState.events).toEqual(expectedEvents);
});

test('opens an event of a read-only calendar without Save or Delete', async () => {
  await renderAppWithCalendar({ events: [{ ...DENTIST, calendar: HOLIDAY_CALENDAR }] }, { url: DENTIST_URL });

  expect(screen.getByText('Thu, Feb 18 · All day')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Save|Delete event)$/)).toBeNull();
});

test('says so when the event no longer exists', async () => {
  await renderAppWithCalendar({}, { url: DENTIST_URL });

  expect(screen.getByText('This event was moved or deleted')).toBeOnTheScreen();
});

test('says so when no calendar is writable', async () => {
  await renderAppWithCalendar({ calendars: [HOLIDAY_CALENDAR] }, { url: NEW_EVENT_URL });

  expect(screen.getByText('No calendar accepts new events')).toBeOnTheScreen();
});
