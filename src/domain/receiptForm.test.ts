import { createReceiptFormSchema } from './receiptForm';

const schema = createReceiptFormSchema('2027-02-17', 967_000);
const VALID_VALUES = { amount: '967,000', date: '2027-02-17', resolution: 'keep' };

test('accepts the whole refundable amount on the current date', () => {
  expect(schema.parse(VALID_VALUES)).toEqual({ amount: 967_000, date: '2027-02-17', resolution: 'keep' });
});

test.each([
  [{ amount: '' }, 'amountRequired'],
  [{ amount: '0' }, 'amountZero'],
  [{ amount: '-5000' }, 'amountNegative'],
  [{ amount: '967,001' }, 'refundTooLarge'],
  [{ date: '2027-02-18' }, 'dateInFuture'],
])('rejects %j with %s', (values, expected) => {
  const { error } = schema.safeParse({ ...VALID_VALUES, ...values });

  expect(error?.issues.map((issue) => issue.message)).toEqual([expected]);
});
