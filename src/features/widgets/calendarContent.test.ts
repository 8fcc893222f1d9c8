import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestSnapshot, getWidgetContent } from '../../../dev/testing/createTestSnapshot';

const MID_MONTH_JOB = buildJob({
  payments: [{ enteredAmount: 500_000, payday: { kind: 'midMonth', yearMonth: '2027-02' } }],
});

test.each([
  ['sunday', [14, 15, 16, 17, 18, 19, 20]],
  ['monday', [15, 16, 17, 18, 19, 20, 21]],
] as const)('starts the week on %s', async (firstWeekday, expectedDays) => {
  const snapshot = await createTestSnapshot({ settings: { firstWeekday } });

  expect(getWidgetContent(snapshot, 'WeekWidget').days.map((day) => day.dayOfMonth)).toEqual(expectedDays);
});

test.each([
  [null, 'allDay'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('puts the start time %s in the period %s', async (startTime, period) => {
  const jobs = [buildJob({ workItems: [{ startDate: '2027-02-14', startTime }] })];

  const { days } = getWidgetContent(await createTestSnapshot({ jobs }), 'WeekWidget');

  expect(days[0]?.chips).toMatchObject([{ period }]);
});

test('shows a fuzzy payday on its estimate date alone', async () => {
  const { days } = getWidgetContent(await createTestSnapshot({ jobs: [MID_MONTH_JOB] }), 'WeekWidget');

  expect(days.map((day) => day.chipCount)).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

test.each([
  ['2027-02-20T23:59', 'expected'],
  ['2027-02-21T00:00', 'overdue'],
])('at %s shows a mid-month payday as %s', async (time, tone) => {
  const { weeks } = getWidgetContent(
    await createTestSnapshot({ jobs: [MID_MONTH_JOB] }),
    'MonthWidget',
    time,
  );

  expect(weeks[2]?.[6]).toMatchObject({ dayOfMonth: 20, chips: [{ title: 'Payday', tone }] });
});

test('names a public holiday in the month grid', async () => {
  const { weeks } = getWidgetContent(await createTestSnapshot({ language: 'ko' }), 'MonthWidget');

  expect(weeks[1]?.[0]).toMatchObject({ dayOfMonth: 7, kind: 'holiday', chips: [{ title: '설날' }] });
});

test('holds the whole grid of a month that starts on the last day of the snapshot', async () => {
  const jobs = [buildJob({ title: 'Shoot', workItems: [{ startDate: '2027-05-31' }] })];
  const snapshot = await createTestSnapshot({ jobs, now: '2027-04-17T09:00' });

  const { weeks } = getWidgetContent(snapshot, 'MonthWidget', '2027-05-01T09:00');

  expect(weeks[5]).toMatchObject([
    { dayOfMonth: 30 },
    { chips: [{ title: 'Shoot' }] },
    null,
    null,
    null,
    null,
    null,
  ]);
});
