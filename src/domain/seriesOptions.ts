import { validateAmount, type AmountError } from './amount';
import { getWeekdayIndex } from './dates';
import { getJobFee, type Job } from './job';
import { formatAmountText } from './jobDraft';
import { listPaymentTerms, type PrefillSource } from './jobPrefill';
import { createDefaultPayday, type Payday } from './payday';
import { getPeriodEndDate, listOccurrenceDates, MAX_OCCURRENCE_COUNT, type Recurrence } from './recurrence';
import { isReplaceablePayment, type SeriesPlan } from './series';
import { getWorkMonth } from './settlements';
import type { WorkItem } from './workItem';

export const FEE_BASES = ['occurrence', 'month', 'job'] as const;

const DEFAULT_MONTH_COUNT = 3;

/** What the user chooses to repeat an item. */
export interface SeriesOptions extends Recurrence {
  feeBasis: (typeof FEE_BASES)[number];
  amountText: string;
  /** For the month in which the item starts. */
  payday: Payday;
  shouldReplaceFee: boolean;
}

interface SeriesValidation {
  plan: SeriesPlan;
  dateError: 'noOccurrence' | 'tooManyOccurrences' | null;
  amountError: AmountError | null;
}

export function getReplaceableFee(job: Job): number {
  return getJobFee({ payments: job.payments.filter(isReplaceablePayment) });
}

/** When `item` is the only work of `job`, the fee typed so far is taken as the fee for one occurrence. */
export function createSeriesOptions(job: Job, item: WorkItem, source: PrefillSource): SeriesOptions {
  const isOnlyItem = job.workItems.every(({ id }) => id === item.id);
  return {
    frequency: 'weekly',
    weekdayIndexes: [getWeekdayIndex(item.startDate)],
    untilDate: getPeriodEndDate(item.startDate, DEFAULT_MONTH_COUNT),
    shouldSkipHolidays: false,
    feeBasis: isOnlyItem ? 'occurrence' : 'job',
    amountText: isOnlyItem ? formatAmountText(getReplaceableFee(job)) : '',
    payday: listPaymentTerms(item, source).at(-1)?.payday ?? createDefaultPayday('payment', item.startDate),
    shouldReplaceFee: isOnlyItem,
  };
}

/** `plan` can be added only when both errors are `null`. */
export function validateSeriesOptions(item: WorkItem, options: SeriesOptions): SeriesValidation {
  const { feeBasis: basis, payday, shouldReplaceFee } = options;
  const dates = listOccurrenceDates(item.startDate, options);
  const dateError = getDateError(dates.length);
  if (basis === 'job') {
    return { plan: { item, dates, fee: null, shouldReplaceFee }, dateError, amountError: null };
  }

  const { amount, error } = validateAmount(options.amountText);
  const fee = amount ? { basis, amount, payday, workMonth: getWorkMonth(item) } : null;
  return {
    plan: { item, dates, fee, shouldReplaceFee },
    dateError,
    amountError: amount === 0 ? 'amountRequired' : error,
  };
}

function getDateError(occurrenceCount: number): SeriesValidation['dateError'] {
  if (occurrenceCount === 0) return 'noOccurrence';
  return occurrenceCount > MAX_OCCURRENCE_COUNT ? 'tooManyOccurrences' : null;
}
