import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import { getPayerKey } from './client';
import type { IsoDate } from './dates';
import { isSenderOfClient } from './depositSender';
import type { PaymentEntry } from './entries';
import { sumPositiveReceipts } from './payment';
import type { DifferenceResolution } from './receipts';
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
  /** Applies when `amount` differs from what is outstanding. */
  resolution: DifferenceResolution;
}

/** One payment, or several payments of one client, that a deposit settles exactly. */
export interface DepositMatch {
  /** Equal for matches of the same payments. */
  id: string;
  client: string;
  isFromClient: boolean;
  /** The rate at which the deposit settles the payments, when their stored rates do not. */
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
  const matches = [null, ...WITHHOLDING_RATES].flatMap((rate) =>
    clientGroups
      .flatMap((payments) => listCombinations(payments, rate, deposit.amount))
      .map((allocations) => createMatch(allocations, rate, deposit)),
  );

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
export function allocateDeposit(
  depositAmount: number,
  payments: PaymentEntry[],
  resolution: DifferenceResolution,
): Allocation[] {
  const allocations: Allocation[] = [];
  let remainingAmount = depositAmount;
  for (const payment of payments) {
    const isLast = payment === payments.at(-1);
    const amount = isLast ? remainingAmount : Math.min(remainingAmount, payment.outstandingAmount);
    if (amount > 0) allocations.push({ payment, amount, resolution });
    remainingAmount -= amount;
  }
  return allocations;
}

/** Returns the allocation that settles `payment` at its stored rate. */
export function allocateOutstandingAmount(payment: PaymentEntry): Allocation {
  return { payment, amount: payment.outstandingAmount, resolution: 'keep' };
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

function groupByClient(payments: PaymentEntry[]): PaymentEntry[][] {
  return Object.values(groupBy(payments, ({ job }) => getPayerKey(job)));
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
  const resolution = netAmount === payment.netAmount ? 'keep' : 'correctRate';
  return { payment, amount: netAmount - payment.paidAmount, resolution };
}

function createMatch(
  allocations: Allocation[],
  rate: WithholdingRate | null,
  { senderName }: Deposit,
): DepositMatch {
  const client = allocations[0]?.payment.job.client ?? '';
  return {
    id: allocations.map(({ payment }) => payment.id).join(),
    client,
    isFromClient: isSenderOfClient(senderName, client),
    correctedRate: allocations.some(({ resolution }) => resolution === 'correctRate') ? rate : null,
    allocations,
  };
}
