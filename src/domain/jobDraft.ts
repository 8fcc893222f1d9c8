import { isEqual, pick } from 'es-toolkit';

import { groupDigits, validateAmount, type AmountError } from './amount';
import { getJobFee, type Job } from './job';
import { setJobFee, type Refusal } from './jobFee';
import { mergeJob } from './jobMerge';
import { prefillJob, type PrefillPart, type PrefillSource } from './jobPrefill';

/** The editor's state. `resolveDraft` turns it into the job that the user sees. */
export interface JobDraft {
  /** The version of the job that the edits are relative to. */
  baseJob: Job;
  editedJob: Job;
  /** Kept apart from `editedJob`, so that the first digits of a new fee do not shrink its instalments for good. */
  feeText: string;
  /** The parts that follow the template, because the user has not set them. */
  prefillParts: readonly PrefillPart[];
  /** The id of the payment that `feeText` adds when no unsettled payment can absorb it. */
  nextPaymentId: string;
}

export interface ResolvedDraft {
  job: Job;
  /** Why `feeText` is not applied to `job`. */
  feeError: AmountError | Refusal | null;
}

export function createDraft(job: Job, prefillParts: readonly PrefillPart[], nextPaymentId: string): JobDraft {
  return {
    baseJob: job,
    editedJob: job,
    feeText: formatAmountText(getJobFee(job)),
    prefillParts,
    nextPaymentId,
  };
}

export function resolveDraft(draft: JobDraft, source: PrefillSource): ResolvedDraft {
  const { amount, error } = validateAmount(draft.feeText.trim() || '0');
  const { job, refusal } = setJobFee(
    draft.editedJob,
    amount ?? getJobFee(draft.editedJob),
    draft.nextPaymentId,
  );
  return { job: prefillJob(job, draft.prefillParts, source), feeError: error ?? refusal };
}

/** Records the user's edit of the resolved `job` into `nextJob`. A part that it changes stops following the template. */
export function editDraft(draft: JobDraft, job: Job, nextJob: Job, nextPaymentId: string): JobDraft {
  return {
    baseJob: draft.baseJob,
    editedJob: nextJob,
    feeText: getNextFeeText(draft, job, nextJob),
    prefillParts: draft.prefillParts.filter((part) =>
      isEqual(selectPart(job, part), selectPart(nextJob, part)),
    ),
    nextPaymentId,
  };
}

/** Brings in the changes made to `storedJob` since `draft.baseJob` was read. */
export function rebaseDraft(draft: JobDraft, storedJob: Job): JobDraft {
  return {
    ...draft,
    baseJob: storedJob,
    editedJob: mergeJob({ base: draft.baseJob, draft: draft.editedJob, stored: storedJob }),
    feeText: getNextFeeText(draft, draft.baseJob, storedJob),
    prefillParts: [],
  };
}

/** Returns the text of an amount field, which is empty for 0. */
export function formatAmountText(amount: number): string {
  return amount === 0 ? '' : groupDigits(amount);
}

function getNextFeeText(draft: JobDraft, job: Job, nextJob: Job): string {
  const nextFee = getJobFee(nextJob);
  return nextFee === getJobFee(job) ? draft.feeText : formatAmountText(nextFee);
}

/** Leaves out the tax amounts of payments, which change with the tax options. */
function selectPart(job: Job, part: PrefillPart) {
  if (part !== 'payments') return job[part];
  return job.payments.map((payment) =>
    pick(payment, ['payday', 'enteredAmount', 'receipts', 'isWrittenOff']),
  );
}
