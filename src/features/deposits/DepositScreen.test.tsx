import { screen } from '@testing-library/react-native';

import { failCommits } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { pressTwiceBeforeRender } from '../../../dev/testing/pressTwiceBeforeRender';
import { findDialog, renderApp } from '../../../dev/testing/renderApp';
import { listPaymentsReceivedInRange } from '../../database/queries/payments';
import { getMonthRange } from '../../domain/dates';

function buildUnpaidJob(title: string, clientName: string, enteredAmount: number) {
  return buildJob({
    id: title,
    title,
    clientName,
    withholdingRate: 'business3Percent',
    payments: [{ enteredAmount }],
  });
}

const JOBS = [
  buildUnpaidJob('Menu', 'Oreum', 1_000_000),
  buildUnpaidJob('Poster', '가나기획', 1_000_000),
  buildUnpaidJob('Banner', '가나기획', 500_000),
  buildJob({ id: 'received', payments: [{ enteredAmount: 300_000, receipts: [{ date: '2027-01-08' }] }] }),
];

function createMessage(amountText: string, dateText = '02/15'): string {
  return `[Web발신]\n[KB]${dateText} 14:20\n123456**789\n(주)가나기획\n입금\n${amountText}\n잔액7,654,321`;
}

async function renderDeposit() {
  const app = await renderApp({ url: '/deposit', jobs: JOBS });
  const pressButton = async (name: string) => app.user.press(await screen.findByRole('button', { name }));
  const typeAmount = (text: string) => app.user.paste(screen.getByLabelText('Deposit amount'), text);

  async function pasteMessage(text: string) {
    app.services.clipboard.setText(text);
    await pressButton('Paste bank message');
  }

  const listFebruaryPayments = () => listPaymentsReceivedInRange(app.database, getMonthRange('2027-02'));
  return { ...app, pressButton, typeAmount, pasteMessage, listFebruaryPayments };
}

test('records a pasted deposit on the payment of its sender, with the date of the message', async () => {
  const { pasteMessage, pressButton, listFebruaryPayments } = await renderDeposit();

  await pasteMessage(createMessage('967,000'));
  await pressButton('Mark received');

  expect(listFebruaryPayments()).toMatchObject([
    { job: { title: 'Poster' }, receipts: [{ date: '2027-02-15', amount: 967_000 }] },
  ]);
});

test('records several payments and corrects their rate', async () => {
  const { pasteMessage, pressButton, listFebruaryPayments } = await renderDeposit();

  await pasteMessage(createMessage('1,467,000'));
  await screen.findByText('It matches at 2.2% withholding, so the rate will be corrected.');
  await pressButton('Mark 2 received');

  expect(listFebruaryPayments()).toMatchObject([
    { paidAmount: 978_000, withholdingRate: 'business2Percent' },
    { paidAmount: 489_000, withholdingRate: 'business2Percent' },
  ]);
});

test('reads a message from the text field', async () => {
  const { user } = await renderDeposit();

  await user.paste(screen.getByLabelText('Bank message'), createMessage('1,450,500'));

  expect(screen.getByRole('radio', { name: '가나기획 · 2 payments, Poster, Banner' })).toBeChecked();
});

test('records the match that the user selects for a typed amount', async () => {
  const { user, typeAmount, pressButton, listFebruaryPayments } = await renderDeposit();

  await typeAmount('967000');
  await user.press(screen.getByRole('radio', { name: /Poster/, checked: false }));
  await pressButton('Mark received');

  expect(listFebruaryPayments()).toMatchObject([
    { job: { title: 'Poster' }, receipts: [{ date: '2027-02-17' }] },
  ]);
});

test('records a deposit that matches nothing on the payment that the user selects', async () => {
  const { user, typeAmount, pressButton, listFebruaryPayments } = await renderDeposit();

  await typeAmount('400000');
  await user.press(screen.getByRole('checkbox', { name: /Banner/ }));
  await pressButton('Mark received');

  expect(listFebruaryPayments()).toMatchObject([{ paidAmount: 400_000, outstandingAmount: 83_500 }]);
});

test('records a matching deposit on another payment that the user selects', async () => {
  const { user, typeAmount, pressButton, listFebruaryPayments } = await renderDeposit();
  await typeAmount('483500');

  await pressButton('Choose payments myself');
  await user.press(screen.getByRole('checkbox', { name: /Menu/ }));
  await pressButton('Mark received');

  expect(listFebruaryPayments()).toMatchObject([{ job: { title: 'Menu' }, paidAmount: 483_500 }]);
});

