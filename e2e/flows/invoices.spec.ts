import { JobEditorPage } from '../pages/JobEditorPage';
import { JobListPage } from '../pages/JobListPage';
import { downloadFile } from '../support/files';
import { expect, test } from '../support/test';

test('the first invoice asks for the account, and is attached to its job', async ({ app, page }) => {
  const jobEditor = new JobEditorPage(app);
  await app.open('/jobs', { data: 'empty' });
  await jobEditor.startJob('Website', '300만');
  await jobEditor.saveJob();

  await app.tapButton('Mark received: Website');
  await app.tapButton('Invoice');
  await app.fillField('Your name or business name', 'Jiwoo Han');
  await app.fillField('Bank', 'Saebom Bank');
  await app.fillField('Account number', '110-123-456789');
  await app.tapButton('Save and continue');
  await app.fillField('Bill to', 'Lumi Lab');
  const invoice = await downloadFile(app, 'Share PDF');
  await app.tapButton('Done');
  await app.tap(new JobListPage(app).getRow('Website'));

  expect(invoice.buffer.toString()).toContain('Saebom Bank 110-123-456789');
  await expect(page.getByText('Invoice 20270217-01 Lumi Lab')).toBeVisible();
});

test('one invoice covers every unpaid payment of a client', async ({ app }) => {
  await app.open('/jobs?filter=unpaid', { data: 'sample' });
  await app.tap(new JobListPage(app).getRow('Lookbook'));
  await app.tapButton('Invoice');

  await app.tapButton('Payments on this invoice, 1 of 4');
  await app.tapButton('Select all');
  await app.tapButton('Done');
  const invoice = await downloadFile(app, 'Share PDF');

  expect(invoice.buffer.toString()).toContain('일금 육백이십팔만팔천팔백원정');
});

test('an overdue row shows the reminder that was sent from it', async ({ app, page }) => {
  await app.open('/jobs?filter=unpaid', { data: 'sample' });

  await app.tapButton('Remind: Launch reels');
  await downloadFile(app, 'Send message');

  await expect(page.getByText('Reminded Feb 17')).toBeVisible();
});
