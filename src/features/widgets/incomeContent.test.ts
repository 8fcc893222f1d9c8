import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestSnapshot, getWidgetContent } from '../../../dev/testing/createTestSnapshot';

const JOB = buildJob({
  withholdingRate: 'none',
  payments: [
    {
      enteredAmount: 310_000,
      payday: { kind: 'exact', date: '2027-02-15' },
      receipts: [{ date: '2027-02-15' }],
    },
    { enteredAmount: 930_000, payday: { kind: 'midMonth', yearMonth: '2027-02' } },
    { enteredAmount: 470_000, payday: { kind: 'monthEnd', yearMonth: '2027-03' } },
  ],
});

test('keeps received, expected and next month apart', async () => {
  expect(getWidgetContent(await createTestSnapshot({ jobs: [JOB] }), 'IncomeWidget')).toMatchObject({
    received: { label: 'Received in Feb', text: '₩310,000' },
    expected: { text: '₩930,000' },
    nextMonth: { label: 'Expected in Mar', text: '₩470,000' },
    receivedFraction: 0.25,
    overdue: null,
  });
});

test.each(['2027-02-21T00:00', '2027-03-01T00:00'])(
  'shows an unpaid mid-February payment as overdue at %s',
  async (time) => {
    const snapshot = await createTestSnapshot({ jobs: [JOB] });

    expect(getWidgetContent(snapshot, 'IncomeWidget', time).overdue?.text).toBe('₩930,000');
  },
);

test('draws no bar for a month that has only a refund', async () => {
  const receipts = [{ date: '2027-01-10' }, { date: '2027-02-10', amount: -50_000 }];
  const snapshot = await createTestSnapshot({
    jobs: [buildJob({ payments: [{ enteredAmount: 100_000, receipts }] })],
  });

  expect(getWidgetContent(snapshot, 'IncomeWidget')).toMatchObject({
    received: { text: '−₩50,000' },
    receivedFraction: null,
  });
});

describe('with shouldHideWidgetAmounts', () => {
  const settings = { shouldHideWidgetAmounts: true };

  test.each(['en', 'ko'] as const)('the %s snapshot contains no amount', async (language) => {
    const snapshot = await createTestSnapshot({ jobs: [JOB], settings, language });

    expect(JSON.stringify(snapshot)).not.toMatch(/₩|\d[원만억KM]|\b(310|930|470),?000\b/);
  });

  test('the income entries do not depend on the payments', async () => {
    const snapshot = await createTestSnapshot({ jobs: [JOB], settings });
    const emptySnapshot = await createTestSnapshot({ settings });

    expect(snapshot.entries.IncomeWidget).toEqual(emptySnapshot.entries.IncomeWidget);
  });
});
