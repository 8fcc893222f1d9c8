import type { IsoDate } from '../../../domain/dates';
import { getJobFee, type Job } from '../../../domain/job';
import { joinDetails } from '../../../i18n/joinDetails';
import type { Localization } from '../../../i18n/localization';

interface Split {
  job: Job;
  nextJob: Job;
  /** The payment whose amount the user is setting. */
  paymentId: string;
}

/** Says what else the new amount changes: the fee, or the other payments. Empty when nothing else changes. */
export function describeSplit(
  { job, nextJob, paymentId }: Split,
  currentDate: IsoDate,
  { t, formatAmount, formatPayday }: Localization,
): string {
  const fee = getJobFee(job);
  if (fee > 0 && getJobFee(nextJob) !== fee) {
    return t('jobEditor.payday.newFee', { amount: formatAmount(getJobFee(nextJob)) });
  }
  const previousAmounts = new Map(job.payments.map(({ id, enteredAmount }) => [id, enteredAmount]));
  const descriptions = nextJob.payments
    .filter(({ id, enteredAmount }) => id !== paymentId && enteredAmount !== previousAmounts.get(id))
    .map(({ payday, enteredAmount }) =>
      t('jobEditor.payday.remainder', {
        payday: formatPayday(payday, currentDate),
        amount: formatAmount(enteredAmount),
      }),
    );
  return joinDetails(...descriptions);
}
