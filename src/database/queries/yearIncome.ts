import { and, eq, inArray, isNull } from 'drizzle-orm';
import { groupBy, orderBy } from 'es-toolkit';

import { addDays, getYear, getYearMonth, type DateRange, type IsoDate } from '../../domain/dates';
import { listClientIncomes, type ClientIncome } from '../../domain/income/clientIncome';
import {
  groupIncomeRecords,
  listIncomeRecords,
  type IncomeGroup,
  type IncomeRecord,
} from '../../domain/income/incomeRecords';
import { getWorkDate } from '../../domain/income/workDate';
import { sumTaxAmounts, type TaxAmounts } from '../../domain/tax';
import type { Database } from '../database';
import { payments, receipts, scheduleItems } from '../schema';
import { listPaymentsReceivedInRange, listUnpaidPayments } from './payments';
import { isColumnInRange } from './sqlExpressions';

/** A client's usual delay is sampled over at least this many days, so that it is known in January too. */
const DELAY_SAMPLE_DAYS = 365;

export interface YearIncome {
  total: TaxAmounts;
  /** Keyed by `YearMonth`, in calendar order. */
  months: IncomeGroup[];
  /** Keyed by tag id, which is empty for jobs with no tag, with the largest net first. */
  tags: IncomeGroup[];
  clients: ClientIncome[];
}

export interface ExportRecord extends IncomeRecord {
  workDate: IsoDate | null;
}

/** The current year also lists the clients that owe money and have paid nothing in it. */
export function getYearIncome(database: Database, year: number, currentDate: IsoDate): YearIncome {
  const yearRange = getYearRange(year);
  const isCurrentYear = year === getYear(currentDate);
  const startDate = isCurrentYear ? addDays(currentDate, -DELAY_SAMPLE_DAYS) : yearRange.startDate;
  const recentPayments = listPaymentsReceivedInRange(database, { ...yearRange, startDate });
  const records = listIncomeRecords(recentPayments, yearRange);
  const tags = groupIncomeRecords(records, (record) => record.payment.job.tagId ?? '');
  const clients = listClientIncomes({
    records,
    recentPayments,
    unpaidPayments: listUnpaidPayments(database),
  });
  return {
    total: sumTaxAmounts(records),
    months: groupIncomeRecords(records, (record) => getYearMonth(record.date)),
    tags: orderBy(tags, ['netAmount'], ['desc']),
    clients: clients.filter((client) => isCurrentYear || client.recordCount > 0),
  };
}

export function listExportRecords(database: Database, year: number): ExportRecord[] {
  const range = getYearRange(year);
  const workPeriodsByJobId = groupBy(listPaidWorkPeriods(database, range), (period) => period.jobId);
  return listIncomeRecords(listPaymentsReceivedInRange(database, range), range).map((record) => ({
    ...record,
    workDate: getWorkDate(record, workPeriodsByJobId[record.payment.job.id] ?? []),
  }));
}

/** Returns the work items of the jobs that have a receipt in `range`. */
function listPaidWorkPeriods(database: Database, range: DateRange) {
  const { jobId, startDate, endDate, seriesId } = scheduleItems;
  const paidJobIds = database
    .select({ id: payments.jobId })
    .from(receipts)
    .innerJoin(payments, eq(payments.id, receipts.paymentId))
    .where(isColumnInRange(receipts.date, range));
  return database
    .select({ jobId, startDate, endDate, seriesId })
    .from(scheduleItems)
    .leftJoin(payments, eq(payments.scheduleItemId, scheduleItems.id))
    .where(and(inArray(jobId, paidJobIds), isNull(payments.id)))
    .all();
}

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}
