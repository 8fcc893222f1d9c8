import { sumBy } from 'es-toolkit';

import { countMonthsBetween, getYearMonth, type IsoDate } from './dates';
import { getJobFee, type Job } from './job';
import { setVatMode, setWithholdingRate } from './jobFee';
import { addMonthsToPayday, resolvePayday, shiftPayday, type Payday } from './payday';
import { createJobPayment, isEmptyPayment, removePayments } from './paymentAmounts';
import { sortWorkItems, type WorkItem } from './workItem';

export const PREFILL_PARTS = ['vatMode', 'withholdingRate', 'payments'] as const;
export type PrefillPart = (typeof PREFILL_PARTS)[number];

export interface PrefillSource {
  /** The latest job of the chosen client or tag. */
  template: Job | null;
  currentDate: IsoDate;
}

interface PaymentTerm {
  /** The term's share of the fee is its `weight` over the sum of all weights. */
  weight: number;
  payday: Payday | null;
}

const UNDATED_TERMS: PaymentTerm[] = [{ weight: 1, payday: null }];

/** Sets `parts` of `job` from the template, or to their defaults when there is none. The fee does not change. */
export function prefillJob(job: Job, parts: readonly PrefillPart[], source: PrefillSource): Job {
  const { vatMode = 'none', withholdingRate = 'none' } = source.template ?? {};
  let nextJob = job;
  if (parts.includes('vatMode')) nextJob = setVatMode(nextJob, vatMode).job;
  if (parts.includes('withholdingRate') && withholdingRate !== job.withholdingRate) {
    nextJob = setWithholdingRate(nextJob, withholdingRate).job;
  }
  if (!parts.includes('payments')) return nextJob;
  const lastItem = sortWorkItems(job.workItems).at(-1);
  return splitFee(nextJob, lastItem ? listPaymentTerms(lastItem, source) : UNDATED_TERMS);
}

/** Returns the template's instalments, with each payday as far from `item` as it was from the template's work. */
export function listPaymentTerms(item: WorkItem, { template, currentDate }: PrefillSource): PaymentTerm[] {
  if (!template || getJobFee(template) === 0) return UNDATED_TERMS;

  const monthlyPayment = template.payments.findLast((payment) => payment.settlement !== null);
  if (monthlyPayment?.settlement) {
    const { settlement, payday } = monthlyPayment;
    const monthCount = countMonthsBetween(settlement.workMonth, getYearMonth(item.startDate));
    return [{ weight: 1, payday: payday && addMonthsToPayday(payday, monthCount) }];
  }

  const templateItems = sortWorkItems(template.workItems);
  const templateItem = templateItems.findLast(({ typeId }) => typeId === item.typeId) ?? templateItems.at(-1);
  if (!templateItem) return UNDATED_TERMS;
  return template.payments.map(({ enteredAmount: weight, payday }) => {
    if (payday === null) return { weight, payday };
    const shiftedPayday = shiftPayday(payday, templateItem.startDate, item.startDate);
    return {
      weight,
      payday: item.startDate < currentDate ? shiftedPayday : clampPayday(shiftedPayday, currentDate),
    };
  });
}

/** Keeps the deposit of a short-notice booking from being overdue on the day that it is entered. */
function clampPayday(payday: Payday, minDate: IsoDate): Payday {
  if (resolvePayday(payday).estimateDate >= minDate) return payday;
  return { typeId: payday.typeId, kind: 'exact', date: minDate };
}

/** Payment ids derive from `job.id`, so that they stay the same each time the draft is resolved. */
function splitFee(job: Job, terms: PaymentTerm[]): Job {
  const fee = getJobFee(job);
  const totalWeight = sumBy(terms, ({ weight }) => weight);
  // The product of two amounts can pass Number.MAX_SAFE_INTEGER.
  const getShare = ({ weight }: PaymentTerm) => Number((BigInt(fee) * BigInt(weight)) / BigInt(totalWeight));
  const remainder = fee - sumBy(terms, getShare);
  const payments = terms.map((term, index) => {
    const amount = getShare(term) + (index === terms.length - 1 ? remainder : 0);
    return createJobPayment(job, `${job.id}-payment-${index + 1}`, amount, term.payday);
  });
  return removePayments({ ...job, payments }, isEmptyPayment);
}
