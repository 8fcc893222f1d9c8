import { median, orderBy, sortBy, union } from 'es-toolkit';

import { countDaysBetween } from '../dates';
import type { PaymentEntry } from '../entries';
import type { PaletteColor } from '../paletteColor';
import { sumOutstandingAmounts } from '../payment';
import { createIncomeGroup, groupToMap, type IncomeGroup, type IncomeRecord } from './incomeRecords';

export interface PaymentDelay {
  /** The median days from the estimate date to the last receipt. An early payment counts as 0. */
  dayCount: number;
  paymentCount: number;
}

/** `key` is the client's name, and is empty for jobs with no client. */
export interface ClientIncome extends IncomeGroup {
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
  const recordsByClient = groupToMap(records, (record) => record.payment.job.client);
  const unpaidPaymentsByClient = groupToMap(unpaidPayments, (payment) => payment.job.client);
  const recentPaymentsByClient = groupToMap(recentPayments, (payment) => payment.job.client);

  const clientIncomes = union([...recordsByClient.keys()], [...unpaidPaymentsByClient.keys()]).map(
    (client) => {
      const clientRecords = recordsByClient.get(client) ?? [];
      const clientUnpaidPayments = unpaidPaymentsByClient.get(client) ?? [];
      const oldestUnpaidPayment = clientUnpaidPayments[0] ?? null;
      return {
        ...createIncomeGroup(client, clientRecords),
        color: (clientRecords.at(-1)?.payment ?? oldestUnpaidPayment)?.job.color ?? null,
        outstandingAmount: sumOutstandingAmounts(clientUnpaidPayments),
        oldestUnpaidPayment,
        usualDelay: calculateUsualDelay(recentPaymentsByClient.get(client) ?? []),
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
function countDaysLate({ estimateDate, outstandingAmount, receipts }: PaymentEntry): number | null {
  const lastReceipt = sortBy(receipts, ['date']).findLast((receipt) => receipt.amount > 0);
  if (estimateDate === null || outstandingAmount > 0 || !lastReceipt) return null;
  return Math.max(0, countDaysBetween(estimateDate, lastReceipt.date));
}
