import type { CalendarSources } from './calendarEntries';
import { buildCalendarDays, buildMonthModel } from './monthModel';
import { buildCalendarSources } from '../../dev/sampleData/buildCalendarSources';
import { buildDeviceEvent } from '../../dev/sampleData/buildDeviceEvent';

const MID_FEBRUARY = { kind: 'midMonth', yearMonth: '2027-02' } as const;

function listEntriesOn(date: string, sources: CalendarSources) {
  return buildCalendarDays({ startDate: date, endDate: date }, sources).flatMap((day) => day.entries);
}

function listFebruaryDatesWithEntries(sources: CalendarSources) {
  const days = buildMonthModel('2027-02', 'monday', sources).weeks.flat();
  return days.filter((day) => day.entries.length > 0).map((day) => day.date);
}

test.each([
  ['2027-02', 'sunday', 5, '2027-01-31'],
  ['2027-02', 'monday', 4, '2027-02-01'],
  ['2027-05', 'sunday', 6, '2027-04-25'],
] as const)('%s from %s has %i weeks and starts on %s', (yearMonth, firstWeekday, weekCount, firstDate) => {
  const { weeks } = buildMonthModel(yearMonth, firstWeekday, buildCalendarSources());

  expect([weeks.length, weeks[0][0].date]).toEqual([weekCount, firstDate]);
});

test('puts an item that starts before the grid on the days inside it', () => {
  const sources = buildCalendarSources({ workItems: [{ startDate: '2027-01-29', endDate: '2027-02-02' }] });

  expect(listFebruaryDatesWithEntries(sources)).toEqual(['2027-02-01', '2027-02-02']);
});

test('ignores events before and after the grid', () => {
  const events = ['2027-01-20', '2027-03-01'].map((startDate) => buildDeviceEvent({ startDate }));

  expect(listFebruaryDatesWithEntries(buildCalendarSources({}, events))).toEqual([]);
});

test('orders items and events by time, after all-day entries', () => {
  const sources = buildCalendarSources({ workItems: [{ startDate: '2027-02-17', startTime: '14:00' }] }, [
    buildDeviceEvent({ title: 'Pilates', startDate: '2027-02-17', startTime: '08:00', endTime: '09:00' }),
    buildDeviceEvent({ title: 'Day off', startDate: '2027-02-17' }),
  ]);

  expect(listEntriesOn('2027-02-17', sources)).toMatchObject([
    { title: 'Day off' },
    { title: 'Pilates' },
    { title: 'Logo redesign' },
  ]);
});

test('sums the outstanding amounts of payments with the same span in one entry', () => {
  const sources = buildCalendarSources({
    payments: [
      { enteredAmount: 500_000, payday: MID_FEBRUARY },
      { enteredAmount: 300_000, payday: MID_FEBRUARY, receipts: [{ date: '2027-02-01', amount: 100_000 }] },
    ],
  });

  expect(listEntriesOn('2027-02-11', sources)).toMatchObject([{ kind: 'payday', amount: 700_000 }]);
});

test('keeps an exact payday apart from a fuzzy span of the same single day', () => {
  const sources = buildCalendarSources({
    payments: [
      { enteredAmount: 500_000, payday: { kind: 'weekN', weekNumber: 1, yearMonth: '2027-08' } },
      { enteredAmount: 300_000, payday: { kind: 'exact', date: '2027-08-01' } },
    ],
  });

  expect(listEntriesOn('2027-08-01', sources)).toMatchObject([{ amount: 500_000 }, { amount: 300_000 }]);
});

test.each([
  ['2027-02-16', 'overdue'],
  ['2027-02-17', 'expected'],
])('a payday on %s is %s on February 17', (date, state) => {
  const sources = buildCalendarSources({
    payments: [{ enteredAmount: 500_000, payday: { kind: 'exact', date } }],
  });

  expect(listEntriesOn(date, sources)).toMatchObject([{ state }]);
});

test('shows a received payment on the date of its receipt only', () => {
  const sources = buildCalendarSources({
    payments: [{ enteredAmount: 500_000, payday: MID_FEBRUARY, receipts: [{ date: '2027-02-05' }] }],
  });

  expect(listFebruaryDatesWithEntries(sources)).toEqual(['2027-02-05']);
});

test('subtracts a refund from the receipts of the same date', () => {
  const receipts = [{ date: '2027-02-05' }, { date: '2027-02-05', amount: -120_000 }];
  const sources = buildCalendarSources({ payments: [{ enteredAmount: 500_000, receipts }] });

  expect(listEntriesOn('2027-02-05', sources)).toMatchObject([{ kind: 'receipt', amount: 380_000 }]);
});
