import { getYearMonth, type IsoDate } from '../dates';
import type { WorkItem } from '../workItem';
import type { IncomeRecord } from './incomeRecords';

export type WorkPeriod = Pick<WorkItem, 'startDate' | 'endDate' | 'seriesId'>;

/**
 * Returns the date of the work that `record` pays for: the last work that ended by its payday, or the first
 * work for an advance payment. A monthly settlement considers only its own month of its series.
 */
export function getWorkDate(
  { payment, date }: IncomeRecord,
  jobWorkPeriods: readonly WorkPeriod[],
): IsoDate | null {
  const { settlement, estimateDate } = payment;
  const workPeriods = settlement
    ? jobWorkPeriods.filter(
        ({ seriesId, startDate }) =>
          seriesId === settlement.seriesId && getYearMonth(startDate) === settlement.workMonth,
      )
    : jobWorkPeriods;
  const endDates = workPeriods.map((period) => period.endDate).sort();
  return endDates.findLast((endDate) => endDate <= (estimateDate ?? date)) ?? endDates[0] ?? null;
}
