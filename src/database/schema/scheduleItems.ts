import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isOneOf, isValidDate } from './constraints';
import { createJobIdColumn } from './jobs';
import { scheduleTypes } from './scheduleTypes';
import { FUZZY_KINDS } from '../../domain/fuzzyPayday';
import { MAX_ITEM_DURATION_DAYS } from '../../domain/workItem';

/** Work items and paydays. A payday stores its resolved span, with the estimate date in `end_date`. */
export const scheduleItems = sqliteTable(
  'schedule_item',
  {
    id: text('id').primaryKey(),
    jobId: createJobIdColumn(),
    typeId: text('type_id')
      .notNull()
      .references(() => scheduleTypes.id),
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    fuzzyKind: text('fuzzy_kind', { enum: FUZZY_KINDS }),
    weekNumber: integer('week_number'),
    startTime: text('start_time'),
    endTime: text('end_time'),
    location: text('location').notNull(),
    doneAt: integer('done_at'),
    seriesId: text('series_id'),
    occurrenceAmount: integer('occurrence_amount'),
  },
  (table) => [
    index('schedule_item_dates').on(table.endDate, table.startDate),
    index('schedule_item_job').on(table.jobId),
    index('schedule_item_type').on(table.typeId),
    check('schedule_item_start_date_valid', isValidDate(table.startDate)),
    check('schedule_item_end_date_valid', isValidDate(table.endDate)),
    check(
      'schedule_item_duration_valid',
      sql`julianday(${table.endDate}) - julianday(${table.startDate}) between 0 and ${sql.raw(String(MAX_ITEM_DURATION_DAYS))}`,
    ),
    check('schedule_item_fuzzy_kind_valid', isOneOf(table.fuzzyKind, FUZZY_KINDS)),
    check(
      'schedule_item_week_number_valid',
      sql`(${table.fuzzyKind} is 'weekN') = (coalesce(${table.weekNumber}, 0) between 1 and 5)`,
    ),
  ],
);
