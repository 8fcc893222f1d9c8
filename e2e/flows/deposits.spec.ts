import { JobEditorPage } from '../pages/JobEditorPage';
import { JobListPage } from '../pages/JobListPage';
import { expect, test } from '../support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** The four unpaid sample jobs of Mauve Studio add up to 6,288,800, and the test adds a fifth of 200,000. */
const MESSAGE =
  '[Web발신]\n신한02/16 14:20\n110-***-123456\n입금 6,488,800\n잔액 9,500,000\n (주)MAUVE STUDIO';

test('one transfer that covers five jobs is recorded in three taps', async ({ app, page }) => {
  const jobEditor = new JobEditorPage(app);
  await app.open('/jobs', { data: 'sample' });
  await jobEditor.startJob('Album', '200000');
  await app.fillField('Client', 'Mauve Studio');
  await jobEditor.saveJob();
  await new JobListPage(app).searchJobs('Mauve');
  await page.evaluate((text) => navigator.clipboard.writeText(text), MESSAGE);
  app.tapCount = 0;

  await app.tapButton('Match deposit');
  await app.tapButton('Paste bank message');
  await app.tapButton('Mark 5 received');

  await expect(page.getByRole('button', { name: 'Received Feb 16' })).toHaveCount(5);
  expect(app.tapCount).toBe(3);
});
