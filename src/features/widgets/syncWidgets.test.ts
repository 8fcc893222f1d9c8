import { syncWidgets } from './syncWidgets';
import { buildDeviceEvent, WORK_CALENDAR } from '../../../dev/sampleData/buildDeviceEvent';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestSnapshot, getWidgetContent } from '../../../dev/testing/createTestSnapshot';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { getLocalization } from '../../i18n/localization';

const JOB = buildJob({ title: 'Shoot', workItems: [{ startDate: '2027-02-17' }] });

async function setUpSync() {
  const { store, services } = await createTestStore({ jobs: [JOB] });
  return { ...services, runSync: () => syncWidgets(store, services, getLocalization('en')) };
}

test('writes no image while the room is unchanged', async () => {
  const { widgets, runSync } = await setUpSync();
  await runSync();
  const writeImage = jest.spyOn(widgets, 'writeImage');

  await runSync();

  expect(writeImage).not.toHaveBeenCalled();
});

test('keeps only the images that the snapshot uses', async () => {
  const { widgets, runSync } = await setUpSync();
  widgets.images.set('room-previous.png', new Uint8Array());

  await runSync();

  const { imageName } = getWidgetContent(widgets.getSnapshot(), 'RoomWidget');
  expect(widgets.listImageNames()).toEqual(['cat.png', imageName]);
});

test('writes the snapshot when an image write fails', async () => {
  const { widgets, runSync } = await setUpSync();
  jest.spyOn(widgets, 'writeImage').mockRejectedValue(new Error('Disk is full'));

  await expect(runSync()).rejects.toThrow('Disk is full');

  expect(getWidgetContent(widgets.getSnapshot(), 'TodayWidget').rows).toMatchObject([{ title: 'Shoot' }]);
});

test('shows the jobs when the device calendar fails', async () => {
  const { widgets, deviceCalendar, runSync } = await setUpSync();
  jest.spyOn(deviceCalendar, 'getPermission').mockRejectedValue(new Error('Calendar is unavailable'));

  await runSync();

  expect(getWidgetContent(widgets.getSnapshot(), 'TodayWidget').rows).toMatchObject([{ title: 'Shoot' }]);
});

test('omits the events of a hidden calendar', async () => {
  const snapshot = await createTestSnapshot({
    deviceEvents: [buildDeviceEvent({ startDate: '2027-02-17', calendar: WORK_CALENDAR })],
    settings: { visibleCalendarIds: ['home'] },
  });

  expect(getWidgetContent(snapshot, 'TodayWidget').rows).toEqual([]);
});

test('starts each day at local midnight across a daylight saving change', async () => {
  const snapshot = await createTestSnapshot({ now: '2027-03-13T12:00', timeZone: 'America/New_York' });

  const startTimes = snapshot.entries.MonthWidget.slice(1, 3).map(({ startsAt }) =>
    new Date(startsAt).toISOString(),
  );

  expect(startTimes).toEqual(['2027-03-14T05:00:00.000Z', '2027-03-15T04:00:00.000Z']);
});
