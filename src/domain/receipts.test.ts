import fc from 'fast-check';

import type { Job } from './job';
import { getPaymentBalance, type Payment } from './payment';
import {
  applyPaymentChange,
  DIFFERENCE_RESOLUTIONS,
  getReceiptDifference,
  getUncheckChange,
  listResolutions,
  revertPaymentChange,
  type DifferenceResolution,
  type PaymentChange,
} from './receipts';
import { buildJob, type PaymentDefinition } from '../../dev/sampleData/buildJob';
import { assertProperty } from '../../dev/testing/assertProperty';

const PAYMENT_ID = 'job-1-payment-1';
const FIRST_RECEIPT_ID = 'job-1-payment-1-receipt-1';
const DATE = '2027-02-17';

/** Builds a job whose one payment nets 967,000. */
function buildWithheldJob(payment: Partial<PaymentDefinition> = {}): Job {
  return buildJob({
    withholdingRate: 'business3Percent',
    payments: [{ enteredAmount: 1_000_000, ...payment }],
  });
}

function getFirstPayment({ payments: [payment] }: Job): Payment {
  if (!payment) throw new Error('job.payments is empty');
  return payment;
}

function getChangedPayment(job: Job, change: PaymentChange) {
  const payment = getFirstPayment(applyPaymentChange(job, PAYMENT_ID, change));
  return { ...payment, ...getPaymentBalance(payment, job.status) };
}

function createReceiptChange(
  amount: number,
  resolution: DifferenceResolution = 'keep',
  id = 'new',
): PaymentChange {
  return { kind: 'saveReceipt', receipt: { id, date: DATE, amount }, resolution };
}

describe('applyPaymentChange', () => {
  test.each([
    ['the net', 967_000, 'keep', 0],
    ['a smaller amount that leaves the rest owed', 700_000, 'keep', 267_000],
    ['a smaller amount with the rest written off', 700_000, 'writeOff', 0],
    ['a larger amount', 990_000, 'keep', 0],
    ['the net at 8.8% with the rate kept', 912_000, 'keep', 55_000],
    ['the net at 8.8% with the rate corrected', 912_000, 'correctRate', 0],
  ] as const)('records %s', (_name, paidAmount, resolution, outstandingAmount) => {
    const payment = getChangedPayment(buildWithheldJob(), createReceiptChange(paidAmount, resolution));

    expect(payment).toMatchObject({ paidAmount, outstandingAmount });
  });

  test('recalculates the tax amounts at a corrected rate', () => {
    const payment = getChangedPayment(buildWithheldJob(), createReceiptChange(978_000, 'correctRate'));

    expect(payment).toMatchObject({
      withholdingRate: 'business2Percent',
      incomeTax: 20_000,
      localTax: 2_000,
    });
  });

  test('gives a job the corrected rate of its only payment', () => {
    const job = applyPaymentChange(
      buildWithheldJob(),
      PAYMENT_ID,
      createReceiptChange(978_000, 'correctRate'),
    );

    expect(job.withholdingRate).toBe('business2Percent');
  });

  test('corrects the rate of one payment of a split job and no other rate', () => {
    const job = buildJob({
      withholdingRate: 'business3Percent',
      payments: [{ enteredAmount: 1_000_000 }, { enteredAmount: 1_000_000 }],
    });

    expect(applyPaymentChange(job, PAYMENT_ID, createReceiptChange(978_000, 'correctRate'))).toMatchObject({
      withholdingRate: 'business3Percent',
      payments: [{ netAmount: 978_000 }, { netAmount: 967_000 }],
    });
  });

  test('keeps the rate when no other rate matches the amount', () => {
    const payment = getChangedPayment(buildWithheldJob(), createReceiptChange(900_000, 'correctRate'));

    expect(payment).toMatchObject({ withholdingRate: 'business3Percent', outstandingAmount: 67_000 });
  });

  test('adds one receipt when the same change is applied twice', () => {
    const change = createReceiptChange(500_000);
    const job = applyPaymentChange(buildWithheldJob(), PAYMENT_ID, change);

    expect(getChangedPayment(job, change).receipts).toEqual([{ id: 'new', date: DATE, amount: 500_000 }]);
  });

  test('clears the write-off when an edit raises the receipt to the net', () => {
    const job = buildWithheldJob({ isWrittenOff: true, receipts: [{ date: DATE, amount: 700_000 }] });

    const payment = getChangedPayment(job, createReceiptChange(967_000, 'writeOff', FIRST_RECEIPT_ID));

    expect(payment.isWrittenOff).toBe(false);
  });

  test('reopens nothing after a refund', () => {
    const job = buildWithheldJob({ receipts: [{ date: DATE }] });

    const payment = getChangedPayment(job, {
      kind: 'saveRefund',
      receipt: { id: 'refund', date: DATE, amount: -100_000 },
    });

    expect(payment).toMatchObject({
      outstandingAmount: 0,
      receipts: [{ amount: 967_000 }, { amount: -100_000 }],
    });
  });

  test('reopens the amount of a removed receipt', () => {
    const job = buildWithheldJob({
      receipts: [
        { date: DATE, amount: 700_000 },
        { date: DATE, amount: 267_000 },
      ],
    });

    const payment = getChangedPayment(job, { kind: 'removeReceipt', receiptId: FIRST_RECEIPT_ID });

    expect(payment.outstandingAmount).toBe(700_000);
  });

  test('throws for an unknown paymentId', () => {
    expect(() => applyPaymentChange(buildWithheldJob(), 'unknown', { kind: 'writeOff' })).toThrow(
      'Job job-1 has no payment with paymentId unknown',
    );
  });
});

