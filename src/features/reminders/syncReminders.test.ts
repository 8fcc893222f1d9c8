import { mapValues, range } from 'es-toolkit';

import { syncReminders } from './syncReminders';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { deleteJob, saveJob, setWorkItemDone } from '../../database/commands/jobs';
import { addDays } from '../../domain/dates';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { getLocalization } from '../../i18n/localization';

const ALL_REMINDERS = mapValues(DEFAULT_SETTINGS.reminders, (setting) => ({ ...setting, isEnabled: true }));
const deadlineJob = buildJob({ workItems: [{ startDate: '2027-02-22' }] });
const unpaidJob = buildJob({
  clientName: 'Oreum Coffee',
  payments: [{ enteredAmount: 777_000, payday: { kind: 'monthEnd', yearMonth: '2027-03' } }],
});

async function setUpReminders(jobs, options = {}) {
  const { store, services } = await createTestStore({
    jobs,
    settings: { reminders: ALL_REMINDERS },
    ...options,
  });
  services.notifications.state.isGranted = true;
  const runSync = () => syncReminders(store, services, getLocalization('en'));
  await runSync();
  return { store, services, runSync, state: services.notifications.state };
}

test('schedules a visit reminder for the evening before', async () => {
  const { state } = await setUpReminders([
    buildJob({
      workItems: [{ typeId: 'visit', startDate: '2027-02-22', startTime: '14:00', location: 'Seongsu' }],
    }),
  ]);

  expect(state.pending).toMatchObject([
    {
      title: 'Logo redesign',
      body: 'Visit tomorrow · 2:00 PM · Seongsu',
      timestamp: Date.parse('2027-02-21T20:00+09:00'),
      path: '/job/job-1',
    },
  ]);
});

test('schedules a payday and an overdue reminder whose text has no amount', async () => {
  const { state } = await setUpReminders([unpaidJob]);

  expect(state.pending).toMatchObject([
    {
      title: 'Logo redesign · Oreum Coffee',
      body: 'Payment is due today. Has it arrived?',
      timestamp: Date.parse('2027-03-31T18:00+09:00'),
    },
    {
      title: 'Logo redesign · Oreum Coffee',
      body: 'This payment is now overdue (End of Mar).',
      timestamp: Date.parse('2027-04-01T10:00+09:00'),
    },
  ]);
});

test('uses the offset that the time zone has on the date of the reminder', async () => {
  const { state } = await setUpReminders([unpaidJob], { timeZone: 'America/Los_Angeles' });

  expect(state.pending[0].timestamp).toBe(Date.parse('2027-03-31T18:00-07:00'));
});

test.each([
  ['the reminder is off', deadlineJob, { settings: {} }],
  ['its time has passed', deadlineJob, { now: '2027-02-21T09:00' }],
  ['the job is cancelled', { ...deadlineJob, payments: unpaidJob.payments, status: 'cancelled' }, {}],
  ['the payment has no payday', buildJob({ payments: [{ enteredAmount: 1000 }] }), {}],
])('schedules nothing when %s', async (_description, job, options) => {
  const { state } = await setUpReminders([job], options);

  expect(state.pending).toEqual([]);
});

test('schedules only the soonest 60 reminders', async () => {
  const workItems = range(70).map((dayCount) => ({ startDate: addDays('2027-03-01', dayCount) }));

  const { state } = await setUpReminders([buildJob({ workItems })]);

  expect(state.pending).toHaveLength(60);
  expect(state.pending.at(-1).timestamp).toBe(Date.parse('2027-04-28T09:00+09:00'));
});

describe.each([
  ['completed', setWorkItemDone, { jobId: 'job-1', itemId: 'job-1-item-1', isDone: true }],
  ['moved', saveJob, buildJob({ workItems: [{ startDate: '2027-02-26' }] })],
  ['deleted', deleteJob, 'job-1'],
])('when the item is %s', (_description, command, input) => {
  test('withdraws its pending notification', async () => {
    const { store, state, runSync } = await setUpReminders([deadlineJob]);
    const [notification] = state.pending;

    store.runCommand(command, input);
    await runSync();

    expect(state.pending.map(({ id }) => id)).not.toContain(notification.id);
  });

  test('withdraws its delivered notification', async () => {
    const { store, services, state, runSync } = await setUpReminders([deadlineJob]);
    services.notifications.deliverUntil(Infinity);

    store.runCommand(command, input);
    await runSync();

    expect(state.delivered).toEqual([]);
  });
});

test('keeps a delivered notification while its item is unfinished', async () => {
  const { services, state, runSync } = await setUpReminders([deadlineJob]);
  services.clock.setNow('2027-02-21T12:00');
  services.notifications.deliverUntil(Infinity);

  await runSync();

  expect(state.delivered).toHaveLength(1);
});
