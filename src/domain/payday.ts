import type { ClockTime, IsoDate } from './dates';
import { resolveFuzzyPayday, type FuzzyPayday, type PaydaySpan } from './fuzzyPayday';

export interface ExactPayday {
  kind: 'exact';
  date: IsoDate;
  time?: ClockTime;
}

export type PaydayTiming = ExactPayday | FuzzyPayday;

/** A payment-kind schedule item. `typeId` refers to a schedule type whose `isPayment` is true. */
export type Payday = PaydayTiming & { typeId: string };

export function resolvePayday(payday: PaydayTiming): PaydaySpan {
  if (payday.kind === 'exact') return { startDate: payday.date, estimateDate: payday.date };
  return resolveFuzzyPayday(payday);
}
