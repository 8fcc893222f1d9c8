import { listOccurrenceDates, type Recurrence } from './recurrence';

const weekly: Recurrence = {
  frequency: 'weekly',
  weekdayIndexes: [1, 3],
  untilDate: '2027-03-03',
  shouldSkipHolidays: false,
};

test('known fault: repeats monthly from January 31 on the last day of shorter months', () => {
  const dates = listOccurrenceDates('2027-01-31', {
    ...weekly,
    frequency: 'monthly',
    untilDate: '2027-04-30',
  });

  expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('repeats weekly on the chosen weekdays up to and including untilDate', () => {
  expect(listOccurrenceDates('2027-02-23', weekly)).toEqual(['2027-02-24', '2027-03-01', '2027-03-03']);
});

test('skips a public holiday when asked to', () => {
  expect(listOccurrenceDates('2027-02-23', { ...weekly, shouldSkipHolidays: true })).toEqual([
    '2027-02-24',
    '2027-03-03',
  ]);
});

test('stops one date after the limit of 200', () => {
  expect(listOccurrenceDates('2027-02-23', { ...weekly, untilDate: '2099-12-31' })).toHaveLength(201);
});
