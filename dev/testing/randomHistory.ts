import fc from 'fast-check';

import { deleteJob, saveJob } from '../../src/database/commands/jobs';
import type { CommandContext } from '../../src/database/database';
import { findJob } from '../../src/database/queries/jobs';
import { MAX_AMOUNT } from '../../src/domain/amount';
import { addDays, getYearMonth } from '../../src/domain/dates';
import { FUZZY_KINDS } from '../../src/domain/fuzzyPayday';
import { setInstalment, setPayday, suggestInstalmentAmount } from '../../src/domain/instalments';
import type { Job } from '../../src/domain/job';
import { setJobFee, setVatMode, setWithholdingRate } from '../../src/domain/jobFee';
import type { Payday } from '../../src/domain/payday';
import { getPaymentBalance, type Payment } from '../../src/domain/payment';
import {
  applyPaymentChange,
  DIFFERENCE_RESOLUTIONS,
  getUncheckChange,
  revertPaymentChange,
  type PaymentChange,
} from '../../src/domain/receipts';
import { VAT_MODES, WITHHOLDING_RATES } from '../../src/domain/tax';
import { buildJob } from '../sampleData/buildJob';

const JOB_IDS = ['job-1', 'job-2', 'job-3'];
const JOB_ACTIONS = [
  'setFee',
  'setRate',
  'setVatMode',
  'split',
  'setPayday',
  'toggleCancelled',
  'delete',
] as const;
const PAYMENT_ACTIONS = [
  'receiveAll',
  'receivePart',
  'receiveAny',
  'refund',
  'writeOff',
  'uncheck',
  'undo',
] as const;

/** Every receipt and payday of a history is in one of these months. */
export const HISTORY_MONTHS = ['2026-12', '2027-01', '2027-02'];

const dateArbitrary = fc.nat(78).map((dayCount) => addDays('2026-12-01', dayCount));

const paydayArbitrary = fc.oneof<fc.Arbitrary<Payday>[]>(
  dateArbitrary.map((date) => ({ typeId: 'payment', kind: 'exact', date })),
  fc.record({
    typeId: fc.constant('payment'),
    kind: fc.constantFrom(...FUZZY_KINDS),
    yearMonth: dateArbitrary.map(getYearMonth),
    weekNumber: fc.integer({ min: 1, max: 5 }),
  }),
);

/** Each action reads only the fields that it needs. */
const stepArbitrary = fc.record({
  action: fc.constantFrom(...JOB_ACTIONS, ...PAYMENT_ACTIONS),
  jobId: fc.constantFrom(...JOB_IDS),
  paymentIndex: fc.nat(),
  amount: fc.oneof(fc.integer({ min: 1, max: 5_000_000 }), fc.integer({ min: 1, max: MAX_AMOUNT })),
  date: dateArbitrary,
  payday: fc.option(paydayArbitrary),
  vatMode: fc.constantFrom(...VAT_MODES),
  withholdingRate: fc.constantFrom(...WITHHOLDING_RATES),
  resolution: fc.constantFrom(...DIFFERENCE_RESOLUTIONS),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const historyArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

/** Replaces the jobs of the previous history with the result of `steps`. A step on a missing job creates it. */
export function replayHistory(context: CommandContext, steps: readonly Step[]): void {
  const previousPaymentsById = new Map<string, Payment>();
  for (const jobId of JOB_IDS) deleteJob(context, jobId);

  for (const step of steps) {
    const job = findJob(context.database, step.jobId);
    const payment = job?.payments[step.paymentIndex % job.payments.length];
    if (!job || !payment) {
      saveJob(context, createStepJob(step, context.generateId()));
    } else if (step.action === 'delete') {
      deleteJob(context, job.id);
    } else if (step.action === 'undo') {
      saveJob(context, revertPaymentChange(job, previousPaymentsById.get(payment.id) ?? payment));
    } else {
      previousPaymentsById.set(payment.id, payment);
      saveJob(context, applyStep(job, payment, step, context.generateId));
    }
  }
}

function createStepJob({ jobId, vatMode, withholdingRate, amount, payday }: Step, paymentId: string): Job {
  const payment = { id: paymentId, enteredAmount: amount, payday: payday ?? undefined };
  return buildJob({ id: jobId, clientName: jobId, vatMode, withholdingRate, payments: [payment] });
}

function applyStep(job: Job, payment: Payment, step: Step, generateId: () => string): Job {
  switch (step.action) {
    case 'setFee':
      return setJobFee(job, step.amount, generateId()).job;
    case 'setRate':
      return setWithholdingRate(job, step.withholdingRate).job;
    case 'setVatMode':
      return setVatMode(job, step.vatMode).job;
    case 'split': {
      const instalment = {
        paymentId: generateId(),
        payday: step.payday,
        enteredAmount: suggestInstalmentAmount(job),
      };
      return setInstalment(job, instalment, generateId()).job;
    }
    case 'setPayday':
      return setPayday(job, payment, step.payday);
    case 'toggleCancelled':
      return { ...job, status: job.status === 'cancelled' ? 'open' : 'cancelled' };
    default: {
      const change = createPaymentChange(payment, step, generateId());
      return change ? applyPaymentChange(job, payment.id, change) : job;
    }
  }
}

function createPaymentChange(payment: Payment, step: Step, receiptId: string): PaymentChange | null {
  const { paidAmount, outstandingAmount } = getPaymentBalance(payment, 'open');
  const createReceipt = (amount: number) => ({ id: receiptId, date: step.date, amount });
  const selectPart = (amount: number) => 1 + (step.amount % Math.max(1, amount));
  const { resolution } = step;

  switch (step.action) {
    case 'receiveAll':
      return { kind: 'saveReceipt', receipt: createReceipt(Math.max(1, outstandingAmount)), resolution };
    case 'receivePart':
      return { kind: 'saveReceipt', receipt: createReceipt(selectPart(outstandingAmount)), resolution };
    case 'receiveAny':
      return { kind: 'saveReceipt', receipt: createReceipt(step.amount), resolution };
    case 'refund':
      return { kind: 'saveRefund', receipt: createReceipt(-selectPart(paidAmount)) };
    case 'writeOff':
      return { kind: 'writeOff' };
    default:
      return getUncheckChange(payment);
  }
}
