import { act, screen } from '@testing-library/react-native';

import { failCommits } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { mockAnimatedRef } from '../../../dev/testing/mockAnimatedRef';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import { getSettings } from '../../database/queries/settings';

beforeAll(mockAnimatedRef);

test.each([
  ['Theme, System', 'Dark', { colorScheme: 'dark' }],
  ['Week starts on, Sunday', 'Monday', { firstWeekday: 'monday' }],
  ['Default withholding, 3.3%', '2.2%', { defaultWithholdingRate: 'business2Percent' }],
])('changes "%s" to %s', async (rowName, optionName, expectedSettings) => {
  const { user, database } = await renderApp({ url: '/settings' });

  await user.press(await screen.findByRole('button', { name: rowName }));
  await user.press((await findSheet()).getByRole('radio', { name: optionName }));

  expect(getSettings(database)).toMatchObject(expectedSettings);
});

test('applies a new language at once', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(await screen.findByRole('button', { name: 'Language, System' }));
  await user.press((await findSheet()).getByRole('radio', { name: '한국어' }));

  expect(screen.getByRole('button', { name: '언어, 한국어' })).toBeOnTheScreen();
});

test('hides amounts in widgets', async () => {
  const { user, database } = await renderApp({ url: '/settings' });

  await user.press(await screen.findByRole('switch', { name: 'Hide amounts in widgets' }));

  expect(getSettings(database).shouldHideWidgetAmounts).toBe(true);
});

test('leaves a switch unchanged when the write fails', async () => {
  const { user, services } = await renderApp({ url: '/settings' });
  failCommits(services.sqlite);

  await user.press(await screen.findByRole('switch', { name: 'Hide amounts in widgets' }));

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Hide amounts in widgets' })).not.toBeChecked();
});

test.each([
  ['Schedule types', '/settings/schedule-types'],
  ['Tags', '/settings/tags'],
  ['Your invoice details', '/settings/invoice-sender'],
  ['Phone calendars', '/settings/calendars'],
  ['Reminders', '/settings/reminders'],
  ['Backup and data', '/settings/backup'],
  ['Privacy', '/settings/privacy'],
])('opens %s', async (name, expectedUrl) => {
  const { user, getUrl } = await renderApp({ url: '/settings' });

  await user.press(await screen.findByRole('button', { name }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(getUrl()).toBe(expectedUrl);
});

test('suggests a backup once the first job is 30 days old', async () => {
  const { user, services, getUrl } = await renderApp({ url: '/settings', jobs: [buildJob()] });
  services.clock.setNow('2027-03-19T09:00');
  await act(() => services.system.emitForeground());

  await user.press(await screen.findByRole('button', { name: /^Your records are only on this phone/ }));

  expect(getUrl()).toBe('/settings/backup');
});
