import type { Job } from './job';
import { resolvePayday } from './payday';
import { listUnsettledPayments } from './paymentAmounts';

/** Income Tax Act §129①3, as amended by Act 22151: most freelance income paid from this date is withheld at 2.2%. */
const RATE_CHANGE_DATE = '2027-01-01';

export type RateAnswer = 'business2Percent' | 'business3Percent';

/** True when `job` expects a payment at 3.3% on or after `RATE_CHANGE_DATE`. */
export function isAffectedByRateChange(job: Job): boolean {
  return listUnsettledPayments(job).some(
    ({ withholdingRate, payday }) =>
      withholdingRate === 'business3Percent' &&
      payday !== null &&
      resolvePayday(payday).estimateDate >= RATE_CHANGE_DATE,
  );
}
