import { defineScreenshots } from '../support/defineScreenshots';

/** The balance of last month's wedding in the sample data, whose client has several unpaid payments. */
const PAYMENT_ID = 'sample-26-payment-2';

defineScreenshots('invoices', async ({ app, page, t, openApp, captureState }) => {
  await openApp(`/remind?paymentId=${PAYMENT_ID}`, { data: 'sample' });
  await captureState('reminder-message');

  await openApp(`/invoice?paymentId=${PAYMENT_ID}`);
  await app.tapButton(new RegExp(t('invoices.includedPayments')));
  await app.tap(app.sheet.getByRole('checkbox').nth(1));
  await captureState('payments');

  await app.tapButton(t('common.done'));
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('preview');

  await app.tapButton(t('invoices.share'));
  await page.getByText(t('invoices.attached')).waitFor();
  await captureState('shared');

  await openApp('/jobs?filter=unpaid');
  await app.tap(page.getByRole('button', { name: t('payments.remind') }));
  await captureState('overdue-message');
  await app.tapButton(t('invoices.reminder.send'));
  await app.tap(page.getByRole('button', { name: t('payments.markReceived') }));
  await captureState('reminded');

  await openApp('/invoice?paymentId=deleted');
  await captureState('nothing-owed');

  await openApp('/settings/invoice-sender');
  await app.fillField(t('invoices.sender.bankName'), '');
  await app.fillField(t('invoices.sender.businessNumber'), '123-45-67890');
  await app.tapButton(t('common.save'));
  await page.getByText(t('common.validation.businessNumberInvalid')).waitFor();
  await captureState('sender-errors');
});

defineScreenshots('invoices-crowded', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/jobs', { data: 'crowded' });
  await app.tap(page.getByRole('button', { name: t('payments.markReceived') }).first());
  await app.tapButton(t('payments.actions.invoice'));
  await app.tapButton(t('invoices.share'));
  await page.getByText(t('invoices.attached')).waitFor();
  await captureState('shared');

  await app.tapButton(t('common.done'));
  await page
    .getByText(t('payments.history.invoicedOn', { date: '' }).trim())
    .first()
    .waitFor();
  await captureState('invoiced');
});
