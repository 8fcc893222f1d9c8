import { screen, waitFor } from '@testing-library/react-native';

import { failCommits } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { pressTwiceBeforeRender } from '../../../dev/testing/pressTwiceBeforeRender';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import { renderPaymentPanel } from '../../../dev/testing/renderPaymentPanel';
import { getReceivedAmount } from '../../database/queries/monthTotals';

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByTestId('bottom-sheet')).toBeNull());
}

test('acceptance check 5: marking a payment received moves it from expected to received and earns 5 jelly', async () => {
  const payday = { kind: 'monthEnd', yearMonth: '2027-02' } as const;
  const { user } = await renderApp({ jobs: [buildJob({ payments: [{ enteredAmount: 967_000, payday }] })] });
  expect(await screen.findByRole('button', { name: 'Expected, ₩967,000' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cat room, 5 jelly' })).toBeOnTheScreen();

  await user.press(screen.getByLabelText('Jobs'));
  await user.press(await screen.findByRole('button', { name: 'Mark received: Logo redesign' }));
  await user.press((await findSheet()).getByRole('button', { name: 'Mark received' }));
  await waitForSheetToClose();
  await user.press(screen.getByLabelText('Calendar'));

  expect(await screen.findByRole('button', { name: 'Received, ₩967,000' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Expected, ₩0' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cat room, 10 jelly' })).toBeOnTheScreen();
});

test('known fault: 3,000,000 received of 3,300,000 leaves 300,000 owed as the next default', async () => {
  const { user, submitAmount } = await renderPaymentPanel({
    enteredAmount: 3_300_000,
    withholdingRate: 'none',
  });

  await submitAmount('3000000');
  await waitForSheetToClose();
  await user.press(screen.getByRole('button', { name: 'Mark received: Logo redesign' }));

  expect(screen.getByText('₩300,000 left')).toBeOnTheScreen();
  expect((await findSheet()).getByLabelText('Amount received')).toHaveDisplayValue('300,000');
});

test('known fault: a receipt at 00:30 on February 1 in Seoul is dated February 1 and counted in February', async () => {
  const { database, pressButton, getPayment } = await renderPaymentPanel({}, { now: '2027-02-01T00:30' });

  await pressButton('Mark received');

  expect(getPayment().receipts).toMatchObject([{ date: '2027-02-01' }]);
  expect(getReceivedAmount(database, '2027-02')).toBe(967_000);
});

test('confirms a receipt with a haptic', async () => {
  const { services, pressButton } = await renderPaymentPanel();
  const playSuccess = jest.spyOn(services.haptics, 'playSuccess');

  await pressButton('Mark received');

  expect(playSuccess).toHaveBeenCalledTimes(1);
});

test('replaces the form with a confirmation', async () => {
  const { sheet, pressButton } = await renderPaymentPanel();

  await pressButton('Mark received');

  expect(sheet.getByRole('heading', { name: 'Payday!' })).toBeOnTheScreen();
});

test('records one receipt for a double tap', async () => {
  const { user, sheet, getPayment } = await renderPaymentPanel();
  await user.paste(sheet.getByLabelText('Amount received'), '300000');

  await pressTwiceBeforeRender(sheet.getByRole('button', { name: 'Mark received' }));

  expect(getPayment().receipts).toMatchObject([{ amount: 300_000 }]);
});

test('offers Undo during the confirmation, so that dismissing the sheet early cannot lose it', async () => {
  const { sheet, pressButton } = await renderPaymentPanel();

  await pressButton('Mark received');

  expect(sheet.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('hides the write-off of the whole payment while a partial amount is typed', async () => {
  const { user, sheet } = await renderPaymentPanel();

  await user.paste(sheet.getByLabelText('Amount received'), '700000');

  expect(sheet.queryByRole('button', { name: 'Write off' })).toBeNull();
});

test('undoes a receipt', async () => {
  const { user, pressButton, getPayment } = await renderPaymentPanel();
  await pressButton('Mark received');

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(getPayment()).toMatchObject({ receipts: [], outstandingAmount: 967_000 });
});

test.each([
  ['700000', 'Write off the rest', { paidAmount: 700_000, isWrittenOff: true }],
  ['912000', 'Correct the rate to 8.8%', { netAmount: 912_000, withholdingRate: 'otherIncome' }],
  ['978000', 'Correct the rate to 2.2%', { netAmount: 978_000, withholdingRate: 'business2Percent' }],
  ['1000000', 'Correct to no withholding', { netAmount: 1_000_000, withholdingRate: 'none' }],
])('settles %s of 967,000 with "%s"', async (amountText, optionName, expected) => {
  const { user, sheet, pressButton, getPayment } = await renderPaymentPanel();

  await user.paste(sheet.getByLabelText('Amount received'), amountText);
  await user.press(sheet.getByRole('radio', { name: optionName }));
  await pressButton('Mark received');

  expect(getPayment()).toMatchObject({ ...expected, outstandingAmount: 0 });
});

test('counts a larger amount in full', async () => {
  const { database, submitAmount } = await renderPaymentPanel();

  await submitAmount('120만');

  expect(getReceivedAmount(database, '2027-02')).toBe(1_200_000);
});

test('records an earlier date', async () => {
  const { user, sheet, pressButton, getPayment } = await renderPaymentPanel();

  await pressButton('Received on, Today, Feb 17');
  await user.press(sheet.getByLabelText(/February 15/));
  await pressButton('Mark received');

  expect(getPayment().receipts).toMatchObject([{ date: '2027-02-15' }]);
});

test('offers no date in the future', async () => {
  const { sheet, pressButton } = await renderPaymentPanel();

  await pressButton('Received on, Today, Feb 17');

  expect(sheet.getByLabelText(/February 18/)).toBeDisabled();
});

test.each([
  ['0', 'Enter an amount above 0.'],
  ['1.5', 'Enter whole won, without decimals.'],
])('rejects the amount %s with a message at the field', async (amountText, expectedMessage) => {
  const { sheet, submitAmount, getPayment } = await renderPaymentPanel();

  await submitAmount(amountText);

  expect(await sheet.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(getPayment().receipts).toEqual([]);
});

test('keeps the typed amount when the write fails', async () => {
  const { services, sheet, submitAmount } = await renderPaymentPanel();
  failCommits(services.sqlite);

  await submitAmount('700000');

  expect(await sheet.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(sheet.getByLabelText('Amount received')).toHaveDisplayValue('700,000');
});
