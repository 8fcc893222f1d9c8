import { screen } from '@testing-library/react-native';

import { failCommits } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import { getReceivedAmount } from '../../database/queries/monthTotals';

const JOBS = [
  buildJob({
    id: 'reels',
    title: 'Launch reels',
    status: 'done',
    payments: [{ enteredAmount: 800_000, payday: { kind: 'midMonth', yearMonth: '2027-01' } }],
  }),
  buildJob({
    id: 'wedding',
    title: '본식 촬영',
    tagId: 'studio',
    withholdingRate: 'business3Percent',
    payments: [
      { enteredAmount: 500_000, receipts: [{ date: '2027-01-05' }] },
      { enteredAmount: 1_500_000, payday: { kind: 'monthEnd', yearMonth: '2027-02' } },
    ],
  }),
  buildJob({
    id: 'trip',
    title: 'Jeju trip',
    status: 'done',
    payments: [
      { enteredAmount: 100_000 },
      { enteredAmount: 200_000, payday: { kind: 'exact', date: '2027-03-05' } },
    ],
  }),
  buildJob({
    id: 'menu',
    title: 'Menu board',
    status: 'done',
    payments: [
      { enteredAmount: 500_000, receipts: [{ date: '2027-01-25' }] },
      { enteredAmount: 100_000, isWrittenOff: true },
    ],
  }),
];

function renderJobList(url = '/jobs') {
  return renderApp({ url, jobs: JOBS, tags: [{ id: 'studio', name: 'Mauve Studio', color: 'rose' }] });
}

function listVisibleJobIds(): string[] {
  return JOBS.filter((job) => screen.queryAllByText(job.title).length > 0).map((job) => job.id);
}

async function openBatchPanel() {
  const app = await renderJobList('/jobs?filter=unpaid');
  await app.user.press(await screen.findByRole('button', { name: 'Select' }));
  await app.user.press(screen.getByRole('checkbox', { name: /Launch reels/ }));
  await app.user.press(screen.getByRole('checkbox', { name: /본식 촬영/ }));
  await app.user.press(screen.getByRole('button', { name: 'Mark 2 received' }));
  return { ...app, confirmButton: (await findSheet()).getByRole('button', { name: 'Mark 2 received' }) };
}

test('acceptance check 4: an unreceived payment for the middle of the previous month is listed as overdue', async () => {
  const { user } = await renderJobList();

  await user.press(await screen.findByRole('radio', { name: 'Unpaid 4' }));

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Launch reels, Mid Jan, ₩800,000, 28 days late' }),
  ).toBeOnTheScreen();
});

test('shows each job with its net, its most urgent state and the amount left', async () => {
  await renderJobList();

  const rows = await screen.findAllByRole('button', { name: /₩[\d,]+, / });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Menu board, ₩600,000, Received Jan 25',
    'Jeju trip, ₩300,000, Mar 5',
    '본식 촬영, Mauve Studio · End of Feb, ₩1,934,000, ₩1,450,500 left',
    'Launch reels, Mid Jan, ₩800,000, 28 days late',
  ]);
});

test('groups Unpaid with overdue first and undated last', async () => {
  await renderJobList('/jobs?filter=unpaid');

  const headings = await screen.findAllByRole('heading');

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Jobs',
    'Overdue',
    'Later in February',
    'March',
    'No payday set',
  ]);
});

test('counts undated payments in the total owed', async () => {
  await renderJobList('/jobs?filter=unpaid');

  expect(await screen.findByLabelText('Total owed, ₩2,550,500')).toBeOnTheScreen();
});

test.each([
  ['open', ['wedding']],
  ['paid', ['menu']],
  ['unknown', ['reels', 'wedding', 'trip', 'menu']],
])('the filter %s lists %j', async (filter, expectedIds) => {
  await renderJobList(`/jobs?filter=${filter}`);

  expect(listVisibleJobIds()).toEqual(expectedIds);
});

test('finds a job by its initial consonants', async () => {
  const { user } = await renderJobList();

  await user.type(await screen.findByLabelText('Search jobs, clients and notes'), 'ㅂㅅ');

  expect(listVisibleJobIds()).toEqual(['wedding']);
});

