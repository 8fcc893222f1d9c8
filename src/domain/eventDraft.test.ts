import { DateTime } from 'luxon';

import { applyTimingChanges, createEventDraft, eventDraftSchema } from './eventDraft';

const DRAFT = {
  title: 'Dinner',
  isAllDay: false,
  startDate: '2027-02-17',
  startTime: '19:00',
  endDate: '2027-02-17',
  endTime: '21:00',
};

test.each([
  ['2027-02-16T14:20', { startTime: '10:00', endDate: '2027-02-17', endTime: '11:00' }],
  ['2027-02-17T14:20', { startTime: '15:00', endDate: '2027-02-17', endTime: '16:00' }],
  ['2027-02-17T23:20', { startTime: '23:00', endDate: '2027-02-18', endTime: '00:00' }],
])('a draft for February 17 created at %s has %j', (now, expected) => {
  expect(createEventDraft('2027-02-17', DateTime.fromISO(now))).toMatchObject(expected);
});

describe('applyTimingChanges', () => {
  test.each([
    [{ startDate: '2027-03-01' }, { endDate: '2027-03-01', endTime: '21:00' }],
    [{ startTime: '23:30' }, { endDate: '2027-02-18', endTime: '01:30' }],
    [{ endTime: '22:00' }, { startTime: '19:00', endTime: '22:00' }],
  ])('with %j returns %j', (changes, expected) => {
    expect(applyTimingChanges(DRAFT, changes)).toMatchObject(expected);
  });

  test('keeps an end that was before the start', () => {
    expect(applyTimingChanges({ ...DRAFT, endTime: '18:00' }, { startTime: '17:00' }).endTime).toBe('18:00');
  });

  test('moves the end date of an all-day event whatever its hidden times are', () => {
    const timing = { ...DRAFT, isAllDay: true, endTime: '18:00' };

    expect(applyTimingChanges(timing, { startDate: '2027-03-01' }).endDate).toBe('2027-03-01');
  });
});

describe('eventDraftSchema', () => {
  test('reports an end before the start at endDate', () => {
    expect(eventDraftSchema.safeParse({ ...DRAFT, endTime: '18:59' }).error?.issues).toMatchObject([
      { path: ['endDate'] },
    ]);
  });

  test('drops the times of an all-day event', () => {
    expect(eventDraftSchema.parse({ ...DRAFT, isAllDay: true, endTime: '18:59' })).toEqual({
      title: 'Dinner',
      startDate: '2027-02-17',
      startTime: null,
      endDate: '2027-02-17',
      endTime: null,
    });
  });
});
