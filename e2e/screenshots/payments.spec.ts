import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('payment', async ({ app, page, t, openApp, captureState }) => {
  const amountLabel = t('payments.form.receipt.amount');
  await openApp('/jobs?filter=unpaid', { data: 'sample' });
  await page.getByRole('button', { name: t('payments.markReceived') }).click();
  await captureState('mark-received');

  await app.fillField(amountLabel, '729,600');
  await captureState('shortfall');

  await app.fillField(amountLabel, '900,000');
  await captureState('surplus');

  await app.fillField(amountLabel, '1.5');
  await app.tapButton(t('payments.markReceived'), app.sheet);
  await captureState('invalid');

  await app.sheet.getByRole('button', { name: t('payments.form.receipt.date') }).click();
  await captureState('date');

  await app.tapButton(t('common.back'), app.sheet);
  await app.fillField(amountLabel, '773,600');
  await app.tapButton(t('payments.markReceived'), app.sheet);
  await captureState('confirmation');

  await app.sheet.waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: t('common.undo') }).hover();
  await captureState('undo');
});

defineScreenshots('payment-settled', async ({ app, page, t, formatAmount, openApp, captureState }) => {
  await openApp('/jobs?filter=paid', { data: 'sample' });
  await page
    .getByRole('button', { name: t('jobList.paymentDetails') })
    .first()
    .click();
  await captureState('received');

  await app.sheet.getByRole('button', { name: `${t('payments.history.receipt')},` }).click();
  await captureState('edit');

  await app.tapButton(t('common.back'), app.sheet);
  await app.tapButton(t('payments.actions.refund'), app.sheet);
  await app.fillField(t('payments.form.refund.amount'), '50,000');
  await captureState('refund');

  await app.tapButton(t('common.save'), app.sheet);
  await app.openTab(t('shell.tabs.income'));
  await page.getByRole('radiogroup', { name: t('dates.chooseMonth') }).hover();
  await page.mouse.wheel(0, 3000);
  await page.getByText(formatAmount(-50_000)).scrollIntoViewIfNeeded();
  await captureState('refund-in-income');
});

defineScreenshots('payment-crowded', async ({ app, page, t, openApp, captureState }) => {
  const markReceivedButton = page.getByRole('button', { name: t('payments.markReceived') }).first();
  await openApp('/jobs', { data: 'crowded' });
  await markReceivedButton.click();
  await captureState('partial');

  await app.tapButton(t('payments.actions.writeOff'), app.sheet);
  await page
    .getByRole('button', { name: t('jobList.paymentDetails') })
    .first()
    .click();
  await captureState('written-off');

  await openApp('/jobs?filter=unpaid', { storage: 'full' });
  await markReceivedButton.click();
  await app.tapButton(t('payments.markReceived'), app.sheet);
  await app.sheet.getByText(t('common.saveFailed')).waitFor();
  await captureState('failed-write');
});
