import type { IsoDate } from '../dates';
import { listPaidWork, type WorkPeriod } from '../paidWork';
import type { IncomeRecord } from './incomeRecords';

/**
 * Returns the date of the work that `payment` pays for: the last work that ended by its payday, or the first
 * work for an advance payment.
 */
export function getWorkDate(
  { payment, date }: IncomeRecord,
  jobWorkPeriods: readonly WorkPeriod[],
): IsoDate | null {
  const endDates = listPaidWork(payment, jobWorkPeriods)
    .map((period) => period.endDate)
    .sort();
  return endDates.findLast((endDate) => endDate <= (payment.estimateDate ?? date)) ?? endDates[0] ?? null;
}
