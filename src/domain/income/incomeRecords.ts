import { sortBy } from 'es-toolkit';

import { isDateInRange, type DateRange } from '../dates';
import type { PaymentEntry } from '../entries';
import { sumTaxAmounts, type TaxAmounts } from '../tax';
import { allocateReceiptTax, type TaxedReceipt } from './receiptTax';

/** One receipt or refund. The year view and the CSV are both built from these. */
export interface IncomeRecord extends TaxedReceipt {
  payment: PaymentEntry;
}

export interface IncomeGroup extends TaxAmounts {
  key: string;
  recordCount: number;
}

/** Returns the receipts and refunds of `payments` that are dated in `range`, oldest first. */
export function listIncomeRecords(payments: readonly PaymentEntry[], range: DateRange): IncomeRecord[] {
  const records = payments
    .flatMap((payment) => allocateReceiptTax(payment).map((receipt) => ({ ...receipt, payment })))
    .filter((record) => isDateInRange(record.date, range));
  return sortBy(records, ['date']);
}

/** Sums `records` per key, in the order in which the keys first appear. */
export function groupIncomeRecords(
  records: readonly IncomeRecord[],
  getKey: (record: IncomeRecord) => string,
): IncomeGroup[] {
  return Array.from(groupToMap(records, getKey), ([key, groupRecords]) =>
    createIncomeGroup(key, groupRecords),
  );
}

export function createIncomeGroup(key: string, records: readonly IncomeRecord[]): IncomeGroup {
  return { key, recordCount: records.length, ...sumTaxAmounts(records) };
}

/** A `Map` accepts any user text as a key, where an object does not accept `__proto__`. */
export function groupToMap<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}
