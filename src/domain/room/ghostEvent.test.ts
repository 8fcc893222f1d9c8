import { getDayOfMonth, getMonthRange, listDates } from '../dates';
import { getGhostStatus } from './ghostEvent';

test.each([
  ['2027-02', [7, 17, 27]],
  ['2027-10', [7, 17, 25, 26, 27, 28, 29, 30, 31]],
  ['2045-10', [7, 17, 25, 26, 27, 28, 29, 30, 31]],
])('visits in %s on days %j', (yearMonth, expectedDays) => {
  const eventDates = listDates(getMonthRange(yearMonth)).filter(
    (date) => getGhostStatus(date, 0).kind === 'visiting',
  );

  expect(eventDates.map(getDayOfMonth)).toEqual(expectedDays);
});

test('counts the appearances that remain', () => {
  expect(getGhostStatus('2027-02-17', 1)).toEqual({
    kind: 'visiting',
    appearanceNumber: 2,
    remainingCount: 2,
  });
});

test('names the next event after the third catch', () => {
  expect(getGhostStatus('2027-02-17', 3)).toEqual({ kind: 'allCaught', nextEventDate: '2027-02-27' });
});

test('finds the next event in the following year', () => {
  expect(getGhostStatus('2027-12-28', 0)).toEqual({ kind: 'absent', nextEventDate: '2028-01-07' });
});
