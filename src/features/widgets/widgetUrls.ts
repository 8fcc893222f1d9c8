import { createAppUrl } from '../../domain/appUrl';
import type { IsoDate, YearMonth } from '../../domain/dates';

export const ROOM_URL = createAppUrl('/room');
export const UNPAID_JOBS_URL = createAppUrl('/jobs?filter=unpaid');

export function getDayUrl(date: IsoDate): string {
  return createAppUrl(`/?date=${date}`);
}

export function getMonthUrl(yearMonth: YearMonth): string {
  return createAppUrl(`/?month=${yearMonth}`);
}

export function getIncomeUrl(yearMonth: YearMonth): string {
  return createAppUrl(`/income?month=${yearMonth}`);
}

export function getJobUrl(jobId: string): string {
  return createAppUrl(`/job/${encodeURIComponent(jobId)}`);
}
