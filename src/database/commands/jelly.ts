import { getKoreaDate } from '../../domain/dates';
import { calculateJellyReward, type CappedJellyReason } from '../../domain/jelly';
import type { CommandContext } from '../database';
import { getCappedJellyEarned } from '../queries/jelly';
import { jellyLedger } from '../schema';

/** Credits the reward for `reason` within the daily cap, at most once per `referenceId` and Korea date. */
export function grantJellyReward(
  { database, now }: CommandContext,
  reason: CappedJellyReason,
  referenceId: string,
): void {
  const koreaDate = getKoreaDate(now);
  const amount = calculateJellyReward(reason, getCappedJellyEarned(database, koreaDate));
  if (amount === 0) return;
  database.insert(jellyLedger).values({ koreaDate, reason, referenceId, amount }).onConflictDoNothing().run();
}

export function grantDailyOpenJelly(context: CommandContext): void {
  grantJellyReward(context, 'dailyOpen', '');
}
