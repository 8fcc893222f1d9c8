import { and, eq, gt } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';
import { unionBy } from 'es-toolkit';

import type { IsoDate } from '../../domain/dates';
import type { PlacedProp } from '../../domain/room/placement';
import { isPropId } from '../../domain/room/propCatalog';
import { DEFAULT_WALLPAPER, STARTER_PLACEMENTS, type Room } from '../../domain/room/room';
import type { Wallpaper } from '../../domain/room/wallpaper';
import { isWallpaperPatternId, WALLPAPER_PATTERNS } from '../../domain/room/wallpaperPatterns';
import type { Database } from '../database';
import { jellyLedger, ownedProps, receipts, roomPreferences, wallpaperDrawings } from '../schema';

const WALLPAPER_COLUMNS = { id: wallpaperDrawings.id, pixels: wallpaperDrawings.pixels };

/** Empty tables give the starter room. */
export function getRoom(database: Database): Room {
  const preferences = database.select().from(roomPreferences).get();
  const storedRows = database.select().from(ownedProps).all();
  const rows = unionBy(storedRows, STARTER_PLACEMENTS, ({ propId }) => propId);
  return {
    catName: preferences?.catName ?? null,
    wallpaper: getWallpaper(database, preferences?.wallpaperId ?? DEFAULT_WALLPAPER.id),
    ownedPropIds: rows.map(({ propId }) => propId).filter(isPropId),
    placedProps: rows.filter(isPlacedProp),
  };
}

/** Returns the user's drawings, oldest first. */
export function listWallpaperDrawings(database: Database): Wallpaper[] {
  return database
    .select(WALLPAPER_COLUMNS)
    .from(wallpaperDrawings)
    .orderBy(wallpaperDrawings.createdAt)
    .all();
}

/** Counts the payments that have a receipt dated `currentDate` or that earned jelly on `koreaDate`. */
export function countPaymentsConfirmedToday(
  database: Database,
  currentDate: IsoDate,
  koreaDate: IsoDate,
): number {
  return union(
    database
      .select({ paymentId: receipts.paymentId })
      .from(receipts)
      .where(and(eq(receipts.date, currentDate), gt(receipts.amount, 0))),
    database
      .select({ paymentId: jellyLedger.referenceId })
      .from(jellyLedger)
      .where(and(eq(jellyLedger.koreaDate, koreaDate), eq(jellyLedger.reason, 'paymentConfirmed'))),
  ).all().length;
}

function getWallpaper(database: Database, id: string): Wallpaper {
  if (isWallpaperPatternId(id)) return { id, pixels: WALLPAPER_PATTERNS[id] };
  const drawing = database
    .select(WALLPAPER_COLUMNS)
    .from(wallpaperDrawings)
    .where(eq(wallpaperDrawings.id, id))
    .get();
  return drawing ?? DEFAULT_WALLPAPER;
}

/** The constraint `owned_prop_placement_complete` makes `y` and `rotation` null exactly when `x` is. */
function isPlacedProp(row: typeof ownedProps.$inferSelect): row is PlacedProp {
  return isPropId(row.propId) && row.x !== null;
}
