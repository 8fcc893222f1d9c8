import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { IsoDate } from '../../domain/dates';
import { CAPPED_JELLY_REASONS, type JellyStatus } from '../../domain/jelly';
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

function sumLedgerAmounts(database: Database, condition?: SQL): number {
  return (
    database
      .select({ amount: sumColumn(jellyLedger.amount) })
      .from(jellyLedger)
      .where(condition)
      .get()?.amount ?? 0
  );
}
