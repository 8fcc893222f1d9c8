import { screen } from '@testing-library/react-native';

import { renderPaymentPanel } from '../../../dev/testing/renderPaymentPanel';
import { getJellyStatus } from '../../database/queries/jelly';
import { getReceivedAmount } from '../../database/queries/monthTotals';

const PARTLY_RECEIVED = { receipts: [{ date: '2027-02-10', amount: 700_000 }] };
const RECEIVED_IN_JANUARY = { receipts: [{ date: '2027-01-20' }] };

test('known fault: editing a receipt of 700,000 to 967,000 leaves one receipt, received, with no more jelly', async () => {
  const { database, pressButton, submitAmount, getPayment } = await renderPaymentPanel(PARTLY_RECEIVED);

  await pressButton('Received, Feb 10, ₩700,000');
  await submitAmount('967000', 'Save');

  expect(getPayment().receipts).toMatchObject([{ date: '2027-02-10', amount: 967_000 }]);
  expect(await screen.findByText('Received Feb 10')).toBeOnTheScreen();
  expect(getJellyStatus(database, '2027-02-17').balance).toBe(5);
});

test('removes a receipt', async () => {
  const { pressButton, getPayment } = await renderPaymentPanel(PARTLY_RECEIVED);

  await pressButton('Received, Feb 10, ₩700,000');
  await pressButton('Delete');

  expect(getPayment()).toMatchObject({ receipts: [], outstandingAmount: 967_000 });
});

test('undoes the removal of a receipt', async () => {
  const { user, pressButton, getPayment } = await renderPaymentPanel(PARTLY_RECEIVED);
  await pressButton('Received, Feb 10, ₩700,000');
  await pressButton('Delete');

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(getPayment().receipts).toMatchObject([{ date: '2027-02-10', amount: 700_000 }]);
});

test('writes off a payment', async () => {
  const { pressButton } = await renderPaymentPanel();

  await pressButton('Write off');

  expect(screen.getByRole('button', { name: 'Logo redesign, ₩967,000, Written off' })).toBeOnTheScreen();
});

test('clears a write-off', async () => {
  const { pressButton, getPayment } = await renderPaymentPanel({ ...PARTLY_RECEIVED, isWrittenOff: true });

  await pressButton('Undo write-off');

  expect(getPayment().outstandingAmount).toBe(267_000);
});

test('keeps a write-off when its receipt is edited to another partial amount', async () => {
  const { pressButton, submitAmount, getPayment } = await renderPaymentPanel({
    ...PARTLY_RECEIVED,
    isWrittenOff: true,
  });

  await pressButton('Received, Feb 10, ₩700,000');
  await submitAmount('800000', 'Save');

  expect(getPayment()).toMatchObject({ paidAmount: 800_000, isWrittenOff: true });
});

test('subtracts a refund from its own month and reopens nothing', async () => {
  const { database, pressButton, submitAmount, getPayment } = await renderPaymentPanel(RECEIVED_IN_JANUARY);

  await pressButton('Refund');
  await submitAmount('100000', 'Save');

  expect(getReceivedAmount(database, '2027-01')).toBe(967_000);
  expect(getReceivedAmount(database, '2027-02')).toBe(-100_000);
  expect(getPayment().outstandingAmount).toBe(0);
});

test('rejects a refund above the amount received', async () => {
  const { sheet, pressButton, submitAmount } = await renderPaymentPanel(RECEIVED_IN_JANUARY);

  await pressButton('Refund');
  await submitAmount('967001', 'Save');

  expect(await sheet.findByRole('alert')).toHaveTextContent('A refund can’t be more than you received.');
});

test.each([
  ['Open job', '/job/job-1'],
  ['Invoice', '/invoice?paymentId=job-1-payment-1'],
  ['Remind', '/remind?paymentId=job-1-payment-1'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
  const { pressButton, getUrl } = await renderPaymentPanel();

  await pressButton(buttonName);

  expect(getUrl()).toBe(expectedUrl);
});

test('offers no invoice or reminder when nothing is outstanding', async () => {
  const { sheet } = await renderPaymentPanel(RECEIVED_IN_JANUARY);

  expect(sheet.queryByRole('button', { name: /Invoice|Remind/ })).not.toBeOnTheScreen();
});

test('shows when the payment was last invoiced and reminded', async () => {
  const { sheet } = await renderPaymentPanel({
    lastInvoicedDate: '2027-02-01',
    lastRemindedDate: '2027-02-15',
  });

  expect(sheet.getByText('Invoiced Feb 1 · Reminded Feb 15')).toBeOnTheScreen();
});
