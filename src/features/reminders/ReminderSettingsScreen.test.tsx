import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../../dev/fakes/system';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { renderApp } from '../../../dev/testing/renderApp';
import { saveScheduleType } from '../../database/commands/scheduleTypes';

const BANNER = { name: /Notifications are off/ };

async function enableDeadlineReminder({ willGrant = true } = {}) {
  const app = await renderApp({
    url: '/settings/reminders',
    jobs: [buildJob({ workItems: [{ startDate: '2027-02-22' }] })],
  });
  const { state } = app.services.notifications;
  state.willGrant = willGrant;
  await app.user.press(await screen.findByRole('switch', { name: 'Deadline' }));
  return { ...app, state };
}

test('does not ask for permission before the user enables a reminder', async () => {
  const { services } = await renderApp({ url: '/settings/reminders' });
  await screen.findByRole('switch', { name: 'Deadline' });

  expect(services.notifications.state.promptCount).toBe(0);
});

test('asks for permission when the user enables a reminder', async () => {
  const { state } = await enableDeadlineReminder();

  expect(state.promptCount).toBe(1);
});

test('schedules the reminder at the chosen time', async () => {
  const { user, state } = await enableDeadlineReminder();

  await user.press(screen.getByRole('button', { name: 'Deadline reminder time, 9:00 AM' }));
  await fireEvent.changeText(screen.getByLabelText('Deadline reminder time'), '07:30');

  await waitFor(() =>
    expect(state.pending).toMatchObject([{ timestamp: Date.parse('2027-02-21T07:30+09:00') }]),
  );
});

test('offers the system settings when permission is denied', async () => {
  const { user, services } = await enableDeadlineReminder({ willGrant: false });

  await user.press(screen.getByRole('button', BANNER));

  expect(services.system.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test('schedules the reminder on return from granting permission in the system settings', async () => {
  const { services, state } = await enableDeadlineReminder({ willGrant: false });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  state.isGranted = true;
  await act(() => services.system.emitForeground());

  await waitFor(() => expect(state.pending).toHaveLength(1));
});

test('names a reminder after its renamed schedule type', async () => {
  const { store, services } = await createTestStore();
  store.runCommand(saveScheduleType, { id: 'visit', name: 'Shoot', color: 'rose', isPayment: false });

  await renderApp({ url: '/settings/reminders', services });

  expect(await screen.findByRole('switch', { name: 'Shoot' })).toBeOnTheScreen();
});

test('schedules a reminder without a timer when the app leaves the foreground', async () => {
  const { services, state } = await enableDeadlineReminder();
  jest.clearAllTimers();

  await act(async () => services.system.emitBackground());

  expect(state.pending).toHaveLength(1);
});
