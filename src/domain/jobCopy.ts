import { groupBy, memoize } from 'es-toolkit';

import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getYearMonth,
  type IsoDate,
} from './dates';
import type { Job } from './job';
import { addMonthsToPayday, resolvePayday, shiftPayday } from './payday';
import type { Payment } from './payment';
import { createJobPayment } from './paymentAmounts';
import { createDateShift } from './series';
import { getWorkMonth, transferOccurrenceFees, type OccurrenceMove } from './settlements';
import { moveWorkItem, sortWorkItems, type WorkItem } from './workItem';

/** Returns the date of the first work item, else of the first payday, else `null`. */
function getJobStartDate(job: Job): IsoDate | null {
  const [firstItem] = sortWorkItems(job.workItems);
  if (firstItem) return firstItem.startDate;
  const payday = job.payments.find((payment) => payment.payday !== null)?.payday;
  return payday ? resolvePayday(payday).estimateDate : null;
}

/** Returns a new job whose items and paydays follow `startDate`, without receipts, completion or attachments. */
export function copyJob(job: Job, startDate: IsoDate, generateId: () => string): Job {
  const previousStartDate = getJobStartDate(job) ?? startDate;
  const dayCount = countDaysBetween(previousStartDate, startDate);
  const monthCount = countMonthsBetween(getYearMonth(previousStartDate), getYearMonth(startDate));
  const getCopiedSeriesId = memoize((_seriesId: string) => generateId());

  /** `occurrences` are the items of one series by date, or one item that does not repeat. */
  function copyOccurrences(occurrences: WorkItem[]): OccurrenceMove[] {
    const firstDate = occurrences[0]?.startDate ?? previousStartDate;
    const shiftDate = createDateShift(occurrences, firstDate, addDays(firstDate, dayCount));
    return occurrences.map((item) => {
      const seriesId = item.seriesId && getCopiedSeriesId(item.seriesId);
      return {
        item: { ...moveWorkItem(item, shiftDate(item.startDate)), id: generateId(), doneAt: null, seriesId },
        previousMonth: addMonths(getWorkMonth(item), monthCount),
      };
    });
  }

  function copyPayment({ enteredAmount, payday, settlement }: Payment): Payment {
    const payment = createJobPayment(job, generateId(), enteredAmount, null);
    if (!settlement) {
      return { ...payment, payday: payday && shiftPayday(payday, previousStartDate, startDate) };
    }
    return {
      ...payment,
      payday: payday && addMonthsToPayday(payday, monthCount),
      settlement: {
        seriesId: getCopiedSeriesId(settlement.seriesId),
        workMonth: addMonths(settlement.workMonth, monthCount),
      },
    };
  }

  const itemsBySeries = groupBy(sortWorkItems(job.workItems), (item) => item.seriesId ?? item.id);
  const moves = Object.values(itemsBySeries).flatMap(copyOccurrences);
  const copy: Job = {
    ...job,
    id: generateId(),
    status: 'open',
    workItems: moves.map(({ item }) => item),
    payments: job.payments.map(copyPayment),
    attachments: [],
  };
  return transferOccurrenceFees(copy, moves, generateId);
}
