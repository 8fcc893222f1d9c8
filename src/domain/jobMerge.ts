import { isEqual, keyBy, mapValues, pick, unionBy } from 'es-toolkit';

import type { Job } from './job';
import { hasReceipt } from './jobFee';
import type { Payment } from './payment';
import { isBelowReceipts, isSettled, resizePayment } from './paymentAmounts';

/** `draft` and `stored` both descend from `base`. */
interface Versions<Value> {
  base: Value;
  draft: Value;
  stored: Value;
}

const AMOUNT_KEYS = [
  'enteredAmount',
  'withholdingRate',
  'grossAmount',
  'vatAmount',
  'incomeTax',
  'localTax',
  'netAmount',
] as const;

/** A three-way merge. Where `draft` and `stored` changed the same value, `stored` wins. */
export function mergeJob(versions: Versions<Job>): Job {
  const { base, draft, stored } = versions;
  if (isEqual(base, stored)) return draft;
  if (isEqual(base, draft)) return stored;

  const job = {
    ...mergeFields(versions),
    workItems: mergeRows(mapValues(versions, ({ workItems }) => workItems)),
    payments: mergeRows(mapValues(versions, ({ payments }) => payments)),
    attachments: mergeRows(mapValues(versions, ({ attachments }) => attachments)),
  };
  if (hasReceipt(stored) && hasReceipt(job)) job.vatMode = stored.vatMode;
  return { ...job, payments: job.payments.map((payment) => reconcileAmounts(job, payment, versions)) };
}

function mergeFields<Row extends object>({ base, draft, stored }: Versions<Row>): Row {
  return mapValues(stored, (value, key) => (isEqual(value, base[key]) ? draft[key] : value)) as Row;
}

function mergeRows<Row extends { id: string }>(versions: Versions<Row[]>): Row[] {
  const rowsById = mapValues(versions, (rows) => keyBy(rows, ({ id }): string => id));
  return unionBy(versions.draft, versions.stored, ({ id }) => id).flatMap((row) => {
    const { base, draft, stored } = mapValues(rowsById, (rows) => rows[row.id]);
    if (!base) return [stored ?? row];
    if (!stored) return [];
    if (!draft) return isEqual(base, stored) ? [] : [stored];
    return [mergeFields({ base, draft, stored })];
  });
}

/** Amounts depend on each other and on the receipts, so a field-by-field merge can leave them inconsistent. */
function reconcileAmounts(job: Job, payment: Payment, versions: Versions<Job>): Payment {
  const { base, stored } = mapValues(versions, ({ payments }) =>
    payments.find(({ id }) => id === payment.id),
  );
  const recalculatedPayment = resizePayment(job, payment, payment.enteredAmount);
  if (!base || !stored || job.vatMode !== versions.stored.vatMode) return recalculatedPayment;

  const hasConflict = !isEqual(base, stored) && (isSettled(stored) || isBelowReceipts(recalculatedPayment));
  return hasConflict ? { ...payment, ...pick(stored, AMOUNT_KEYS) } : recalculatedPayment;
}
