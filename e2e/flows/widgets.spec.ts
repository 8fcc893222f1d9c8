import { expect, test } from '../support/test';

test('the room widget opens the cat room', async ({ app, page }) => {
  await app.open('/', { view: 'widgets', data: 'empty' });

  await page.getByRole('link', { name: 'ios RoomWidget systemSmall' }).click();

  await expect(page.getByRole('heading', { name: 'Cat room' })).toBeVisible({ timeout: 60_000 });
});
