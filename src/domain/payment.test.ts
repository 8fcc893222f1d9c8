import { getPaymentBalance, getPaymentState } from './payment';
import { buildJob } from '../../dev/sampleData/buildJob';

function createBalance(paymentFields, jobStatus = 'open') {
  const definition = {
    enteredAmount: 3_300_000,
    payday: { kind: 'midMonth', yearMonth: '2027-01' },
    ...paymentFields,
  };
  return getPaymentBalance(buildJob({ payments: [definition] }).payments[0], jobStatus);
}

const createReceipts = (...amounts) => amounts.map((amount) => ({ date: '2027-01-15', amount }));

test.each([
  ['a partial receipt', { receipts: createReceipts(3_000_000) }, 300_000],
  ['a larger receipt', { receipts: createReceipts(4_000_000) }, 0],
  ['a refund of a full receipt', { receipts: createReceipts(3_300_000, -500_000) }, 0],
  ['a write-off', { isWrittenOff: true }, 0],
])('calculates the outstanding amount after %s', (_description, paymentFields, expectedAmount) => {
  expect(createBalance(paymentFields).outstandingAmount).toBe(expectedAmount);
});

test('has nothing outstanding when the job is cancelled', () => {
  expect(createBalance({}, 'cancelled').outstandingAmount).toBe(0);
});

test.each([
  ['expected', 'on the estimate date', {}, '2027-01-20'],
  ['overdue', 'on the day after the estimate date', {}, '2027-01-21'],
  ['expected', 'without a payday', { payday: undefined }, '2030-01-01'],
  ['received', 'after a full receipt', { receipts: createReceipts(3_300_000) }, '2027-01-21'],
  [
    'received',
    'when the rest is written off',
    { receipts: createReceipts(1), isWrittenOff: true },
    '2027-01-21',
  ],
  ['writtenOff', 'when all is written off', { isWrittenOff: true }, '2027-01-21'],
])('returns %s %s', (expectedState, _description, paymentFields, currentDate) => {
  expect(getPaymentState(createBalance(paymentFields), currentDate)).toBe(expectedState);
});
