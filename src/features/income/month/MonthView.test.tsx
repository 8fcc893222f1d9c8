import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CHART_TEST_ID } from '../../../../dev/fakes/FakeChart';
import { buildJob } from '../../../../dev/sampleData/buildJob';
import { findSheet, renderApp } from '../../../../dev/testing/renderApp';

const JOBS = [
  ['Wedding', { enteredAmount: 2_300_000, receipts: [{ date: '2027-02-12' }] }],
  ['Reels', { enteredAmount: 800_000, payday: { kind: 'monthStart', yearMonth: '2027-02' } }],
  [
    'Lookbook',
    {
      enteredAmount: 1_000_000,
      payday: { kind: 'monthEnd', yearMonth: '2027-02' },
      receipts: [{ date: '2027-01-30', amount: 400_000 }],
    },
  ],
  ['Logo', { enteredAmount: 900_000, payday: { kind: 'midMonth', yearMonth: '2027-03' } }],
  ['Poster', { enteredAmount: 70_000, payday: { kind: 'monthEnd', yearMonth: '2025-03' } }],
  ['Jeju trip', { enteredAmount: 50_000 }],
].map(([title, payment]) => buildJob({ id: title, title, payments: [payment] }));

function openIncome(url = '/income') {
  return renderApp({ url, jobs: JOBS });
}

function getBarValue(seriesId: string, yearMonth: string): number {
  const { xAxis, series } = JSON.parse(
    screen.getByTestId(CHART_TEST_ID, { includeHiddenElements: true }).props.children,
  );
  return series.find(({ id }) => id === seriesId).data[xAxis.data.indexOf(yearMonth)].value;
}

test('acceptance check 3: the March 2025 expected bar includes a payment due at the end of that month', async () => {
  const { user } = await openIncome();

  for (let pageCount = 0; pageCount < 3; pageCount++) {
    await user.press(await screen.findByRole('button', { name: 'Earlier months' }));
  }

  expect(getBarValue('expected', '2025-03')).toBe(70_000);
  expect(screen.getByRole('radio', { name: 'March 2025, received ₩0, expected ₩70,000' })).toBeOnTheScreen();
});

test('opens at the current month with its three totals', async () => {
  await openIncome();

  expect(await screen.findByLabelText('Received, ₩2,300,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expected, ₩1,400,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Of which overdue, ₩800,000')).toBeOnTheScreen();
});

test.each([
  ['2027-02', '₩900,000 is expected in March'],
  ['2027-03', 'Nothing is expected in April yet'],
  ['2027-01', '₩400,000 more received than in Dec'],
])('captions %s with "%s"', async (yearMonth, expectedCaption) => {
  await openIncome(`/income?month=${yearMonth}`);

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

test('lists the payments behind the totals, with only the amount that counts in the month', async () => {
  await openIncome();

  const rows = await screen.findAllByRole('button', {
    name: /^(Wedding|Reels|Lookbook|Logo|Poster|Jeju trip),/,
  });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Reels, Early Feb, ₩800,000, 7 days late',
    'Lookbook, ₩600,000, End of Feb',
    'Wedding, ₩2,300,000, Received Feb 12',
  ]);
});

test('selects the month of a pressed bar', async () => {
  const { user } = await openIncome();

  await user.press(await screen.findByRole('radio', { name: /^January 2027/ }));

  expect(screen.getByRole('radio', { name: /^January 2027/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Lookbook, ₩400,000, Received Jan 30' })).toBeOnTheScreen();
});

test('returns to the current month', async () => {
  const { user } = await openIncome('/income?month=2025-03');

  await user.press(await screen.findByRole('button', { name: 'This month' }));

  expect(screen.getByRole('radio', { name: /^February 2027/ })).toBeChecked();
});

test('moves a payment marked received from the expected total to the received total', async () => {
  const { user } = await openIncome();

  await user.press(await screen.findByRole('button', { name: /^Reels,/ }));
  await user.press((await findSheet()).getByRole('button', { name: 'Mark received' }));

  expect(
    await screen.findByRole('radio', { name: 'February 2027, received ₩3,100,000, expected ₩600,000' }),
  ).toBeOnTheScreen();
});

test.each(['Overdue from earlier, ₩70,000', 'No payday set, ₩50,000'])(
  'opens the Unpaid list from "%s"',
  async (name) => {
    const { user, getUrl } = await openIncome();

    await user.press(await screen.findByRole('button', { name }));

    expect(getUrl()).toBe('/jobs?filter=unpaid');
  },
);

test.each(['2027-13', 'soon', '2027-02-01'])('ignores the invalid month parameter %j', async (month) => {
  await openIncome(`/income?month=${month}`);

  expect(await screen.findByRole('radio', { name: /^February 2027/ })).toBeChecked();
});

test('follows a link to a month while the year view is open', async () => {
  await openIncome('/income?period=year');

  await act(() => router.navigate('/income?month=2027-03'));

  expect(await screen.findByRole('radio', { name: /^March 2027/ })).toBeChecked();
});

test('moves to the new month when the app resumes in it', async () => {
  const { services } = await openIncome();

  services.clock.setNow('2027-03-01T00:01');
  await act(() => services.system.emitForeground());

  expect(await screen.findByRole('radio', { name: /^March 2027/ })).toBeChecked();
});

test('leads from the empty state to a new job', async () => {
  const { user, getUrl } = await renderApp({ url: '/income' });

  await user.press(await screen.findByRole('button', { name: 'Add job' }));

  expect(getUrl()).toBe('/job/new');
});
