import { eq, sql } from 'drizzle-orm';

import { getPaymentFlagLock, isPresetTypeId, type ScheduleType } from '../../domain/scheduleType';
import type { CommandContext, Database } from '../database';
import { countItemsOfType, listScheduleTypes } from '../queries/scheduleTypes';
import { scheduleItems, scheduleTypes } from '../schema';

/** Updates a stored type, or adds a new one at the end of the order. */
export function saveScheduleType({ database }: CommandContext, scheduleType: ScheduleType): void {
  const { id, isPayment } = scheduleType;
  const flagLock = getPaymentFlagLock(id, countItemsOfType(database, id));
  if (flagLock && isPayment !== findScheduleType(database, id)?.isPayment) {
    throw new Error(`isPayment of schedule type ${id} is locked: ${flagLock}`);
  }

  const sortOrder = sql`(select max(${scheduleTypes.sortOrder}) + 1 from ${scheduleTypes})`;
  database
    .insert(scheduleTypes)
    .values({ ...scheduleType, sortOrder })
    .onConflictDoUpdate({ target: scheduleTypes.id, set: scheduleType })
    .run();
}

/** `typeIds` lists every type, in the new order. */
export function reorderScheduleTypes({ database }: CommandContext, typeIds: readonly string[]): void {
  for (const [sortOrder, typeId] of typeIds.entries()) {
    database.update(scheduleTypes).set({ sortOrder }).where(eq(scheduleTypes.id, typeId)).run();
  }
}

/** Moves the type's items to `replacementTypeId` first. With `null`, the foreign key refuses a type in use. */
export function deleteScheduleType(
  { database }: CommandContext,
  { typeId, replacementTypeId }: { typeId: string; replacementTypeId: string | null },
): void {
  if (isPresetTypeId(typeId)) throw new Error(`typeId ${typeId} is a preset, which cannot be deleted`);
  if (replacementTypeId !== null) moveItems(database, typeId, replacementTypeId);
  database.delete(scheduleTypes).where(eq(scheduleTypes.id, typeId)).run();
}

function moveItems(database: Database, sourceTypeId: string, targetTypeId: string): void {
  if (
    findScheduleType(database, sourceTypeId)?.isPayment !==
    findScheduleType(database, targetTypeId)?.isPayment
  ) {
    throw new Error(`Schedule types ${sourceTypeId} and ${targetTypeId} differ in isPayment`);
  }
  database
    .update(scheduleItems)
    .set({ typeId: targetTypeId })
    .where(eq(scheduleItems.typeId, sourceTypeId))
    .run();
}

function findScheduleType(database: Database, typeId: string): ScheduleType | undefined {
  return listScheduleTypes(database).find(({ id }) => id === typeId);
}
