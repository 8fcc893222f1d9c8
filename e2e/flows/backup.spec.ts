import { readFileSync } from 'node:fs';

import { BackupPage } from '../pages/BackupPage';
import type { App } from '../support/App';
import { createPhoto, downloadFile, pickFiles } from '../support/files';
import { expect, test } from '../support/test';

const CONTRACT = {
  name: 'Contract [final].docx',
  buffer: readFileSync('dev/testing/fixtures/contract.docx'),
};

async function openBackupScreen(app: App) {
  await app.openTab('Settings');
  await app.tapButton(/^Backup and data/);
}

async function returnToJobList(app: App) {
  await app.tapButton('Back');
  await app.openTab('Jobs');
}

test('attachments survive an export, Clear all data, an import and a restart', async ({ app, page }) => {
  const backupPage = new BackupPage(app);
  const jobRow = page.getByRole('button', { name: /^Lookbook/ });
  await app.open('/job/new', { data: 'empty' });
  await app.fillField('Title', 'Lookbook');
  await pickFiles(app, 'Add photo', createPhoto('Draft.png', [255, 200, 160]));
  await pickFiles(app, 'Add file', CONTRACT);
  await expect(page.getByText(CONTRACT.name)).toBeVisible();
  await app.tapButton('Save');

  await openBackupScreen(app);
  const backup = await backupPage.exportBackup();
  await backupPage.clearAllData();
  await returnToJobList(app);
  await expect(jobRow).toBeHidden();

  await openBackupScreen(app);
  await backupPage.pickBackup(backup);
  await expect(page.getByLabel('Attachments: 0 now, 2 in the backup')).toBeVisible();
  await backupPage.confirmImport();
  await returnToJobList(app);
  await app.tap(jobRow);
  await page.waitForURL('**/job/*');
  await page.reload();

  const thumbnail = page.getByRole('button', { name: 'Open Draft.png' }).locator('img');
  await thumbnail.scrollIntoViewIfNeeded();
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 900);
  expect(await downloadFile(app, `Open ${CONTRACT.name}`)).toEqual(CONTRACT);
});

test('known fault: a truncated backup is refused with the reason', async ({ app, page }) => {
  const backupPage = new BackupPage(app);
  await app.open('/settings/backup', { data: 'sample' });
  const backup = await backupPage.exportBackup();

  await backupPage.pickBackup({ ...backup, buffer: backup.buffer.subarray(0, -2000) });

  await expect(page.getByText('The file is damaged or incomplete. Your data hasn’t changed.')).toBeVisible();
});
