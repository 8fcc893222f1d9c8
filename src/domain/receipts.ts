import { replacePayment, type Job } from './job';
import { recalculatePayment, sumPositiveReceipts, type Payment, type Receipt } from './payment';
import { calculateTax, WITHHOLDING_RATES, type VatMode, type WithholdingRate } from './tax';

/**
 * What to do when the receipts do not add up to the net. `keep` leaves a shortfall owed, and counts a
 * surplus in full.
 */
export const DIFFERENCE_RESOLUTIONS = ['keep', 'writeOff', 'correctRate'] as const;
export type DifferenceResolution = (typeof DIFFERENCE_RESOLUTIONS)[number];

/** `saveReceipt` and `saveRefund` replace the receipt that has the same `id`, so they are idempotent. */
export type PaymentChange =
  | { kind: 'saveReceipt'; receipt: Receipt; resolution: DifferenceResolution }
  | { kind: 'saveRefund'; receipt: Receipt }
  | { kind: 'removeReceipt'; receiptId: string }
  | { kind: 'writeOff' }
  | { kind: 'clearWriteOff' };

export interface ReceiptDifference {
  /** The positive receipts less the net: negative for a shortfall. */
  amount: number;
  /** Another rate at which the net equals the receipts. */
  matchingRate: WithholdingRate | null;
}

export function applyPaymentChange(job: Job, paymentId: string, change: PaymentChange): Job {
  const payment = getPayment(job, paymentId);
  switch (change.kind) {
    case 'saveReceipt':
      return saveReceipt(job, payment, change.receipt, change.resolution);
    case 'saveRefund':
      return replacePayment(job, { ...payment, receipts: upsertReceipt(payment.receipts, change.receipt) });
    case 'removeReceipt': {
      const receipts = payment.receipts.filter((receipt) => receipt.id !== change.receiptId);
      return replacePayment(job, { ...payment, receipts });
    }
    case 'writeOff':
      return replacePayment(job, { ...payment, isWrittenOff: true });
    case 'clearWriteOff':
      return replacePayment(job, { ...payment, isWrittenOff: false });
  }
}

/** Restores the fields of `previousPayment` that a `PaymentChange` can alter, and keeps the other fields. */
export function revertPaymentChange(job: Job, previousPayment: Payment): Job {
  const { id, receipts, isWrittenOff, withholdingRate } = previousPayment;
  return setPaymentRate(job, { ...getPayment(job, id), receipts, isWrittenOff }, withholdingRate);
}

/** Compares the net of `payment` with its receipts as they would be with `receipt` saved. */
export function getReceiptDifference(
  payment: Payment,
  vatMode: VatMode,
  receipt: Receipt,
): ReceiptDifference {
  const paidAmount = sumPositiveReceipts(upsertReceipt(payment.receipts, receipt));
  if (paidAmount === payment.netAmount) return { amount: 0, matchingRate: null };

  const { enteredAmount } = payment;
  const matchingRate = WITHHOLDING_RATES.find(
    (withholdingRate) => calculateTax({ enteredAmount, vatMode, withholdingRate }).netAmount === paidAmount,
  );
  return { amount: paidAmount - payment.netAmount, matchingRate: matchingRate ?? null };
}

/** Returns the resolutions that apply to `difference`, with the default first. */
export function listResolutions(difference: ReceiptDifference): DifferenceResolution[] {
  const isApplicable = {
    keep: true,
    writeOff: difference.amount < 0,
    correctRate: difference.matchingRate !== null,
  };
  return DIFFERENCE_RESOLUTIONS.filter((resolution) => isApplicable[resolution]);
}

/** Returns the change that unchecking `payment` makes. It skips refunds, whose removal would reopen nothing. */
export function getUncheckChange(payment: Payment): PaymentChange | null {
  if (payment.isWrittenOff) return { kind: 'clearWriteOff' };
  const latestReceipt = findLatestReceipt(payment);
  return latestReceipt && { kind: 'removeReceipt', receiptId: latestReceipt.id };
}

/** Returns the positive receipt with the latest date, and the last one entered among equal dates. */
export function findLatestReceipt({ receipts }: Payment): Receipt | null {
  let latestReceipt: Receipt | null = null;
  for (const receipt of receipts) {
    if (receipt.amount > 0 && receipt.date >= (latestReceipt?.date ?? '')) latestReceipt = receipt;
  }
  return latestReceipt;
}

function saveReceipt(job: Job, payment: Payment, receipt: Receipt, resolution: DifferenceResolution): Job {
  const { amount, matchingRate } = getReceiptDifference(payment, job.vatMode, receipt);
  const nextPayment = {
    ...payment,
    receipts: upsertReceipt(payment.receipts, receipt),
    isWrittenOff: resolution === 'writeOff' && amount < 0,
  };
  if (resolution === 'correctRate' && matchingRate) return setPaymentRate(job, nextPayment, matchingRate);
  return replacePayment(job, nextPayment);
}

/** A job takes the rate of its only payment, so that the rate and the net that it shows agree. */
function setPaymentRate(job: Job, payment: Payment, withholdingRate: WithholdingRate): Job {
  if (withholdingRate === payment.withholdingRate) return replacePayment(job, payment);
  const taxInput = { enteredAmount: payment.enteredAmount, vatMode: job.vatMode, withholdingRate };
  const nextJob = replacePayment(job, recalculatePayment(payment, taxInput));
  return job.payments.length === 1 ? { ...nextJob, withholdingRate } : nextJob;
}

function upsertReceipt(receipts: Receipt[], receipt: Receipt): Receipt[] {
  if (!receipts.some(({ id }) => id === receipt.id)) return [...receipts, receipt];
  return receipts.map((existing) => (existing.id === receipt.id ? receipt : existing));
}

function getPayment(job: Job, paymentId: string): Payment {
  const payment = job.payments.find(({ id }) => id === paymentId);
  if (!payment) throw new Error(`Job ${job.id} has no payment with paymentId ${paymentId}`);
  return payment;
}
