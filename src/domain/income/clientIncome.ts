import { median, memoize, orderBy, union } from 'es-toolkit';

import { countDaysBetween } from '../dates';
import type { PaymentEntry } from '../entries';
import type { PaletteColor } from '../paletteColor';
import { sumOutstandingAmounts } from '../payment';
import { createIncomeGroup, groupToMap, type IncomeGroup, type IncomeRecord } from './incomeRecords';
import { getClientKey } from '../client';
import { findLatestReceipt } from '../receipts';

export interface PaymentDelay {
  /** The median days from the estimate date to the last receipt. An early payment counts as 0. */
  dayCount: number;
  paymentCount: number;
}

/** `key` comes from `getClientKey`. */
export interface ClientIncome extends IncomeGroup {
  /** As the latest record spells it. Empty for jobs with no client. */
  name: string;
  color: PaletteColor | null;
  outstandingAmount: number;
  oldestUnpaidPayment: PaymentEntry | null;
  /** `null` until the client has settled a payment that has a payday. */
  usualDelay: PaymentDelay | null;
}

interface ClientIncomeInput {
  records: readonly IncomeRecord[];
  /** By estimate date, with undated payments last. */
  unpaidPayments: readonly PaymentEntry[];
  /** The sample for `usualDelay`. */
  recentPayments: readonly PaymentEntry[];
}

/** Returns every client that has a record or an unpaid payment, by net received and then by amount owed. */
export function listClientIncomes({
  records,
  unpaidPayments,
  recentPayments,
}: ClientIncomeInput): ClientIncome[] {
  const getKey = memoize(getClientKey);
  const recordsByClient = groupToMap(records, (record) => getKey(record.payment.job.client));
  const unpaidPaymentsByClient = groupToMap(unpaidPayments, (payment) => getKey(payment.job.client));
  const recentPaymentsByClient = groupToMap(recentPayments, (payment) => getKey(payment.job.client));

  const clientIncomes = union([...recordsByClient.keys()], [...unpaidPaymentsByClient.keys()]).map(
    (clientKey) => {
      const clientRecords = recordsByClient.get(clientKey) ?? [];
      const clientUnpaidPayments = unpaidPaymentsByClient.get(clientKey) ?? [];
      const oldestUnpaidPayment = clientUnpaidPayments[0] ?? null;
      const job = (clientRecords.at(-1)?.payment ?? oldestUnpaidPayment)?.job;
      return {
        ...createIncomeGroup(clientKey, clientRecords),
        name: job?.client ?? '',
        color: job?.color ?? null,
        outstandingAmount: sumOutstandingAmounts(clientUnpaidPayments),
        oldestUnpaidPayment,
        usualDelay: calculateUsualDelay(recentPaymentsByClient.get(clientKey) ?? []),
      };
    },
  );
  return orderBy(clientIncomes, ['netAmount', 'outstandingAmount'], ['desc', 'desc']);
}

function calculateUsualDelay(payments: readonly PaymentEntry[]): PaymentDelay | null {
  const dayCounts = payments.flatMap((payment) => countDaysLate(payment) ?? []);
  if (dayCounts.length === 0) return null;
  return { dayCount: Math.round(median(dayCounts)), paymentCount: dayCounts.length };
}

/** Returns `null` unless the payment has a payday and is settled by a receipt. */
function countDaysLate(payment: PaymentEntry): number | null {
  const { estimateDate, outstandingAmount } = payment;
  const lastReceipt = findLatestReceipt(payment);
  if (estimateDate === null || outstandingAmount > 0 || !lastReceipt) return null;
  return Math.max(0, countDaysBetween(estimateDate, lastReceipt.date));
}
