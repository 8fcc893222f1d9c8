import { getJobFee } from '../../../domain/job';
import type { ResolvedDraft } from '../../../domain/jobDraft';
import type { Refusal } from '../../../domain/jobFee';
import type { Localization } from '../../../i18n/localization';

export function describeRefusal(refusal: Refusal, { t, formatAmount }: Localization): string {
  if (refusal.reason === 'vatLocked') return t('jobEditor.fee.vatLocked');
  return t('jobEditor.fee.belowReceipts', { amount: formatAmount(refusal.paidAmount) });
}

/** Returns why the fee cannot be saved, or `null` when it can. */
export function describeFeeError(
  { job, feeError }: ResolvedDraft,
  localization: Localization,
): string | null {
  if (typeof feeError === 'string') return localization.formatValidationError(feeError);
  if (feeError) return describeRefusal(feeError, localization);
  const hasPayday = job.payments.some((payment) => payment.payday !== null);
  return hasPayday && getJobFee(job) === 0 ? localization.t('jobEditor.fee.requiredForPayday') : null;
}
