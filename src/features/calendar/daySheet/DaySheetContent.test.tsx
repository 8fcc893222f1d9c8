import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { failCommits } from '../../../../dev/fakes/sqlite';
import { buildJob } from '../../../../dev/sampleData/buildJob';
import { getDay } from '../../../../dev/testing/calendarQueries';
import { findSheet, renderApp } from '../../../../dev/testing/renderApp';
import { findJob } from '../../../database/queries/jobs';

const PAYMENT = { enteredAmount: 500_000, payday: { kind: 'midMonth', yearMonth: '2027-02' } } as const;
const JOB = buildJob({
  clientName: 'Oreum Coffee',
  workItems: [{ typeId: 'meeting', startDate: '2027-02-17', startTime: '10:30', location: 'Seongsu' }],
  payments: [PAYMENT],
});

async function openDaySheet(jobs = [JOB]) {
  const app = await renderApp({ jobs });
  await app.user.press(getDay('February 17'));
  return { ...app, sheet: await findSheet() };
}

test('a link from another tab opens the day with every holiday in full', async () => {
  await renderApp({ url: '/jobs' });

  await act(() => router.navigate('/?date=2025-05-05'));

  expect((await findSheet()).getByText("Children's Day · Buddha's Birthday")).toBeOnTheScreen();
});

test('a work item opens its job', async () => {
  const { user, sheet, getUrl } = await openDaySheet();

  await user.press(
    sheet.getByRole('button', { name: 'Logo redesign, Meeting · Oreum Coffee · Seongsu, 10:30 AM' }),
  );

  expect(getUrl()).toBe('/job/job-1?date=2027-02-17');
});

test('a payment opens its panel, which offers Remind', async () => {
  const { user, sheet } = await openDaySheet();

  await user.press(sheet.getByRole('button', { name: /^Logo redesign.*₩500,000/ }));

  expect(sheet.getByRole('button', { name: 'Remind' })).toBeOnTheScreen();
});

test('checking an item stores it as done', async () => {
  const { user, sheet, database } = await openDaySheet();

  await user.press(sheet.getByRole('checkbox', { name: 'Done: Logo redesign' }));

  expect(findJob(database, 'job-1')?.workItems[0].doneAt).toBe(Date.parse('2027-02-17T09:41+09:00'));
});

test('checking an item plays a haptic', async () => {
  const { user, sheet, services } = await openDaySheet();
  const playSuccess = jest.spyOn(services.haptics, 'playSuccess');

  await user.press(sheet.getByRole('checkbox', { name: 'Done: Logo redesign' }));

  expect(playSuccess).toHaveBeenCalledTimes(1);
});

test('an item stays unchecked when the write fails', async () => {
  const { user, sheet, services } = await openDaySheet();
  failCommits(services.sqlite);

  await user.press(sheet.getByRole('checkbox', { name: 'Done: Logo redesign' }));

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(sheet.getByRole('checkbox', { name: 'Done: Logo redesign' })).not.toBeChecked();
});

test('a payment is marked received in two taps', async () => {
  const { user, sheet, database } = await openDaySheet();

  await user.press(sheet.getByRole('checkbox', { name: 'Received: Logo redesign' }));
  await user.press(sheet.getByRole('button', { name: 'Mark received' }));

  expect(findJob(database, 'job-1')?.payments[0].receipts).toMatchObject([
    { date: '2027-02-17', amount: 500_000 },
  ]);
});

test('unchecking a payment removes its receipt', async () => {
  const paidJob = buildJob({ payments: [{ ...PAYMENT, receipts: [{ date: '2027-02-15' }] }] });
  const { user, sheet, database } = await openDaySheet([paidJob]);

  await user.press(sheet.getByRole('checkbox', { name: 'Received: Logo redesign', checked: true }));

  expect(findJob(database, 'job-1')?.payments[0].receipts).toEqual([]);
});

describe('Add schedule item', () => {
  test('finds an existing job by its initial consonants', async () => {
    const { user, sheet, getUrl } = await openDaySheet([JOB, buildJob({ id: 'job-2', title: '본식 촬영' })]);

    await user.press(sheet.getByRole('button', { name: 'Add schedule item' }));
    await user.paste(sheet.getByLabelText('Search jobs'), 'ㅂㅅ');
    expect(sheet.queryByText('Logo redesign')).toBeNull();
    await user.press(sheet.getByRole('button', { name: '본식 촬영' }));

    expect(getUrl()).toBe('/job/job-2?addItemOn=2027-02-17');
  });

  test('offers a new job', async () => {
    const { user, sheet, getUrl } = await openDaySheet();

    await user.press(sheet.getByRole('button', { name: 'Add schedule item' }));
    await user.press(sheet.getByRole('button', { name: 'New job' }));

    expect(getUrl()).toBe('/job/new?addItemOn=2027-02-17');
  });

  test('skips the chooser when there are no jobs', async () => {
    const { user, sheet, getUrl } = await openDaySheet([]);

    await user.press(sheet.getByRole('button', { name: 'Add schedule item' }));

    expect(getUrl()).toBe('/job/new?addItemOn=2027-02-17');
  });
});
