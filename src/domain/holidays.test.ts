import { getDayKind, getHolidays } from './holidays';

test('returns both holidays of May 5, 2025', () => {
  expect(getHolidays('2025-05-05').map((holiday) => holiday.name.en)).toEqual([
    "Children's Day",
    "Buddha's Birthday",
  ]);
});

test('includes substitute holidays', () => {
  expect(getHolidays('2027-02-09')[0].name.ko).toBe('대체공휴일(설날)');
});

test.each(['2027-02-17', '2029-01-01'])('returns no holiday for %s', (date) => {
  expect(getHolidays(date)).toEqual([]);
});

test.each([
  ['2027-02-14', 'holiday'],
  ['2027-02-06', 'holiday'],
  ['2027-02-13', 'saturday'],
  ['2027-02-17', 'weekday'],
])('classifies %s as %s', (date, expectedKind) => {
  expect(getDayKind(date)).toBe(expectedKind);
});
