import { screen } from '@testing-library/react-native';

import { findSheet, renderApp } from './renderApp';
import { listPaymentsByIds } from '../../src/database/queries/payments';
import type { FakeDeviceOptions } from '../fakes/createFakeServices';
import { buildJob, type PaymentDefinition } from '../sampleData/buildJob';

const PAYMENT_ID = 'job-1-payment-1';

/** Opens the panel of a job's only payment from the job list. By default the payment nets 967,000. */
export async function renderPaymentPanel(
  definition: Partial<PaymentDefinition> = {},
  deviceOptions: FakeDeviceOptions = {},
) {
  const job = buildJob({
    withholdingRate: 'business3Percent',
    payments: [{ enteredAmount: 1_000_000, ...definition }],
  });
  const app = await renderApp({ url: '/jobs', jobs: [job], ...deviceOptions });
  await app.user.press(await screen.findByRole('button', { name: /^(Mark received|Payment details):/ }));
  const sheet = await findSheet();

  async function pressButton(name: string | RegExp) {
    await app.user.press(sheet.getByRole('button', { name }));
  }

  async function submitAmount(amountText: string, buttonName = 'Mark received') {
    await app.user.paste(sheet.getByLabelText(/^Amount (received|refunded)$/), amountText);
    await pressButton(buttonName);
  }

  function getPayment() {
    const [payment] = listPaymentsByIds(app.database, [PAYMENT_ID]);
    if (!payment) throw new Error(`No payment has the id ${PAYMENT_ID}`);
    return payment;
  }

  return { ...app, sheet, pressButton, submitAmount, getPayment };
}
