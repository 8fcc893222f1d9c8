import { buildDeviceEvent } from '../../../dev/sampleData/buildDeviceEvent';
import { buildJob, type WorkItemDefinition } from '../../../dev/sampleData/buildJob';
import { createTestSnapshot, getWidgetContent } from '../../../dev/testing/createTestSnapshot';

const TODAY = '2027-02-17';

function buildJobs(itemsByTitle: Record<string, Partial<WorkItemDefinition>>) {
  return Object.entries(itemsByTitle).map(([title, item]) =>
    buildJob({ id: title, title, workItems: [{ startDate: TODAY, ...item }] }),
  );
}

describe('today widget', () => {
  const FOUR_JOBS = buildJobs({
    A: { startTime: '10:00', endTime: '11:00' },
    B: { startTime: '12:00' },
    C: { startTime: '14:00' },
    D: { startTime: '16:00' },
  });

  test('lists work items and device events by start time', async () => {
    const snapshot = await createTestSnapshot({
      jobs: buildJobs({ Shoot: { startTime: '14:00', typeId: 'visit' } }),
      deviceEvents: [buildDeviceEvent({ title: 'Dentist', startDate: TODAY, startTime: '11:00' })],
    });

    expect(getWidgetContent(snapshot, 'TodayWidget').rows).toMatchObject([
      { title: 'Dentist', detail: '11:00 AM', tone: 'neutral' },
      { title: 'Shoot', detail: '2:00 PM · Visit' },
    ]);
  });

  test('counts the items that do not fit', async () => {
    const snapshot = await createTestSnapshot({ jobs: FOUR_JOBS });

    expect(getWidgetContent(snapshot, 'TodayWidget').hiddenRowCount).toBe(1);
  });

  test.each([
    ['10:59', ['A', 'B', 'C']],
    ['11:00', ['B', 'C', 'D']],
    ['23:00', ['B', 'C', 'D']],
  ])('drops only as many ended items as it must at %s', async (time, expectedTitles) => {
    const snapshot = await createTestSnapshot({ jobs: FOUR_JOBS });

    const { rows } = getWidgetContent(snapshot, 'TodayWidget', `${TODAY}T${time}`);

    expect(rows.map((row) => row.title)).toEqual(expectedTitles);
  });

  test('omits the start time on a later day of a multi-day item', async () => {
    const jobs = buildJobs({ Trip: { startDate: '2027-02-16', endDate: '2027-02-18', startTime: '09:00' } });

    const { rows } = getWidgetContent(await createTestSnapshot({ jobs }), 'TodayWidget');

    expect(rows).toMatchObject([{ title: 'Trip', detail: 'Deadline' }]);
  });

  test('lists an upcoming multi-day item once', async () => {
    const jobs = buildJobs({ Trip: { startDate: '2027-02-18', endDate: '2027-02-20' } });

    const { upcoming } = getWidgetContent(await createTestSnapshot({ jobs }), 'TodayWidget');

    expect(upcoming.rows).toMatchObject([{ title: 'Trip', detail: 'Tomorrow · Deadline' }]);
  });
});

describe('next item widget', () => {
  test.each([
    ['2027-02-17T13:59', 'Shoot', '2:00 PM'],
    ['2027-02-17T14:00', 'Draft', 'Today · Deadline'],
    ['2027-02-18T00:00', 'Class', 'Tomorrow · 7:00 PM'],
    ['2027-02-19T19:00', 'Nothing coming up', null],
  ])('at %s shows %s', async (time, title, detail) => {
    const snapshot = await createTestSnapshot({
      jobs: buildJobs({
        Draft: {},
        Shoot: { startTime: '14:00' },
        Class: { startDate: '2027-02-19', startTime: '19:00' },
      }),
    });

    expect(getWidgetContent(snapshot, 'NextItemWidget', time)).toMatchObject({ title, detail });
  });

  test('skips a finished item', async () => {
    const jobs = buildJobs({ Call: { startTime: '11:00', doneAt: 1 }, Shoot: { startTime: '14:00' } });

    expect(getWidgetContent(await createTestSnapshot({ jobs }), 'NextItemWidget').title).toBe('Shoot');
  });
});
