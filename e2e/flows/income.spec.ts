import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/test';

test('draws the total of each bar inside the control that selects it', async ({ app, page }) => {
  await app.open('/income', { data: 'sample' });

  // `force` clicks whatever covers the label.
  await page.locator('svg text').first().click({ force: true });

  await expect(page.getByRole('radio', { name: /^September 2026/ })).toBeChecked();
});

test('pages the chart with a swipe', async ({ app, page }) => {
  await app.open('/income', { data: 'sample' });

  await page
    .getByRole('radio', { name: /^October 2026/ })
    .dragTo(page.getByRole('radio', { name: /^March 2027/ }), { steps: 10 });

  await expect(page.getByRole('radio', { name: /^June 2026/ })).toBeChecked();
});

test('known fault: the exported CSV is UTF-8 with a byte order mark', async ({ app, page }) => {
  await app.open('/income?period=year', { data: 'sample', language: 'ko' });

  const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton('CSV로 내보내기')]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF작업일,입금 예정일,받은 날,거래처,/);
});