describe('a deposit that is short by a transfer fee of 500', () => {
  async function writeOffFee() {
    const app = await renderDeposit();
    await app.pasteMessage(createMessage('483,000'));
    await app.user.press(screen.getByRole('checkbox', { name: /Banner/ }));
    await app.pressButton('₩500 will still be owed, Write off');
    return app;
  }

  test('settles the payment when the fee is written off', async () => {
    const { pressButton, listFebruaryPayments } = await writeOffFee();

    await pressButton('Mark received');

    expect(listFebruaryPayments()).toMatchObject([{ paidAmount: 483_000, outstandingAmount: 0 }]);
  });

  test('writes nothing off after the shortfall has changed', async () => {
    const { typeAmount, pressButton, listFebruaryPayments } = await writeOffFee();

    await typeAmount('400000');
    await pressButton('Mark received');

    expect(listFebruaryPayments()).toMatchObject([{ paidAmount: 400_000, outstandingAmount: 83_500 }]);
  });
});

test('matches an amount that was copied by itself', async () => {
  const { pasteMessage } = await renderDeposit();

  await pasteMessage('483,500원\n');

  expect(screen.getByRole('radio', { name: /Banner/ })).toBeChecked();
});

test('keeps the typed amount when the pasted text is unreadable', async () => {
  const { typeAmount, pasteMessage } = await renderDeposit();
  await typeAmount('400000');

  await pasteMessage('See you at 3');

  expect(await screen.findByText(/Couldn’t find one deposit/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('400,000');
});

test('keeps the chosen date when the pasted message has none', async () => {
  const { user, pressButton, pasteMessage } = await renderDeposit();
  await pressButton('Received on, Today, Feb 17');
  await user.press(screen.getByLabelText(/February 15/));

  await pasteMessage('가나기획님이 967,000원을 보냈어요');

  expect(screen.getByRole('button', { name: 'Received on, Mon, Feb 15' })).toBeOnTheScreen();
});

test('discards the selection when another message is pasted', async () => {
  const { user, typeAmount, pasteMessage } = await renderDeposit();
  await typeAmount('400000');
  await user.press(screen.getByRole('checkbox', { name: /Menu/ }));

  await pasteMessage(createMessage('483,500'));

  expect(screen.getByRole('radio', { name: /Banner/ })).toBeChecked();
});

test('records each receipt once for a double tap', async () => {
  const { pasteMessage, listFebruaryPayments } = await renderDeposit();
  await pasteMessage(createMessage('1,450,500'));

  await pressTwiceBeforeRender(screen.getByRole('button', { name: 'Mark 2 received' }));

  expect(listFebruaryPayments()).toMatchObject([{ paidAmount: 967_000 }, { paidAmount: 483_500 }]);
});

test.each([
  ['an empty clipboard', '', /Nothing to paste/],
  ['a withdrawal', createMessage('967,000').replace('입금', '출금'), /That’s a withdrawal/],
  ['unreadable text', 'See you at 3', /Couldn’t find one deposit/],
])('explains %s and leaves the amount to be typed', async (_name, text, expectedMessage) => {
  const { pasteMessage } = await renderDeposit();

  await pasteMessage(text);

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('');
});

test('rejects an ambiguous amount with a message at the field', async () => {
  const { typeAmount } = await renderDeposit();

  await typeAmount('96.7');

  expect(screen.getByRole('alert', { name: 'Enter whole won, without decimals.' })).toBeOnTheScreen();
});

test('warns of a deposit that is already recorded', async () => {
  const { pasteMessage } = await renderDeposit();

  await pasteMessage(createMessage('300,000', '01/08'));

  expect(await screen.findByText(/You already recorded this amount on this date/)).toBeOnTheScreen();
});

test('keeps the deposit and records nothing when the write fails', async () => {
  const { services, pasteMessage, pressButton, listFebruaryPayments } = await renderDeposit();
  await pasteMessage(createMessage('1,450,500'));
  failCommits(services.sqlite);

  await pressButton('Mark 2 received');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('1,450,500');
  expect(listFebruaryPayments()).toEqual([]);
});

test('asks before leaving a match that is not recorded', async () => {
  const { user, services } = await renderApp({ url: '/jobs', jobs: JOBS });
  services.clipboard.setText(createMessage('967,000'));
  await user.press(await screen.findByRole('button', { name: 'Match deposit' }));
  await user.press(await screen.findByRole('button', { name: 'Paste bank message' }));

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
});

test('stores no part of the message', async () => {
  const { services, pasteMessage, pressButton } = await renderDeposit();
  await pasteMessage(createMessage('967,000'));
  await pressButton('Mark received');

  const connection = await services.sqlite.openDatabase();
  const databaseText = Buffer.from(connection.serialize()).toString();

  expect(
    ['Poster', 'Web발신', '123456**789', '(주)', '7,654,321'].filter((text) => databaseText.includes(text)),
  ).toEqual(['Poster']);
});
