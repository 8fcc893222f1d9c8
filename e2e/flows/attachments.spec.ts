import type { Page } from '@playwright/test';

import { createPhoto, pickFiles } from '../support/files';
import { expect, test } from '../support/test';

async function dragFromCenter(page: Page, deltaX: number, deltaY: number) {
  await page.mouse.move(195, 420);
  await page.mouse.down();
  await page.mouse.move(195 + deltaX, 420 + deltaY, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ app, page }) => {
  await app.open('/job/new', { data: 'empty' });
  await pickFiles(
    app,
    'Add photo',
    createPhoto('A.png', [255, 200, 160]),
    createPhoto('B.png', [170, 210, 250]),
  );
  await app.tapButton('Open A.png');
  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('swiping left shows the next photo', async ({ page }) => {
  await dragFromCenter(page, -160, 0);

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('swiping down closes the viewer', async ({ page }) => {
  await dragFromCenter(page, 0, 200);

  await expect(page.getByRole('button', { name: 'Share photo' })).toBeHidden();
});

test('a double tap enlarges the photo 2.5 times', async ({ page }) => {
  const photo = page.getByRole('img', { name: 'A.png' });

  await photo.dblclick({ delay: 30 });

  await expect.poll(() => photo.locator('img').boundingBox()).toMatchObject({ width: 975 });
});
