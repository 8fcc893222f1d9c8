import { getYearMonth } from './dates';
import type { Payment } from './payment';
import type { WorkItem } from './workItem';

export type WorkPeriod = Pick<WorkItem, 'startDate' | 'endDate' | 'seriesId'>;

/** A payment pays for all of `jobWorkPeriods`, unless it settles one month of a series. */
export function listPaidWork(
  { settlement }: Payment,
  jobWorkPeriods: readonly WorkPeriod[],
): readonly WorkPeriod[] {
  if (!settlement) return jobWorkPeriods;
  return jobWorkPeriods.filter(
    ({ seriesId, startDate }) =>
      seriesId === settlement.seriesId && getYearMonth(startDate) === settlement.workMonth,
  );
}
