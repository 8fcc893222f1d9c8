import { describeTiming } from './describeTiming';
import { getLocalization } from '../../../i18n/localization';

test.each([
  ['2027-02-17', '2027-02-17', ['9:00 AM', 'until 6:00 PM']],
  ['2027-02-19', '2027-02-17', ['9:00 AM', 'Day 1 of 3']],
  ['2027-02-19', '2027-02-18', ['Day 2 of 3']],
  ['2027-02-19', '2027-02-19', ['until 6:00 PM', 'Day 3 of 3']],
])('describes an item from February 17 to %s on %s as %j', (endDate, date, expectedLines) => {
  const timing = { startDate: '2027-02-17', startTime: '09:00', endDate, endTime: '18:00' };

  expect(describeTiming(timing, date, getLocalization('en'))).toEqual(expectedLines);
});
