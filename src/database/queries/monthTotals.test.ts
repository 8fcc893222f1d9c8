import { getMonthTotals } from './monthTotals';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';

const ZERO_TOTALS = {
  receivedAmount: 0,
  expectedAmount: 0,
  overdueAmount: 0,
  earlierOverdueAmount: 0,
  undatedAmount: 0,
};
const JANUARY_END = { kind: 'monthEnd', yearMonth: '2027-01' };

test.each([
  [
    'a payday later in the month',
    { payday: { kind: 'monthEnd', yearMonth: '2027-02' } },
    { expectedAmount: 1000 },
  ],
  [
    'a past payday in the month',
    { payday: { kind: 'monthStart', yearMonth: '2027-02' } },
    { expectedAmount: 1000, overdueAmount: 1000 },
  ],
  ['a payday in an earlier month', { payday: JANUARY_END }, { earlierOverdueAmount: 1000 }],
  ['no payday', {}, { undatedAmount: 1000 }],
  ['a late receipt', { payday: JANUARY_END, receipts: [{ date: '2027-02-01' }] }, { receivedAmount: 1000 }],
  [
    'a refund of an earlier receipt',
    { receipts: [{ date: '2027-01-31' }, { date: '2027-02-03', amount: -400 }] },
    { receivedAmount: -400 },
  ],
])('totals February for a payment with %s', async (_description, paymentFields, expectedTotals) => {
  const { store } = await createTestStore({
    jobs: [buildJob({ payments: [{ enteredAmount: 1000, ...paymentFields }] })],
  });

  expect(store.runQuery(getMonthTotals, '2027-02', '2027-02-17')).toEqual({
    ...ZERO_TOTALS,
    ...expectedTotals,
  });
});
