import { omit } from 'es-toolkit';

import type { attachments, payments, receipts, scheduleItems } from './schema';
import { getYearMonth } from '../domain/dates';
import type { Job } from '../domain/job';
import { resolvePayday, type Payday } from '../domain/payday';
import { getPaymentBalance, type Payment, type Receipt } from '../domain/payment';
import { createWorkItem } from '../domain/workItem';

type ScheduleItemRow = typeof scheduleItems.$inferSelect;
type PaymentRow = typeof payments.$inferSelect;
type PaydayRow = Pick<ScheduleItemRow, 'typeId' | 'startDate' | 'startTime' | 'fuzzyKind' | 'weekNumber'>;

export interface JobChildRows {
  scheduleItems: ScheduleItemRow[];
  payments: PaymentRow[];
  receipts: (typeof receipts.$inferSelect)[];
  attachments: (typeof attachments.$inferSelect)[];
}

export function convertJobToChildRows(job: Job): JobChildRows {
  const workItemRows = job.workItems.map((item) => ({
    ...item,
    jobId: job.id,
    fuzzyKind: null,
    weekNumber: null,
  }));
  const paydayRows = job.payments.flatMap(({ id, payday }) =>
    payday ? [convertPaydayToRow(payday, id, job.id)] : [],
  );
  return {
    scheduleItems: [...workItemRows, ...paydayRows],
    payments: job.payments.map((payment, sortOrder) => convertPaymentToRow(payment, job, sortOrder)),
    receipts: job.payments.flatMap((payment) =>
      payment.receipts.map((receipt, sortOrder) => ({ ...receipt, paymentId: payment.id, sortOrder })),
    ),
    attachments: job.attachments.map((attachment) => ({ ...attachment, jobId: job.id })),
  };
}

export function convertRowsToPayment(
  row: PaymentRow,
  paydayRow: PaydayRow | null,
  paymentReceipts: Receipt[],
): Payment {
  const { seriesId, workMonth } = row;
  return {
    ...omit(row, ['jobId', 'scheduleItemId', 'sortOrder', 'outstandingAmount', 'seriesId', 'workMonth']),
    payday: paydayRow && convertRowToPayday(paydayRow),
    receipts: paymentReceipts,
    settlement: seriesId !== null && workMonth !== null ? { seriesId, workMonth } : null,
  };
}

function convertPaymentToRow(payment: Payment, job: Job, sortOrder: number): PaymentRow {
  return {
    ...omit(payment, ['payday', 'receipts', 'settlement']),
    jobId: job.id,
    scheduleItemId: payment.payday && payment.id,
    sortOrder,
    outstandingAmount: getPaymentBalance(payment, job.status).outstandingAmount,
    seriesId: payment.settlement?.seriesId ?? null,
    workMonth: payment.settlement?.workMonth ?? null,
  };
}

/** A payday's schedule item has the same id as its payment. */
function convertPaydayToRow(payday: Payday, paymentId: string, jobId: string): ScheduleItemRow {
  const { startDate, estimateDate } = resolvePayday(payday);
  const row = {
    ...createWorkItem(paymentId, payday.typeId, startDate),
    jobId,
    endDate: estimateDate,
    fuzzyKind: null,
    weekNumber: null,
  };
  if (payday.kind === 'exact') return { ...row, startTime: payday.time ?? null };
  if (payday.kind === 'weekN') return { ...row, fuzzyKind: 'weekN', weekNumber: payday.weekNumber ?? null };
  return { ...row, fuzzyKind: payday.kind };
}

function convertRowToPayday({ typeId, startDate, startTime, fuzzyKind, weekNumber }: PaydayRow): Payday {
  if (fuzzyKind === null) {
    return { typeId, kind: 'exact', date: startDate, ...(startTime !== null && { time: startTime }) };
  }
  return {
    typeId,
    kind: fuzzyKind,
    yearMonth: getYearMonth(startDate),
    ...(weekNumber !== null && { weekNumber }),
  };
}
