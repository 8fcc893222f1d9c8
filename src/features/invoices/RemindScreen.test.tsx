import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../dev/sampleData/buildJob';
import { SAMPLE_SENDERS } from '../../../dev/sampleData/sampleSender';
import { renderApp } from '../../../dev/testing/renderApp';
import { findJob } from '../../database/queries/jobs';

const SEND_BUTTON = { name: 'Send message' };

function openReminder() {
  const payment = {
    enteredAmount: 800_000,
    payday: { kind: 'monthStart', yearMonth: '2027-02' },
    receipts: [{ date: '2027-02-01', amount: 300_000 }],
  };
  return renderApp({
    url: '/remind?paymentId=job-1-payment-1',
    jobs: [buildJob({ title: 'R&D reels', payments: [payment] })],
    invoiceSender: SAMPLE_SENDERS.en,
  });
}

test('shares a message with the job, the amount left, the agreed date and the account', async () => {
  const { user, services } = await openReminder();

  await user.press(await screen.findByRole('button', SEND_BUTTON));

  expect(services.sharing.sharedTexts[0].split('\n')).toEqual([
    'Hello, this is Jiwoo Han.',
    'I haven’t seen the payment for “R&D reels” yet, so I’m checking in.',
    '',
    'Amount remaining: ₩500,000',
    'Agreed date: Early Feb',
    'Account: Saebom Bank 110-123-456789 (Jiwoo Han)',
    '',
    'If you have already sent it, please disregard this message. Thank you!',
  ]);
});

test('shares the message as the user edited it', async () => {
  const { user, services } = await openReminder();
  await user.paste(await screen.findByLabelText('Message'), 'Any news?');

  await user.press(screen.getByRole('button', SEND_BUTTON));

  expect(services.sharing.sharedTexts).toEqual(['Any news?']);
});

test('records the date of the reminder on the payment', async () => {
  const { user, database } = await openReminder();

  await user.press(await screen.findByRole('button', SEND_BUTTON));

  expect(findJob(database, 'job-1').payments[0].lastRemindedDate).toBe('2027-02-17');
});

test('records no reminder when the share sheet is dismissed', async () => {
  const { user, services, database } = await openReminder();
  services.sharing.shouldDismissText = true;

  await user.press(await screen.findByRole('button', SEND_BUTTON));

  expect(findJob(database, 'job-1').payments[0].lastRemindedDate).toBeNull();
});

test('writes a corrected account number into the message', async () => {
  const { user } = await openReminder();

  await user.press(await screen.findByRole('button', { name: 'Pay to' }));
  await user.paste(await screen.findByLabelText('Account number'), '333-22-1');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/Saebom Bank 333-22-1/);
});
