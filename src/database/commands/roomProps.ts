import { difference } from 'es-toolkit';

import { getKoreaDate } from '../../domain/dates';
import { getOffer } from '../../domain/room/offer';
import { isPlacementValid, type PlacedProp } from '../../domain/room/placement';
import { getProp, type PropId } from '../../domain/room/propCatalog';
import { listPropsAfterAdding } from '../../domain/room/room';
import type { CommandContext, Database } from '../database';
import { getJellyStatus } from '../queries/jelly';
import { getRoom } from '../queries/room';
import { jellyLedger, ownedProps } from '../schema';
import { recordRoomChange } from './roomPreferences';

/**
 * Charges the price and grants the prop, placed as its preview showed it. Returns `false`, and
 * writes nothing, when the prop is owned, not on sale or unaffordable.
 */
export function purchaseProp(context: CommandContext, propId: PropId): boolean {
  const { database, now } = context;
  const prop = getProp(propId);
  const koreaDate = getKoreaDate(now);
  const { ownedPropIds } = getRoom(database);
  const { balance } = getJellyStatus(database, koreaDate);
  if (getOffer(prop, { ownedPropIds, balance, koreaDate }).kind !== 'available') return false;

  database
    .insert(jellyLedger)
    .values({ koreaDate, reason: 'purchase', referenceId: propId, amount: -prop.price })
    .run();
  writeOwnedProp(context, { propId });
  addPropToRoom(context, propId);
  return true;
}

/** Places a stored prop. Returns the ids of the props that were put away to make space for it. */
export function addPropToRoom(context: CommandContext, propId: PropId): PropId[] {
  const room = getRoom(context.database);
  const nextProps = listPropsAfterAdding(room, propId);
  const removedPropIds = difference(room.placedProps, nextProps).map((placedProp) => placedProp.propId);
  for (const removedPropId of removedPropIds) removePlacement(context, removedPropId);
  for (const addedProp of difference(nextProps, room.placedProps)) placeProp(context, addedProp);
  return removedPropIds;
}

export function placeProp(context: CommandContext, placedProp: PlacedProp): void {
  assertPropOwned(context.database, placedProp.propId);
  if (!isPlacementValid(getRoom(context.database).placedProps, placedProp)) {
    throw new RangeError(`placedProp is blocked or outside the room: ${JSON.stringify(placedProp)}`);
  }
  writeOwnedProp(context, placedProp);
}

export function removePlacement(context: CommandContext, propId: PropId): void {
  assertPropOwned(context.database, propId);
  writeOwnedProp(context, { propId, x: null, y: null, rotation: null });
}

function assertPropOwned(database: Database, propId: PropId): void {
  if (!getRoom(database).ownedPropIds.includes(propId)) throw new Error(`propId ${propId} is not owned`);
}

function writeOwnedProp(context: CommandContext, row: typeof ownedProps.$inferInsert): void {
  context.database
    .insert(ownedProps)
    .values(row)
    .onConflictDoUpdate({ target: ownedProps.propId, set: row })
    .run();
  recordRoomChange(context);
}
