import { DateTime } from 'luxon';

import { addDays, addMonths, getKoreaDate, getMonthGridRange, isIsoDate } from './dates';

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test.each([
  ['sunday', '2027-01-31', '2027-03-06'],
  ['monday', '2027-02-01', '2027-02-28'],
])('covers February 2027 with whole weeks from %s', (firstWeekday, startDate, endDate) => {
  expect(getMonthGridRange('2027-02', firstWeekday)).toEqual({ startDate, endDate });
});

test('returns the next date in Korea for a morning in Los Angeles', () => {
  expect(getKoreaDate(DateTime.fromISO('2027-01-31T07:00', { zone: 'America/Los_Angeles' }))).toBe(
    '2027-02-01',
  );
});

test.each(['2027-02-30', '2027-2-1', '2027-02-01T10:00', undefined])('rejects %j as a date', (value) => {
  expect(isIsoDate(value)).toBe(false);
});
