import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../../dev/sampleData/buildJob';
import { findSheet, renderApp } from '../../../../dev/testing/renderApp';

const JOB = buildJob({
  tagId: 'design',
  clientName: 'Oreum Coffee',
  vatMode: 'added',
  withholdingRate: 'business3Percent',
  payments: [
    {
      enteredAmount: 1_000_000,
      payday: { kind: 'exact', date: '2027-01-10' },
      receipts: [{ date: '2027-01-14' }],
    },
    { enteredAmount: 500_000, payday: { kind: 'exact', date: '2027-02-10' } },
  ],
});

async function openYear(grouping = 'Months') {
  const app = await renderApp({
    url: '/income',
    tags: [{ id: 'design', name: 'Design', color: 'sky' }],
    jobs: [JOB],
  });
  await app.user.press(await screen.findByRole('radio', { name: 'Year' }));
  await app.user.press(screen.getByRole('radio', { name: grouping }));
  return app;
}

function listTaxRows(scope): string[] {
  return scope
    .getAllByLabelText(/^(Before tax|VAT|Income tax|Local tax|Net),/)
    .map((row) => row.props['aria-label']);
}

const EXPECTED_TAX_ROWS = [
  'Before tax, ₩1,000,000',
  'VAT, +₩100,000',
  'Income tax, −₩30,000',
  'Local tax, −₩3,000',
  'Net, ₩1,067,000',
];

test('shows the tax amounts of what the year received', async () => {
  await openYear();

  expect(listTaxRows(screen)).toEqual(EXPECTED_TAX_ROWS);
});

test('says that it is not a tax return', async () => {
  await openYear();

  expect(screen.getByText(/by date received, not a tax return/)).toBeOnTheScreen();
});

test.each([
  ['Months', 'January, ₩1,067,000, 1 receipt · ₩1,000,000 before tax'],
  ['Tags', 'Design, ₩1,067,000, 1 receipt · ₩1,000,000 before tax'],
  ['Clients', 'Oreum Coffee, ₩1,067,000, Usually 4 days late, ₩533,500 owed'],
])('opens the tax amounts of a row under %s', async (grouping, rowName) => {
  const { user } = await openYear(grouping);

  await user.press(screen.getByRole('button', { name: rowName }));

  expect(listTaxRows(await findSheet())).toEqual(EXPECTED_TAX_ROWS);
});

test('marks the oldest unpaid payment of a client received', async () => {
  const { user } = await openYear('Clients');
  await user.press(screen.getByRole('button', { name: /^Oreum Coffee,/ }));
  const sheet = await findSheet();

  await user.press(sheet.getByRole('button', { name: /^Logo redesign,.*7 days late$/ }));
  await user.press(sheet.getByRole('button', { name: 'Mark received' }));

  expect(await sheet.findByLabelText('Still owed, ₩0')).toBeOnTheScreen();
});

test('leads from a month to its payments', async () => {
  const { user } = await openYear();

  await user.press(screen.getByRole('button', { name: /^January,/ }));
  await user.press((await findSheet()).getByRole('button', { name: 'See the payments' }));

  expect(screen.getByRole('radio', { name: /^January 2027/ })).toBeChecked();
});

test('offers no export for a year with no receipts', async () => {
  const { user } = await openYear();

  await user.press(screen.getByRole('button', { name: 'Previous year' }));

  expect(screen.getByText('Nothing received in 2026')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export as CSV' })).toBeNull();
});

test('shares the year as a CSV file', async () => {
  const { user, services } = await openYear();

  await user.press(screen.getByRole('button', { name: 'Export as CSV' }));

  const [{ content, ...file }] = services.sharing.sharedFiles;
  expect(file).toEqual({ fileName: 'payday-cat-income-2027.csv', mimeType: 'text/csv' });
  expect(Buffer.from(content).toString()).toMatch(
    /^\uFEFFWork date,.*\r\n,2027-01-10,2027-01-14,Oreum Coffee,/,
  );
});

test('reports a failed export', async () => {
  const { user, services } = await openYear();
  jest
    .spyOn(services.fileStorage, 'writeTemporaryFile')
    .mockRejectedValue(new Error('No space left on device'));

  await user.press(screen.getByRole('button', { name: 'Export as CSV' }));

  expect(await screen.findByText(/^Couldn’t export the file/)).toBeOnTheScreen();
});
