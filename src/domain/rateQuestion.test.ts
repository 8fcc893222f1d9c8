import { isAffectedByRateChange } from './rateQuestion';
import { buildJob } from '../../dev/sampleData/buildJob';

const payday = { kind: 'exact', date: '2027-01-01' } as const;

test.each([
  ['a 3.3% payment due on January 1, 2027', { payday }, true],
  ['one due on December 31, 2026', { payday: { kind: 'monthEnd', yearMonth: '2026-12' } }, false],
  ['one with no payday', {}, false],
  ['one at 8.8%', { payday, withholdingRate: 'otherIncome' }, false],
  ['one that is already received', { payday, receipts: [{ date: '2027-01-01' }] }, false],
])('decides whether the rate change affects %s', (_description, payment, expected) => {
  const job = buildJob({
    withholdingRate: 'business3Percent',
    payments: [{ enteredAmount: 1_000_000, ...payment }],
  });

  expect(isAffectedByRateChange(job)).toBe(expected);
});
