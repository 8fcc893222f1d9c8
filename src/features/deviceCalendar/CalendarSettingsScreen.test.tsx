import { screen } from '@testing-library/react-native';

import { renderAppWithCalendar } from '../../../dev/testing/renderAppWithCalendar';
import { getSettings } from '../../database/queries/settings';

const url = '/settings/calendars';

test('stores the calendars that stay switched on', async () => {
  const { user, database } = await renderAppWithCalendar({}, { url });

  await user.press(screen.getByRole('switch', { name: 'Work' }));

  expect(getSettings(database).visibleCalendarIds).toEqual(['home', 'holidays']);
});

test('stores the calendar to write to', async () => {
  const { user, database } = await renderAppWithCalendar({}, { url });

  await user.press(screen.getByRole('radio', { name: 'Work' }));

  expect(getSettings(database).writeCalendarId).toBe('work');
});

test('offers a read-only calendar to show but not to write to', async () => {
  await renderAppWithCalendar({}, { url });

  expect(screen.getByRole('switch', { name: 'Holidays in South Korea' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Holidays in South Korea' })).toBeNull();
});

test('falls back to the default calendar when the chosen one was removed', async () => {
  await renderAppWithCalendar({}, { url, settings: { writeCalendarId: 'removed' } });

  expect(screen.getByText(/no longer available, so new events go to “Home”/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
});

test('says so when the device has no calendars', async () => {
  await renderAppWithCalendar({ calendars: [] }, { url });

  expect(screen.getByText('This phone has no calendars')).toBeOnTheScreen();
});
