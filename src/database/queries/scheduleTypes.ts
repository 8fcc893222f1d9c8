import type { ScheduleType } from '../../domain/scheduleType';
import type { Database } from '../database';
import { scheduleTypes } from '../schema';

export function listScheduleTypes(database: Database): ScheduleType[] {
  const { id, name, color, isPayment, sortOrder } = scheduleTypes;
  return database.select({ id, name, color, isPayment }).from(scheduleTypes).orderBy(sortOrder).all();
}
