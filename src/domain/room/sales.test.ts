import { DateTime } from 'luxon';

import { listDates } from '../dates';
import { countSecondsUntil, getSale, isSaleOpen, listSales } from './sales';

function listOpenSeasons(koreaDate: string) {
  return listSales(koreaDate)
    .filter((sale) => isSaleOpen(sale, koreaDate))
    .map(({ season }) => season);
}

test.each([
  ['2027-01-14', 'winter'],
  ['2027-01-15', 'seollal'],
  ['2028-02-29', 'seollal'],
  ['2027-03-01', 'cherryBlossom'],
  ['2027-06-01', 'summer'],
  ['2027-10-12', 'chuseok'],
  ['2027-10-31', 'halloween'],
  ['2045-12-31', 'winter'],
])('on %s the open sale is %s', (koreaDate, expectedSeason) => {
  expect(listOpenSeasons(koreaDate)).toEqual([expectedSeason]);
});

test('has exactly one open sale on every day of a leap year', () => {
  const dates = listDates({ startDate: '2028-01-01', endDate: '2028-12-31' });

  expect(dates.filter((date) => listOpenSeasons(date).length !== 1)).toEqual([]);
});

test('repeats a sale in the year after it has ended', () => {
  expect(getSale('seollal', '2027-03-01')).toEqual({
    season: 'seollal',
    startDate: '2028-01-15',
    endDate: '2028-03-01',
  });
});

test('lists the open sale first and the others in the order that they open', () => {
  expect(listSales('2027-12-01').map(({ season }) => season)).toEqual([
    'winter',
    'seollal',
    'cherryBlossom',
    'summer',
    'chuseok',
    'halloween',
  ]);
});

test.each([
  ['2027-02-28T06:59:30', 30],
  ['2027-02-28T07:00:01', 0],
])('counts from %s in Los Angeles to Korean midnight as %i seconds', (localTime, expectedCount) => {
  const now = DateTime.fromISO(localTime, { zone: 'America/Los_Angeles' });

  expect(countSecondsUntil('2027-03-01', now)).toBe(expectedCount);
});
