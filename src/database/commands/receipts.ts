import type { PaymentEntry } from '../../domain/entries';
import { applyPaymentChange, revertPaymentChange, type PaymentChange } from '../../domain/receipts';
import type { CommandContext } from '../database';
import { updateJob } from './jobs';

export interface PaymentUpdate {
  /** The payment before `change`. */
  payment: PaymentEntry;
  change: PaymentChange;
}

export function applyPaymentUpdates(context: CommandContext, updates: readonly PaymentUpdate[]): void {
  for (const { payment, change } of updates) {
    updateJob(context, payment.job.id, (job) => applyPaymentChange(job, payment.id, change));
  }
}

export function revertPaymentUpdates(context: CommandContext, updates: readonly PaymentUpdate[]): void {
  for (const { payment } of updates) {
    updateJob(context, payment.job.id, (job) => revertPaymentChange(job, payment));
  }
}