test('revertPaymentChange restores the job after any receipt', () => {
  const job = buildWithheldJob({ receipts: [{ date: DATE, amount: 100_000 }] });
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: 2_000_000 }),
    fc.constantFrom(812_000, 878_000, 900_000),
  );

  assertProperty(
    fc.property(amounts, fc.constantFrom(...DIFFERENCE_RESOLUTIONS), (amount, resolution) => {
      const changedJob = applyPaymentChange(job, PAYMENT_ID, createReceiptChange(amount, resolution));

      expect(revertPaymentChange(changedJob, getFirstPayment(job))).toEqual(job);
    }),
  );
});

test.each([
  [667_000, { amount: 0, matchingRate: null }],
  [600_000, { amount: -67_000, matchingRate: null }],
  [678_000, { amount: 11_000, matchingRate: 'business2Percent' }],
  [612_000, { amount: -55_000, matchingRate: 'otherIncome' }],
  [700_000, { amount: 33_000, matchingRate: 'none' }],
])('getReceiptDifference adds %d to an earlier receipt of 300,000', (amount, expected) => {
  const payment = getFirstPayment(buildWithheldJob({ receipts: [{ date: DATE, amount: 300_000 }] }));

  expect(getReceiptDifference(payment, 'none', { id: 'new', date: DATE, amount })).toEqual(expected);
});

test.each([
  [-1, null, ['keep', 'writeOff']],
  [-1, 'otherIncome', ['keep', 'writeOff', 'correctRate']],
  [1, null, ['keep']],
  [1, 'none', ['keep', 'correctRate']],
] as const)(
  'listResolutions for a difference of %d and the matching rate %s',
  (amount, matchingRate, expected) => {
    expect(listResolutions({ amount, matchingRate })).toEqual(expected);
  },
);

describe('getUncheckChange', () => {
  test('clears the write-off before it removes a receipt', () => {
    const job = buildWithheldJob({ isWrittenOff: true, receipts: [{ date: DATE, amount: 700_000 }] });

    expect(getUncheckChange(getFirstPayment(job))).toEqual({ kind: 'clearWriteOff' });
  });

  test.each([
    ['an earlier receipt', { date: '2027-02-01', amount: 267_000 }],
    ['a later refund', { date: DATE, amount: -50_000 }],
  ])('removes the latest receipt and not %s', (_name, otherReceipt) => {
    const job = buildWithheldJob({ receipts: [{ date: '2027-02-10', amount: 700_000 }, otherReceipt] });

    expect(getUncheckChange(getFirstPayment(job))).toEqual({
      kind: 'removeReceipt',
      receiptId: FIRST_RECEIPT_ID,
    });
  });

  test('returns null without a write-off or a receipt', () => {
    expect(getUncheckChange(getFirstPayment(buildWithheldJob()))).toBeNull();
  });
});
