import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildDeviceEvent } from '../../../dev/sampleData/buildDeviceEvent';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createDevice, exportArchive } from '../../../dev/testing/backupDevices';
import { getWidgetContent } from '../../../dev/testing/createTestSnapshot';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import { findJob } from '../../database/queries/jobs';

const JOB = buildJob({ title: 'Shoot', workItems: [{ startDate: '2027-02-17' }] });

async function runPendingSync(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderSyncedApp(url = '/?date=2027-02-17') {
  const app = await renderApp({ url, jobs: [JOB] });
  await runPendingSync();
  return app;
}

function listTodayRows({ widgets }: FakeServices) {
  return getWidgetContent(widgets.getSnapshot(), 'TodayWidget').rows;
}

test('rewrites the snapshot after a change, and not during the tap', async () => {
  const { user, services } = await renderSyncedApp();

  await user.press((await findSheet()).getByRole('checkbox'));
  expect(listTodayRows(services)).toMatchObject([{ isDone: false }]);
  await runPendingSync();

  expect(listTodayRows(services)).toMatchObject([{ isDone: true }]);
});

test('rewrites the snapshot without delay when the user leaves the app', async () => {
  const { user, services } = await renderSyncedApp();
  await user.press((await findSheet()).getByRole('checkbox'));

  await act(async () => services.system.emitBackground());

  expect(listTodayRows(services)).toMatchObject([{ isDone: true }]);
});

test('reads the device calendar again on return to the foreground', async () => {
  const { services } = await renderSyncedApp('/settings');
  services.deviceCalendar.state.permission = 'granted';
  services.deviceCalendar.state.events = [buildDeviceEvent({ title: 'Dentist', startDate: '2027-02-17' })];

  await act(async () => services.system.emitForeground());
  await runPendingSync();

  expect(listTodayRows(services)).toMatchObject([{ title: 'Shoot' }, { title: 'Dentist' }]);
});

test('rewrites the snapshot after an import', async () => {
  const jobs = [buildJob({ title: 'Imported class', workItems: [{ startDate: '2027-02-17' }] })];
  const { services } = await renderSyncedApp('/settings/backup');
  const content = await exportArchive(await createDevice({ jobs }));
  services.filePickers.setNextSelection([{ fileName: 'backup.tar', content }]);

  await pressButtons('Import a backup', 'Replace my data');
  await screen.findByText('Backup imported');
  await runPendingSync();

  expect(listTodayRows(services)).toMatchObject([{ title: 'Imported class' }]);
});

test('leaves no job in the snapshot after all data is cleared', async () => {
  const { services } = await renderSyncedApp('/settings/backup');

  await pressButtons('Clear all data', 'Skip backup', 'Clear everything');
  await screen.findByText('All data cleared');
  await runPendingSync();

  expect(JSON.stringify(services.widgets.getSnapshot())).not.toContain('Shoot');
});

test('keeps a change when the snapshot write fails, and says so', async () => {
  const { user, services, database } = await renderSyncedApp();
  jest.spyOn(services.widgets, 'writeSnapshot').mockImplementation(() => {
    throw new Error('The app group is unavailable');
  });

  await user.press((await findSheet()).getByRole('checkbox'));
  await runPendingSync();

  expect(screen.getByText('Couldn’t update the widgets. Your data is saved.')).toBeOnTheScreen();
  expect(findJob(database, JOB.id)?.status).toBe('done');
});
