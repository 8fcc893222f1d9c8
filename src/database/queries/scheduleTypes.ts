import { count, eq } from 'drizzle-orm';

import type { ScheduleType } from '../../domain/scheduleType';
import type { Database } from '../database';
import { scheduleItems, scheduleTypes } from '../schema';

export function listScheduleTypes(database: Database): ScheduleType[] {
  const { id, name, color, isPayment, sortOrder } = scheduleTypes;
  return database.select({ id, name, color, isPayment }).from(scheduleTypes).orderBy(sortOrder).all();
}

export function countItemsOfType(database: Database, typeId: string): number {
  const row = database
    .select({ itemCount: count() })
    .from(scheduleItems)
    .where(eq(scheduleItems.typeId, typeId))
    .get();
  return row?.itemCount ?? 0;
}
