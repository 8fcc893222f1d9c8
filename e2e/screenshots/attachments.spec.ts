import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { defineScreenshots } from '../support/defineScreenshots';
import { createPhoto, pickFiles } from '../support/files';
import { test } from '../support/test';

/** Deletes the preview's attachment files from IndexedDB, and keeps its database. */
function deleteAttachmentFiles(page: Page) {
  return page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction.objectStore('keyval').delete(IDBKeyRange.bound('file:attachments/', 'file:attachments/~'));
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  });
}

defineScreenshots('attachments', async ({ app, page, t, openApp, captureState }) => {
  async function captureSection(stateName: string) {
    await page
      .getByRole('heading', { name: t('attachments.title') })
      .evaluate((heading) => heading.scrollIntoView());
    await captureState(stateName);
  }

  await openApp('/job/sample-1', { data: 'sample' });
  await captureSection('empty');

  const oversizedPath = test.info().outputPath('wedding-raw.zip');
  await writeFile(oversizedPath, Buffer.alloc(52_428_801));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton(t('attachments.add.file')),
  ]);
  await captureSection('attaching');
  await fileChooser.setFiles(oversizedPath);
  await page.getByText('wedding-raw.zip').waitFor();
  await captureSection('too-large');

  await app.tapButton(t('attachments.add.link'));
  await app.fillField(t('attachments.linkField'), 'drive.example.com');
  await app.tapButton(t('attachments.add.link'));
  await captureSection('invalid-link');

  await app.fillField(
    t('attachments.linkField'),
    'https://drive.example.com/folders/2027-winter-wedding-selects',
  );
  await app.tapButton(t('attachments.add.link'));
  await pickFiles(
    app,
    t('attachments.add.photo'),
    createPhoto('IMG_2041.png', [255, 200, 160]),
    createPhoto('IMG_2042.png', [170, 210, 250]),
    createPhoto('IMG_2043.png', [191, 230, 190]),
  );
  await pickFiles(
    app,
    t('attachments.add.file'),
    { name: '정산 내역.xlsx', buffer: Buffer.alloc(48_000) },
    {
      name: '[최종] 2027년 상반기 모브 스튜디오 본식 스냅 촬영 용역 계약서_날인본_진짜최종.pdf',
      buffer: Buffer.alloc(2_500_000),
    },
  );
  await page.getByText('정산 내역.xlsx').waitFor();
  await captureSection('filled');

  await app.tapButton(t('attachments.open', { name: 'IMG_2042.png' }));
  await captureState('viewer');
  await app.tapButton(t('common.close'), page.getByRole('dialog'));

  await app.tapButton(t('common.save'));
  await deleteAttachmentFiles(page);
  await openApp('/job/sample-1');
  await captureSection('unavailable');
});
