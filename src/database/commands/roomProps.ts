import { getKoreaDate } from '../../domain/dates';
import { getOffer } from '../../domain/room/offer';
import { isPlacementValid, type PlacedProp } from '../../domain/room/placement';
import { findFreePlacement } from '../../domain/room/placementSearch';
import { getProp, type PropId } from '../../domain/room/propCatalog';
import type { CommandContext, Database } from '../database';
import { getJellyStatus } from '../queries/jelly';
import { getRoom } from '../queries/room';
import { jellyLedger, ownedProps } from '../schema';

/**
 * Charges the price and grants the prop, placed in the room when there is space. Returns `false`, and
 * writes nothing, when the prop is owned, not on sale or unaffordable.
 */
export function purchaseProp({ database, now }: CommandContext, propId: PropId): boolean {
  const prop = getProp(propId);
  const koreaDate = getKoreaDate(now);
  const { ownedPropIds, placedProps } = getRoom(database);
  const { balance } = getJellyStatus(database, koreaDate);
  if (getOffer(prop, { ownedPropIds, balance, koreaDate }).kind !== 'available') return false;

  database
    .insert(jellyLedger)
    .values({ koreaDate, reason: 'purchase', referenceId: propId, amount: -prop.price })
    .run();
  writeOwnedProp(database, findFreePlacement(placedProps, propId) ?? { propId });
  return true;
}

export function placeProp({ database }: CommandContext, placedProp: PlacedProp): void {
  assertPropOwned(database, placedProp.propId);
  if (!isPlacementValid(getRoom(database).placedProps, placedProp)) {
    throw new RangeError(`placedProp is blocked or outside the room: ${JSON.stringify(placedProp)}`);
  }
  writeOwnedProp(database, placedProp);
}

export function removePlacement({ database }: CommandContext, propId: PropId): void {
  assertPropOwned(database, propId);
  writeOwnedProp(database, { propId, x: null, y: null, rotation: null });
}

function assertPropOwned(database: Database, propId: PropId): void {
  if (!getRoom(database).ownedPropIds.includes(propId)) throw new Error(`propId ${propId} is not owned`);
}

function writeOwnedProp(database: Database, row: typeof ownedProps.$inferInsert): void {
  database.insert(ownedProps).values(row).onConflictDoUpdate({ target: ownedProps.propId, set: row }).run();
}
