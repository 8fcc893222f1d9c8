import { JobListPage } from '../pages/JobListPage';
import { expect, test } from '../support/test';

test('scrolling loads the pages up to the oldest job', async ({ app, page }) => {
  const jobList = new JobListPage(app);
  await app.open('/jobs', { data: 'sample' });

  await expect(async () => {
    await jobList.scrollDown();
    await expect(page.getByText('Received Apr 18, 2026')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a title stays listed while an input method composes it', async ({ app, page }) => {
  const jobList = new JobListPage(app);
  await app.open('/jobs', { data: 'sample', language: 'ko' });
  const searchField = page.getByRole('textbox');
  await searchField.focus();
  const session = await page.context().newCDPSession(page);

  for (const text of ['ㄹ', '로', '록']) {
    await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });

    await expect(searchField).toHaveValue(text);
    await expect(jobList.getRow('화보 촬영')).toBeHidden();
    await expect(jobList.getRow('로고 리뉴얼')).toBeVisible();
  }
});
