import { listScheduleEntries, selectEntriesFromDate, type ScheduleEntry } from './jobSchedule';
import { buildJob } from '../../dev/sampleData/buildJob';

const job = buildJob({
  workItems: [
    { id: 'third', startDate: '2027-03-16' },
    { id: 'first', startDate: '2027-03-02', doneAt: 1 },
    { id: 'second', startDate: '2027-03-09' },
  ],
  payments: [
    { id: 'undated', enteredAmount: 100_000 },
    { id: 'dated', enteredAmount: 100_000, payday: { kind: 'exact', date: '2027-03-16' } },
  ],
});

const listIds = (entries: ScheduleEntry[]) =>
  entries.map((entry) => (entry.kind === 'workItem' ? entry.item.id : entry.payment.id));

test('orders the entries by date, with work before pay and undated parts last', () => {
  expect(listIds(listScheduleEntries(job))).toEqual(['first', 'second', 'third', 'dated', 'undated']);
});

test.each([
  ['2027-02-17', ['first', 'second', 'dated']],
  ['2027-03-09', ['second', 'third', 'dated']],
  ['2027-06-01', ['dated', 'undated']],
])('selects two entries from %s and the next payment that is owed', (date, expectedIds) => {
  expect(listIds(selectEntriesFromDate(listScheduleEntries(job), date, 2))).toEqual(expectedIds);
});
