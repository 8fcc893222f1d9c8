import fc from 'fast-check';

import { addMonths, getYearMonth } from './dates';
import { FUZZY_KINDS, listWeekNumbers, resolveFuzzyPayday } from './fuzzyPayday';
import { assertProperty } from '../../dev/testing/assertProperty';

test.each([
  [{ yearMonth: '2025-03', kind: 'monthStart' }, '2025-03-01', '2025-03-10'],
  [{ yearMonth: '2025-03', kind: 'midMonth' }, '2025-03-11', '2025-03-20'],
  [{ yearMonth: '2025-03', kind: 'monthEnd' }, '2025-03-21', '2025-03-31'],
  [{ yearMonth: '2028-02', kind: 'monthEnd' }, '2028-02-21', '2028-02-29'],
  [{ yearMonth: '2027-08', kind: 'weekN', weekNumber: 1 }, '2027-08-01', '2027-08-01'],
  [{ yearMonth: '2027-08', kind: 'weekN', weekNumber: 2 }, '2027-08-02', '2027-08-08'],
  [{ yearMonth: '2027-03', kind: 'weekN', weekNumber: 5 }, '2027-03-29', '2027-03-31'],
  [{ yearMonth: '2027-02', kind: 'weekN', weekNumber: 5 }, '2027-02-22', '2027-02-28'],
])('resolves %j to %s through %s', (payday, startDate, estimateDate) => {
  expect(resolveFuzzyPayday(payday)).toEqual({ startDate, estimateDate });
});

test('lists no week 5 for a month of four Monday-start weeks', () => {
  expect(listWeekNumbers('2027-02')).toEqual([1, 2, 3, 4]);
});

test('throws for a week number above 5', () => {
  expect(() => resolveFuzzyPayday({ yearMonth: '2027-02', kind: 'weekN', weekNumber: 6 })).toThrow(
    'weekNumber must be between 1 and 5, received 6',
  );
});

test('keeps every span inside its month', () => {
  const paydayArbitrary = fc.record({
    yearMonth: fc.nat(600).map((monthCount) => addMonths('2000-01', monthCount)),
    kind: fc.constantFrom(...FUZZY_KINDS),
    weekNumber: fc.integer({ min: 1, max: 5 }),
  });

  assertProperty(
    fc.property(paydayArbitrary, (payday) => {
      const { startDate, estimateDate } = resolveFuzzyPayday(payday);

      expect([startDate, estimateDate].map(getYearMonth)).toEqual([payday.yearMonth, payday.yearMonth]);
      expect(startDate <= estimateDate).toBe(true);
    }),
  );
});
