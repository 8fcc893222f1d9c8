import type { Page } from '@playwright/test';

import { BackupPage } from '../pages/BackupPage';
import { defineScreenshots } from '../support/defineScreenshots';
import { downloadFile, pickFiles, type TestFile } from '../support/files';

/** Keeps the next export or import in progress, after `fileCount` files, until the page reloads. */
function suspendHashing(page: Page, fileCount = 0) {
  return page.evaluate((remainingCount) => {
    const calculateDigest = crypto.subtle.digest.bind(crypto.subtle);
    crypto.subtle.digest = (algorithm, data) =>
      remainingCount-- > 0 ? calculateDigest(algorithm, data) : new Promise(() => undefined);
  }, fileCount);
}

/** Makes every export fail as on a full disk, until the page reloads. */
function failHashing(page: Page) {
  return page.evaluate(() => {
    crypto.subtle.digest = () => Promise.reject(new Error('Injected digest failure'));
  });
}

function replaceText({ name, buffer }: TestFile, pattern: RegExp, replacement: string): TestFile {
  const text = buffer.toString('latin1').replace(pattern, (match) => replacement.padEnd(match.length));
  return { name, buffer: Buffer.from(text, 'latin1') };
}

defineScreenshots('backup', async ({ app, page, t, openApp, captureState }) => {
  const backupPage = new BackupPage(app, t);

  async function captureText(stateName: string, text: string) {
    await page.getByText(text).waitFor();
    await captureState(stateName);
  }

  await openApp('/settings/backup', { data: 'sample' });
  await captureState('suggested');
  const backup = await downloadFile(app, t('backup.export.action'));
  await captureState('saved-question');
  await app.tapButton(t('backup.export.saved'));
  await captureText('saved', t('backup.export.done'));
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await failHashing(page);
  await app.tapButton(t('backup.export.action'));
  await captureText('export-failed', t('backup.failures.export'));

  await openApp('/settings/backup', { data: 'crowded', now: '2027-03-01T10:00' });
  for (const [stateName, file] of Object.entries({
    foreign: { name: 'notes.txt', buffer: Buffer.from('notes') },
    damaged: { ...backup, buffer: backup.buffer.subarray(0, -5000) },
    newer: replaceText(backup, /"version":1/, '"version":2'),
    'unsafe-path': replaceText(backup, /"database.sqlite"/, '"../a.sqlite"'),
    'too-large': replaceText(backup, /\d+,"sha256":"\w+"/, '999999999,"sha256":""'),
  })) {
    await backupPage.pickBackup(file);
    await captureText(stateName, t('backup.failures.validate'));
    await app.tapButton(t('common.close'));
  }

  await backupPage.pickBackup(backup);
  await captureText('review', t('backup.import.reviewTitle'));
  await backupPage.confirmImport();
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('imported');
  await app.tapButton(t('backup.undo.action'));
  await captureState('undo-question');
  await app.tapButton(t('common.cancel'), app.dialog);

  await app.tapButton(t('backup.clear.action'));
  await captureState('clear-offer');
  await app.tapButton(t('backup.clear.skipBackup'));
  await captureText('clear-question', t('backup.clear.question'));

  await openApp('/settings/backup', { storage: 'full' });
  await backupPage.pickBackup(backup);
  await captureText('second-review', t('backup.import.reviewTitle'));
  await app.tapButton(t('backup.import.confirm'));
  await app.sheet.waitFor({ state: 'hidden' });
  await captureText('import-failed', t('backup.failures.import'));
  await backupPage.clearAllData();
  await captureText('clear-failed', t('backup.failures.clear'));

  await openApp('/settings/backup', { data: 'empty', storage: 'working' });
  await captureState('new-install');
  await suspendHashing(page);
  await app.tapButton(t('backup.export.action'));
  await captureText('exporting', t('backup.progress.export'));

  await openApp('/job/sample-1', { data: 'sample' });
  await pickFiles(app, t('attachments.add.file'), { name: 'contract.pdf', buffer: Buffer.alloc(200_000) });
  await page.getByText('contract.pdf').waitFor();
  await app.tapButton(t('common.save'));
  await page.getByText(t('jobEditor.saved')).waitFor();
  await openApp('/settings/backup');
  const backupWithFile = await backupPage.exportBackup();
  await suspendHashing(page, 1);
  await backupPage.pickBackup(backupWithFile);
  await captureText('validating', t('backup.progress.validate'));
});
