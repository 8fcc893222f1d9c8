import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import type { IsoDate } from './dates';
import { getNameKey, isSenderOfClient } from './depositSender';
import type { PaymentEntry } from './entries';
import { sumPositiveReceipts } from './payment';
import { findSubsetWithSum } from './subsetSum';
import { calculateTax, WITHHOLDING_RATES, type WithholdingRate } from './tax';

export interface Deposit {
  amount: number;
  senderName: string | null;
}

/** The part of a deposit that goes to one payment. */
export interface Allocation {
  payment: PaymentEntry;
  amount: number;
  /** The rate at which `amount` settles `payment`, when its stored rate does not. */
  correctedRate: WithholdingRate | null;
}

/** One payment, or several payments of one client, that a deposit settles exactly. */
export interface DepositMatch {
  /** Equal for matches of the same payments. */
  id: string;
  client: string;
  isFromClient: boolean;
  correctedRate: WithholdingRate | null;
  allocations: Allocation[];
}

const MAX_MATCH_COUNT = 4;

/**
 * Returns the most probable matches first: those of the sender, then those at the stored rates, then those
 * that were due earliest. `unpaidPayments` must be in order of estimate date.
 */
export function findDepositMatches(deposit: Deposit, unpaidPayments: PaymentEntry[]): DepositMatch[] {
  const paymentIndexes = new Map(unpaidPayments.map((payment, index) => [payment.id, index]));
  const clientGroups = groupByClient(unpaidPayments);
  const matches = [null, ...WITHHOLDING_RATES]
    .flatMap((rate) => clientGroups.flatMap((payments) => listCombinations(payments, rate, deposit.amount)))
    .map((allocations) => createMatch(allocations, deposit));

  return sortBy(
    uniqBy(matches, (match) => match.id),
    [
      (match) => Number(!match.isFromClient),
      (match) => Number(match.correctedRate !== null),
      (match) => paymentIndexes.get(match.allocations.at(-1)?.payment.id ?? ''),
    ],
  ).slice(0, MAX_MATCH_COUNT);
}

/** Settles `payments` in order until `depositAmount` runs out. The last payment takes any surplus. */
export function allocateDeposit(depositAmount: number, payments: PaymentEntry[]): Allocation[] {
  const allocations: Allocation[] = [];
  let remainingAmount = depositAmount;
  for (const payment of payments) {
    const isLast = payment === payments.at(-1);
    const amount = isLast ? remainingAmount : Math.min(remainingAmount, payment.outstandingAmount);
    if (amount > 0) allocations.push({ payment, amount, correctedRate: null });
    remainingAmount -= amount;
  }
  return allocations;
}

/** Returns the allocation that settles `payment` at its stored rate. */
export function allocateOutstandingAmount(payment: PaymentEntry): Allocation {
  return { payment, amount: payment.outstandingAmount, correctedRate: null };
}

/** Returns true when one receipt on `date`, or all of one client's receipts on `date`, equal `depositAmount`. */
export function isDepositRecorded(depositAmount: number, date: IsoDate, payments: PaymentEntry[]): boolean {
  return groupByClient(payments).some((clientPayments) => {
    const receipts = clientPayments.flatMap((payment) =>
      payment.receipts.filter((receipt) => receipt.date === date),
    );
    return (
      sumPositiveReceipts(receipts) === depositAmount ||
      receipts.some(({ amount }) => amount === depositAmount)
    );
  });
}

/** A job with no client forms a group of its own. */
function groupByClient(payments: PaymentEntry[]): PaymentEntry[][] {
  return Object.values(
    groupBy(payments, ({ job }) => (job.client ? `client:${getNameKey(job.client)}` : `job:${job.id}`)),
  );
}

/** Returns each single payment and one subset that `depositAmount` settles at `rate`, or at the stored rates for `null`. */
function listCombinations(
  payments: PaymentEntry[],
  rate: WithholdingRate | null,
  depositAmount: number,
): Allocation[][] {
  const allocations = payments.map((payment) =>
    rate === null ? allocateOutstandingAmount(payment) : allocateAtRate(payment, rate),
  );
  const singles = allocations.filter(({ amount }) => amount === depositAmount).map((single) => [single]);
  const parts = allocations.filter(({ amount }) => amount > 0 && amount < depositAmount);
  const subset = findSubsetWithSum(parts, depositAmount);
  return subset ? [...singles, subset] : singles;
}

function allocateAtRate(payment: PaymentEntry, withholdingRate: WithholdingRate): Allocation {
  const { enteredAmount, job } = payment;
  const { netAmount } = calculateTax({ enteredAmount, vatMode: job.vatMode, withholdingRate });
  const correctedRate = netAmount === payment.netAmount ? null : withholdingRate;
  return { payment, amount: netAmount - payment.paidAmount, correctedRate };
}

function createMatch(allocations: Allocation[], { senderName }: Deposit): DepositMatch {
  const client = allocations[0]?.payment.job.client ?? '';
  return {
    id: allocations.map(({ payment }) => payment.id).join(),
    client,
    isFromClient: isSenderOfClient(senderName, client),
    correctedRate: allocations.find(({ correctedRate }) => correctedRate !== null)?.correctedRate ?? null,
    allocations,
  };
}
