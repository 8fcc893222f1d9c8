import { listDayPayments } from './dayPayments';
import { buildCalendarSources } from '../../dev/sampleData/buildCalendarSources';

const MID_MONTH_PAYMENT = {
  enteredAmount: 500_000,
  payday: { kind: 'midMonth', yearMonth: '2027-02' },
} as const;

test.each([
  ['2027-02-10', []],
  ['2027-02-11', [{ precision: 'fuzzy' }]],
  ['2027-02-20', [{ precision: 'fuzzy' }]],
  ['2027-02-21', []],
])('lists a mid-month payment on %s as %j', (date, expected) => {
  const { payments } = buildCalendarSources({ payments: [MID_MONTH_PAYMENT] });

  expect(listDayPayments(payments, date)).toMatchObject(expected);
});

test('lists a payment once, with the amount received, on the date of a receipt inside its span', () => {
  const receipts = [{ date: '2027-02-15', amount: 200_000 }];
  const { payments } = buildCalendarSources({ payments: [{ ...MID_MONTH_PAYMENT, receipts }] });

  expect(listDayPayments(payments, '2027-02-15')).toMatchObject([
    { precision: 'exact', receivedAmount: 200_000 },
  ]);
});

test('leaves out the payday of a cancelled job', () => {
  const { payments } = buildCalendarSources({ status: 'cancelled', payments: [MID_MONTH_PAYMENT] });

  expect(listDayPayments(payments, '2027-02-15')).toEqual([]);
});
