import { deleteJob } from './jobs';
import { applyPaymentUpdates, type PaymentUpdate } from './receipts';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { listUnpaidPayments } from '../queries/payments';

test('applyPaymentUpdates stores no update when a later one fails', async () => {
  const jobs = ['first', 'second'].map((id) => buildJob({ id, payments: [{ enteredAmount: 100_000 }] }));
  const { store } = await createTestStore({ jobs });
  const updates = store
    .runQuery(listUnpaidPayments)
    .map((payment): PaymentUpdate => ({ payment, change: { kind: 'writeOff' } }));
  store.runCommand(deleteJob, 'second');

  expect(() => store.runCommand(applyPaymentUpdates, updates)).toThrow('No job has jobId second');
  expect(store.runQuery(listUnpaidPayments)).toMatchObject([{ id: 'first-payment-1', isWrittenOff: false }]);
});
