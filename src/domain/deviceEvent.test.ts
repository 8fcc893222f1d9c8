import { findWriteCalendar, getOccupiedRange, isHolidayDuplicate, listVisibleCalendars } from './deviceEvent';
import {
  buildDeviceEvent,
  HOLIDAY_CALENDAR,
  HOME_CALENDAR,
  WORK_CALENDAR,
} from '../../dev/sampleData/buildDeviceEvent';

const CALENDARS = [HOLIDAY_CALENDAR, WORK_CALENDAR, HOME_CALENDAR];

test.each([
  ['2027-02-18', '00:00', '2027-02-17'],
  ['2027-02-18', '00:30', '2027-02-18'],
  ['2027-02-17', '00:00', '2027-02-17'],
])('an event from February 17 to %s %s last shows on %s', (endDate, endTime, expectedDate) => {
  const timing = { startDate: '2027-02-17', startTime: '00:00', endDate, endTime };

  expect(getOccupiedRange(timing).endDate).toBe(expectedDate);
});

describe('isHolidayDuplicate', () => {
  test.each([
    ['어린이날', '2025-05-05', true],
    ['석가탄신일', '2025-05-05', true],
    ['쉬는 날 어린이날', '2025-05-06', true],
    ['3·1절', '2027-03-01', true],
    ['Lunar New Year', '2027-02-07', true],
    ['Christmas Eve', '2027-12-24', false],
    ['Mum’s birthday', '2025-05-05', false],
  ])('for a read-only event %s on %s returns %s', (title, startDate, expected) => {
    expect(isHolidayDuplicate(buildDeviceEvent({ title, startDate, calendar: HOLIDAY_CALENDAR }))).toBe(
      expected,
    );
  });

  test('keeps an event in a writable calendar', () => {
    expect(isHolidayDuplicate(buildDeviceEvent({ title: '어린이날', startDate: '2025-05-05' }))).toBe(false);
  });
});

test.each([
  [null, ['holidays', 'work', 'home']],
  [[], []],
  [['home', 'removed'], ['home']],
])('listVisibleCalendars with the ids %j returns %j', (visibleIds, expectedIds) => {
  expect(listVisibleCalendars(CALENDARS, visibleIds).map(({ id }) => id)).toEqual(expectedIds);
});

describe('findWriteCalendar', () => {
  test.each([
    ['work', 'work'],
    [null, 'home'],
    ['removed', 'home'],
    ['holidays', 'home'],
  ])('with the id %s returns %s', (writeCalendarId, expectedId) => {
    expect(findWriteCalendar(CALENDARS, writeCalendarId)?.id).toBe(expectedId);
  });

  test('returns undefined when every calendar is read-only', () => {
    expect(findWriteCalendar([HOLIDAY_CALENDAR], null)).toBeUndefined();
  });
});
