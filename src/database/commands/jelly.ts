import { getKoreaDate } from '../../domain/dates';
import { calculateJellyReward, type CappedJellyReason } from '../../domain/jelly';
import { GHOST_REWARD } from '../../domain/room/ghostEvent';
import type { CommandContext } from '../database';
import { getCappedJellyEarned, readGhostStatus } from '../queries/jelly';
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

/** Credits `GHOST_REWARD` only while `appearanceNumber` is the current appearance, so a repeated call pays nothing. */
export function catchGhost({ database, now }: CommandContext, appearanceNumber: number): void {
  const koreaDate = getKoreaDate(now);
  const status = readGhostStatus(database, koreaDate);
  if (status.kind !== 'visiting' || status.appearanceNumber !== appearanceNumber) return;
  database
    .insert(jellyLedger)
    .values({ koreaDate, reason: 'ghost', referenceId: String(appearanceNumber), amount: GHOST_REWARD })
    .run();
}
