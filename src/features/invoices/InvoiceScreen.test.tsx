import { screen } from '@testing-library/react-native';

import { failCommits } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { SAMPLE_SENDERS } from '../../../dev/sampleData/sampleSender';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import { findInvoiceSender, getNextInvoiceNumber } from '../../database/queries/invoices';
import { findJob } from '../../database/queries/jobs';

const jobs = [
  buildJob({
    id: 'logo',
    clientName: 'Oreum Coffee',
    vatMode: 'added',
    withholdingRate: 'business3Percent',
    payments: [{ enteredAmount: 1_000_000, receipts: [{ date: '2027-02-01', amount: 67_000 }] }],
  }),
  buildJob({
    id: 'menu',
    title: 'Menu board',
    clientName: '(주)OREUM COFFEE',
    payments: [{ enteredAmount: 500_000 }],
  }),
  buildJob({
    id: 'reels',
    title: 'Launch reels',
    clientName: 'Lumi Lab',
    payments: [{ enteredAmount: 800_000 }],
  }),
];

function openInvoice(options = {}) {
  return renderApp({
    url: '/invoice?paymentId=logo-payment-1',
    jobs,
    invoiceSender: SAMPLE_SENDERS.en,
    ...options,
  });
}

async function shareInvoice(user) {
  await user.press(await screen.findByRole('button', { name: 'Share PDF' }));
}

async function openPaymentSheet(user) {
  await user.press(await screen.findByRole('button', { name: /Payments on this invoice/ }));
  return findSheet();
}

test('previews the amount left after tax and earlier receipts, in figures and Korean words', async () => {
  await openInvoice();

  expect(await screen.findByLabelText('Invoice 20270217-01 for ₩1,000,000')).toHaveTextContent(
    /일금 일백만원정/,
  );
});

test('offers only the unpaid payments of the same client, however its name is spelt', async () => {
  const { user } = await openInvoice();

  const sheet = await openPaymentSheet(user);

  expect(sheet.getAllByRole('checkbox')).toHaveLength(2);
  expect(sheet.queryByText('Launch reels')).toBeNull();
});

test('shares a file named after the corrected recipient, with no path separator', async () => {
  const { user, services } = await openInvoice();
  await user.paste(await screen.findByLabelText('Bill to'), 'Oreum A/B');

  await shareInvoice(user);

  expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Invoice 20270217-01 Oreum A_B.html' }]);
});

test('records a shared invoice on each of its jobs', async () => {
  const { user, database } = await openInvoice();
  const sheet = await openPaymentSheet(user);
  await user.press(sheet.getByRole('checkbox', { name: /Menu board/ }));
  await user.press(sheet.getByRole('button', { name: 'Done' }));

  await shareInvoice(user);

  const expectedJob = {
    attachments: [{ fileName: 'Invoice 20270217-01 Oreum Coffee.html' }],
    payments: [{ lastInvoicedDate: '2027-02-17' }],
  };
  expect([findJob(database, 'logo'), findJob(database, 'menu')]).toMatchObject([expectedJob, expectedJob]);
});

test('uses one number however often the invoice is shared', async () => {
  const { user, database } = await openInvoice();
  await shareInvoice(user);

  await user.press(await screen.findByRole('button', { name: 'Share again' }));

  expect(getNextInvoiceNumber(database, '2027-02-17')).toBe('20270217-02');
});

test('shows an error at an empty recipient', async () => {
  const { user } = await openInvoice();
  await user.clear(await screen.findByLabelText('Bill to'));

  await shareInvoice(user);

  expect(screen.getByRole('alert', { name: 'This can’t be empty.' })).toBeOnTheScreen();
});

test('shares nothing when the invoice cannot be recorded', async () => {
  const { user, services } = await openInvoice();
  failCommits(services.sqlite);

  await shareInvoice(user);

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('explains that nothing is owed when the payment no longer exists', async () => {
  await openInvoice({ jobs: [] });

  expect(await screen.findByRole('heading', { name: 'Nothing is owed on this payment' })).toBeOnTheScreen();
});

describe('without stored sender details', () => {
  async function submitSender(businessNumber) {
    const app = await openInvoice({ invoiceSender: undefined });
    await app.user.paste(await screen.findByLabelText('Your name or business name'), 'Jiwoo Han');
    await app.user.paste(screen.getByLabelText('Bank'), 'Saebom Bank');
    await app.user.paste(screen.getByLabelText('Account number'), '110-123');
    await app.user.paste(screen.getByLabelText('Business registration number (optional)'), businessNumber);
    await app.user.press(screen.getByRole('button', { name: 'Save and continue' }));
    return app;
  }

  test('stores the details and continues to the invoice', async () => {
    const { database } = await submitSender('1234567891');

    expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
    expect(findInvoiceSender(database)).toMatchObject({ name: 'Jiwoo Han', businessNumber: '123-45-67891' });
  });

  test('shows an error at a business number with a wrong check digit', async () => {
    await submitSender('1234567890');

    expect(await screen.findByRole('alert', { name: /Check all ten digits/ })).toBeOnTheScreen();
  });
});
