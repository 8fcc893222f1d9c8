import type { IsoDate } from './dates';

export const JELLY_REASONS = ['dailyOpen', 'itemDone', 'paymentConfirmed', 'ghost', 'purchase'] as const;
export type JellyReason = (typeof JELLY_REASONS)[number];

/** The rewards that share `DAILY_JELLY_CAP`. */
export const CAPPED_JELLY_REASONS = ['dailyOpen', 'itemDone', 'paymentConfirmed'] as const;
export type CappedJellyReason = (typeof CAPPED_JELLY_REASONS)[number];

export const DAILY_JELLY_CAP = 20;

export const JELLY_REWARDS: Record<CappedJellyReason, number> = {
  dailyOpen: 5,
  itemDone: 2,
  paymentConfirmed: 5,
};

export interface JellyStatus {
  balance: number;
  /** Earned on the current Korea date towards `DAILY_JELLY_CAP`. */
  earnedToday: number;
}

export interface JellyEntry {
  id: number;
  koreaDate: IsoDate;
  reason: JellyReason;
  /** The id of the item, payment or prop, or the ghost's appearance number. */
  referenceId: string;
  /** Negative for a purchase. */
  amount: number;
}

/** Returns the reward for `reason`, cut to what is left of the daily cap. */
export function calculateJellyReward(reason: CappedJellyReason, earnedToday: number): number {
  return Math.max(0, Math.min(JELLY_REWARDS[reason], DAILY_JELLY_CAP - earnedToday));
}
