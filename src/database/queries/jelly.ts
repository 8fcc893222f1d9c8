import { and, count, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { IsoDate } from '../../domain/dates';
import { CAPPED_JELLY_REASONS, type JellyEntry, type JellyStatus } from '../../domain/jelly';
import { getGhostStatus, type GhostStatus } from '../../domain/room/ghostEvent';
import type { Database } from '../database';
import { jellyLedger } from '../schema';
import { sumColumn } from './sqlExpressions';

export function getJellyStatus(database: Database, koreaDate: IsoDate): JellyStatus {
  return { balance: sumLedgerAmounts(database), earnedToday: getCappedJellyEarned(database, koreaDate) };
}

export function getCappedJellyEarned(database: Database, koreaDate: IsoDate): number {
  return sumLedgerAmounts(
    database,
    and(eq(jellyLedger.koreaDate, koreaDate), inArray(jellyLedger.reason, CAPPED_JELLY_REASONS)),
  );
}

export function readGhostStatus(database: Database, koreaDate: IsoDate): GhostStatus {
  const row = database
    .select({ caughtCount: count() })
    .from(jellyLedger)
    .where(and(eq(jellyLedger.koreaDate, koreaDate), eq(jellyLedger.reason, 'ghost')))
    .get();
  return getGhostStatus(koreaDate, row?.caughtCount ?? 0);
}

/** Returns the latest `limit` ledger entries, newest first. */
export function listJellyEntries(database: Database, limit: number): JellyEntry[] {
  return database
    .select()
    .from(jellyLedger)
    .orderBy(desc(jellyLedger.koreaDate), desc(jellyLedger.id))
    .limit(limit)
    .all();
}

function sumLedgerAmounts(database: Database, condition?: SQL): number {
  return (
    database
      .select({ amount: sumColumn(jellyLedger.amount) })
      .from(jellyLedger)
      .where(condition)
      .get()?.amount ?? 0
  );
}
