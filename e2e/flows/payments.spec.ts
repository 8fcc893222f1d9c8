import { JobListPage } from '../pages/JobListPage';
import { expect, test } from '../support/test';

test('the job list marks a payment received in two taps', async ({ app }) => {
  await app.open('/jobs', { data: 'sample' });

  await app.tapButton('Mark received: Lookbook');
  await app.tapButton('Mark received', app.sheet);

  await expect(app.sheet).toBeHidden();
  await expect(new JobListPage(app).getRow('Lookbook')).toContainText('Received Feb 17');
  expect(app.tapCount).toBe(2);
});

test('a double tap stores one partial receipt', async ({ app }) => {
  await app.open('/jobs?filter=unpaid', { data: 'sample' });
  await app.tapButton('Mark received: Launch reels');
  await app.fillField('Amount received', '300000');

  await app.sheet.getByRole('button', { name: 'Mark received' }).dblclick();
  await expect(app.sheet).toBeHidden();
  await app.open('/jobs?filter=unpaid');

  await expect(new JobListPage(app).getRow('Launch reels')).toContainText('₩473,600 left');
});

test('Undo is offered after the sheet has closed', async ({ app }) => {
  await app.open('/jobs?filter=unpaid', { data: 'sample' });
  await app.tapButton('Mark received: Launch reels');
  await app.tapButton('Mark received', app.sheet);

  await app.sheet.waitFor({ state: 'hidden' });
  await app.tapButton('Undo');

  await expect(new JobListPage(app).getRow('Launch reels')).toContainText('7 days late');
});
