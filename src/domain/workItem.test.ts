import { createWorkItem, findOverlappingItem, hasValidTimes, type WorkItem } from './workItem';

function buildItem(fields: Partial<WorkItem>): WorkItem {
  return { ...createWorkItem('item', 'visit', '2027-02-17'), ...fields };
}

test.each([
  [{ startTime: '13:00', endTime: '14:01' }, true],
  [{ startTime: '14:00' }, true],
  [{ startTime: '17:59' }, true],
  [{ startDate: '2027-02-16', startTime: '22:00', endTime: '15:00' }, true],
  [{ startTime: '13:00', endTime: '14:00' }, false],
  [{ startTime: '18:00' }, false],
  [{}, false],
])('decides whether %j overlaps 14:00 to 18:00', (fields, expected) => {
  const shoot = buildItem({ id: 'shoot', startTime: '14:00', endTime: '18:00' });

  expect(findOverlappingItem(buildItem(fields), [shoot]) === shoot).toBe(expected);
});

test.each([
  [{ startTime: '10:00', endTime: '11:00' }, true],
  [{ startTime: '22:00', endTime: '02:00', endDate: '2027-02-18' }, true],
  [{ startTime: '22:00', endTime: '02:00' }, false],
  [{ startTime: '10:00', endTime: '10:00' }, false],
])('decides whether the times of %j are valid', (fields, expected) => {
  expect(hasValidTimes(buildItem(fields))).toBe(expected);
});