test('filters by tag', async () => {
  const { user } = await renderJobList();

  await user.press(await screen.findByRole('button', { name: 'Tag' }));
  await user.press((await findSheet()).getByRole('radio', { name: 'Mauve Studio' }));

  expect(listVisibleJobIds()).toEqual(['wedding']);
});

test('clears an earlier search when a link opens Unpaid again', async () => {
  const { user } = await renderJobList('/jobs?filter=unpaid');
  await user.paste(await screen.findByLabelText('Search jobs, clients and notes'), 'Jeju');
  await user.press(screen.getByLabelText('Calendar'));

  await user.press(await screen.findByRole('button', { name: /Overdue from earlier/ }));

  expect(await screen.findByLabelText('Total owed, ₩2,550,500')).toBeOnTheScreen();
});

test('leads from a search with no results to all jobs', async () => {
  const { user } = await renderJobList('/jobs?filter=unpaid');
  await user.paste(await screen.findByLabelText('Search jobs, clients and notes'), '%');
  await screen.findByRole('heading', { name: 'No jobs match' });

  await user.press(screen.getByRole('button', { name: 'Show all jobs' }));

  expect(listVisibleJobIds()).toEqual(['reels', 'wedding', 'trip', 'menu']);
});

test('leads from the empty state to a new job', async () => {
  const { user, getUrl } = await renderApp({ url: '/jobs' });
  await screen.findByRole('heading', { name: 'No jobs yet – add your first job' });

  await user.press(screen.getByRole('button', { name: 'Add job' }));

  expect(getUrl()).toBe('/job/new');
});

test.each([
  [/^Menu board/, '/job/menu'],
  ['Remind: Launch reels', '/remind?paymentId=reels-payment-1'],
])('the button %s opens %s', async (name, expectedUrl) => {
  const { user, getUrl } = await renderJobList();

  await user.press(await screen.findByRole('button', { name }));

  expect(getUrl()).toBe(expectedUrl);
});

test('selects Unpaid from the overdue notice', async () => {
  const { user } = await renderJobList();

  await user.press(await screen.findByRole('button', { name: 'Overdue, ₩800,000' }));

  expect(screen.getByRole('radio', { name: 'Unpaid 4' })).toBeChecked();
});

test('marks the selected payments received together', async () => {
  const { user, database, confirmButton } = await openBatchPanel();

  await user.press(confirmButton);

  expect(await screen.findByText('₩2,250,500 received')).toBeOnTheScreen();
  expect(getReceivedAmount(database, '2027-02')).toBe(2_250_500);
});

test('keeps a selected payment that a search hides', async () => {
  const { user } = await renderJobList('/jobs?filter=unpaid');
  await user.press(await screen.findByRole('button', { name: 'Select' }));
  await user.press(screen.getByRole('checkbox', { name: /Launch reels/ }));

  await user.paste(screen.getByLabelText('Search jobs, clients and notes'), '본식');
  await user.press(screen.getByRole('checkbox', { name: /본식 촬영/ }));

  expect(screen.getByRole('button', { name: 'Mark 2 received' })).toBeOnTheScreen();
});

test('shows on an overdue row when the client was last reminded', async () => {
  const payday = { kind: 'midMonth', yearMonth: '2027-01' } as const;
  const job = buildJob({ payments: [{ enteredAmount: 800_000, payday, lastRemindedDate: '2027-02-15' }] });

  await renderApp({ url: '/jobs?filter=unpaid', jobs: [job] });

  expect(await screen.findByText('Reminded Feb 15')).toBeOnTheScreen();
});

test('undoes every receipt of a selection', async () => {
  const { user, database, confirmButton } = await openBatchPanel();
  await user.press(confirmButton);

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(getReceivedAmount(database, '2027-02')).toBe(0);
});

test('keeps the selection when the write fails', async () => {
  const { user, services, confirmButton } = await openBatchPanel();
  failCommits(services.sqlite);

  await user.press(confirmButton);

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
