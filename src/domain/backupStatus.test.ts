import { getBackupStatus } from './backupStatus';

const convertToTimestamp = (date: string | null) =>
  date === null ? null : Date.parse(`${date}T00:30+09:00`);

test.each([
  [false, 'nothing has ever changed', null, null, null],
  [false, 'the first change is 29 days old', null, '2027-01-19', '2027-02-16'],
  [true, 'the first change is 30 days old', null, '2027-01-18', '2027-01-18'],
  [false, 'data changed after a backup 29 days old', '2027-01-19', '2026-01-01', '2027-02-16'],
  [true, 'data changed after a backup 30 days old', '2027-01-18', '2026-01-01', '2027-02-16'],
  [false, 'nothing changed after an old backup', '2026-06-01', '2026-01-01', '2026-05-31'],
])('isBackupSuggested is %s when %s', (expected, _name, backupDate, firstChangeDate, lastChangeDate) => {
  const timestamps = {
    lastBackupAt: convertToTimestamp(backupDate),
    firstChangeAt: convertToTimestamp(firstChangeDate),
    lastChangeAt: convertToTimestamp(lastChangeDate),
  };

  expect(getBackupStatus(timestamps, '2027-02-17', 'UTC+9').isBackupSuggested).toBe(expected);
});

test('dates the last backup in the time zone of the device', () => {
  const timestamps = {
    lastBackupAt: Date.parse('2027-01-31T15:30Z'),
    firstChangeAt: null,
    lastChangeAt: null,
  };

  expect(getBackupStatus(timestamps, '2027-02-17', 'UTC+9').lastBackupDate).toBe('2027-02-01');
});
