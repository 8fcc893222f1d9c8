import type { IsoDate } from '../../src/domain/dates';
import { createJob, type Job } from '../../src/domain/job';
import type { PaydayTiming } from '../../src/domain/payday';
import { createPayment, type Payment } from '../../src/domain/payment';
import { createWorkItem, type WorkItem } from '../../src/domain/workItem';

export interface WorkItemDefinition extends Partial<WorkItem> {
  startDate: IsoDate;
}

export interface PaymentDefinition extends Partial<Omit<Payment, 'payday' | 'receipts'>> {
  enteredAmount: number;
  payday?: PaydayTiming;
  /** A receipt without `amount` is for the payment's whole net. */
  receipts?: { date: IsoDate; amount?: number }[];
}

export interface JobDefinition extends Partial<Omit<Job, 'workItems' | 'payments'>> {
  workItems?: WorkItemDefinition[];
  payments?: PaymentDefinition[];
}

/** Builds a job for sample data and tests. Its children get the ids `job-1-item-1`, `job-1-payment-1` and so on. */
export function buildJob({
  id = 'job-1',
  workItems = [],
  payments = [],
  ...fields
}: JobDefinition = {}): Job {
  const job = { ...createJob(id), title: 'Logo redesign', ...fields };
  return {
    ...job,
    workItems: workItems.map((item, index) => ({
      ...createWorkItem(`${id}-item-${index + 1}`, 'deadline', item.startDate),
      ...item,
    })),
    payments: payments.map((payment, index) => buildPayment(`${id}-payment-${index + 1}`, job, payment)),
  };
}

function buildPayment(
  id: string,
  job: Job,
  { payday, receipts = [], ...fields }: PaymentDefinition,
): Payment {
  const taxInput = { vatMode: job.vatMode, withholdingRate: job.withholdingRate, ...fields };
  const payment = createPayment(id, taxInput, payday ? { typeId: 'payment', ...payday } : null);
  return {
    ...payment,
    ...fields,
    receipts: receipts.map(({ date, amount = payment.netAmount }, index) => ({
      id: `${id}-receipt-${index + 1}`,
      date,
      amount,
    })),
  };
}
