import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { failCommits } from '../../../dev/fakes/sqlite';
import { listFilePaths } from '../../../dev/testing/attachmentFixtures';
import {
  createDevice,
  createSourceDevice,
  createTargetDevice,
  exportArchive,
  type Device,
} from '../../../dev/testing/backupDevices';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { findDialog, findSheet, renderApp } from '../../../dev/testing/renderApp';
import { jobs } from '../../database/schema';

async function renderBackupScreen(device?: Device) {
  const { services, database, getUrl } = await renderApp({
    url: '/settings/backup',
    services: device ?? (await createTargetDevice()),
  });

  async function pickBackup(content?: string) {
    const archive = content ?? (await exportArchive(await createSourceDevice()));
    services.filePickers.setNextSelection([{ fileName: 'backup.tar', content: archive }]);
    await pressButtons('Import a backup');
  }

  const listJobIds = () =>
    database
      .select()
      .from(jobs)
      .all()
      .map((job) => job.id);
  return { services, getUrl, pickBackup, listJobIds };
}

describe('export', () => {
  test('shares one tar file', async () => {
    const { services } = await renderBackupScreen();

    await pressButtons('Export a backup', 'I saved it');

    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'payday-cat-backup-2027-02-17.tar', mimeType: 'application/x-tar' },
    ]);
  });

  test.each([
    ['I saved it', 'Today'],
    ['Not saved', 'No backup yet'],
  ])('answering "%s" shows "%s"', async (answer, headline) => {
    await renderBackupScreen();

    await pressButtons('Export a backup', answer);

    expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
  });

  test('says how many missing files were left out', async () => {
    const { services } = await renderBackupScreen();
    services.fileStorage.files.clear();

    await pressButtons('Export a backup');

    expect((await findDialog()).getByText(/1 unavailable attachment was left out/)).toBeOnTheScreen();
  });

  test('shows progress and stays open while it runs', async () => {
    const { services, getUrl } = await renderBackupScreen();
    jest.spyOn(services.fileStorage, 'calculateSha256').mockReturnValue(new Promise(noop));

    await pressButtons('Export a backup', 'Back');

    expect(screen.getByRole('progressbar', { name: 'Making your backup…' })).toBeOnTheScreen();
    expect(getUrl()).toBe('/settings/backup');
  });

  test('explains a storage failure', async () => {
    const { services } = await renderBackupScreen();
    jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new Error('Disk full'));

    await pressButtons('Export a backup');

    expect(
      await screen.findByRole('alert', { name: /Couldn’t make the backup.*free storage/ }),
    ).toBeOnTheScreen();
  });

  test('is suggested 30 days after the first job', async () => {
    const device = await createTargetDevice();
    device.clock.setNow('2027-03-19T08:00');

    await renderBackupScreen(device);

    expect(screen.getByText('Your recent changes aren’t in a backup yet.')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('shows what it will replace', async () => {
    const { pickBackup } = await renderBackupScreen();

    await pickBackup();

    const sheet = await findSheet();
    expect(sheet.getByText('Made Feb 17, 2027, 9:41 AM')).toBeOnTheScreen();
    expect(sheet.getByLabelText('Jobs: 2 now, 1 in the backup')).toBeOnTheScreen();
  });

  test('changes no row and leaves no file when it is cancelled', async () => {
    const { services, pickBackup, listJobIds } = await renderBackupScreen();

    await pickBackup();
    await pressButtons('Cancel');

    expect(listJobIds()).toEqual(['old-1', 'old-2']);
    expect(listFilePaths(services.fileStorage)).toEqual(['attachments/old.jpg']);
  });

  test('replaces the data after confirmation', async () => {
    const { pickBackup, listJobIds } = await renderBackupScreen();

    await pickBackup();
    await pressButtons('Replace my data');

    expect(await screen.findByText('Backup imported')).toBeOnTheScreen();
    expect(listJobIds()).toEqual(['job-1']);
  });

  test('can be undone once', async () => {
    const { pickBackup, listJobIds } = await renderBackupScreen();

    await pickBackup();
    await pressButtons('Replace my data', 'Undo the import', 'Undo import');
    await screen.findByText('Your earlier data is back');

    expect(listJobIds()).toEqual(['old-1', 'old-2']);
    expect(screen.queryByRole('button', { name: 'Undo the import' })).toBeNull();
  });

  test('says that undoing on a new install leaves no job', async () => {
    const { pickBackup } = await renderBackupScreen(await createDevice());

    await pickBackup();
    await pressButtons('Replace my data');

    expect(await screen.findByText('Back to Feb 17, when you had no jobs')).toBeOnTheScreen();
  });

  test('gives the reason for refusing a file', async () => {
    const { pickBackup } = await renderBackupScreen();

    await pickBackup('date,amount');

    expect(
      await screen.findByRole('alert', { name: /It doesn’t look like a Payday Cat backup/ }),
    ).toBeOnTheScreen();
  });

  test('says that nothing changed when the commit fails', async () => {
    const { services, pickBackup } = await renderBackupScreen();
    await pickBackup();
    failCommits(services.sqlite);

    await pressButtons('Replace my data');

    expect(
      await screen.findByRole('alert', { name: /Couldn’t import the backup.*hasn’t changed/ }),
    ).toBeOnTheScreen();
  });
});

describe('clear all data', () => {
  test.each([
    [['Skip backup', 'Clear everything'], []],
    [['Back up first', 'I saved it', 'Clear everything'], []],
    [
      ['Back up first', 'Not saved'],
      ['old-1', 'old-2'],
    ],
    [
      ['Skip backup', 'Cancel'],
      ['old-1', 'old-2'],
    ],
  ])('answering %j leaves the jobs %j', async (answers, expectedJobIds) => {
    const { listJobIds } = await renderBackupScreen();

    await pressButtons('Clear all data', ...answers);
    await screen.findByRole('button', { name: 'Export a backup' });

    expect(screen.queryByText('Clear all data?')).toBeNull();
    expect(listJobIds()).toEqual(expectedJobIds);
  });

  test('deletes no device calendar event', async () => {
    const { services } = await renderBackupScreen(await createSourceDevice());
    const deleteEvent = jest.spyOn(services.deviceCalendar, 'deleteEvent');

    await pressButtons('Clear all data', 'Skip backup', 'Clear everything');
    await screen.findByText('All data cleared');

    expect(deleteEvent).not.toHaveBeenCalled();
  });
});
