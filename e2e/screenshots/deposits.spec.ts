import { defineScreenshots } from '../support/defineScreenshots';

function createMessage(amountText: string, senderName: string): string {
  return `[Web발신]\n[KB]02/16 14:20\n123456**789\n${senderName}\n입금\n${amountText}\n잔액9,500,000`;
}

defineScreenshots('deposit', async ({ app, page, t, language, openApp, captureState }) => {
  await openApp('/deposit', { data: 'empty' });
  await captureState('nothing-owed');

  await openApp('/deposit', { data: 'crowded' });
  await captureState('start');

  await app.fillField(t('deposits.message'), '[KB]02/16 14:20\n출금 52,000원');
  await captureState('withdrawal');

  const senderName = language === 'ko' ? '(주)모브스튜디오' : 'MAUVE STUDIO';
  await app.fillField(t('deposits.message'), createMessage('4,258,100', senderName));
  await page.getByText(t('deposits.match.best')).waitFor();
  await captureState('several-payments');

  await app.fillField(t('deposits.amount'), '1,173,600');
  await captureState('other-rate');

  await app.fillField(t('deposits.amount'), '84,354,321,119');
  await captureState('long-text');

  await app.fillField(t('deposits.amount'), '3,000,000');
  await captureState('no-match');

  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureState('manual');
  await app.tap(page.getByRole('button', { name: t('payments.actions.writeOff') }));
  await captureState('write-off');

  await app.tapButton(t('payments.markSeveralReceived', { paymentCount: 2 }));
  await captureState('confirmation');

  await openApp('/deposit');
  await app.fillField(t('deposits.message'), createMessage('3,000,000', senderName));
  await captureState('already-recorded');
});
