import type { CalendarRecords } from '../../domain/calendarEntries';
import type { DateRange } from '../../domain/dates';
import type { Database } from '../database';
import { listPaymentsDueOrReceivedInRange } from './payments';
import { listWorkItemsInRange } from './workItems';

export function getCalendarRecords(database: Database, range: DateRange): CalendarRecords {
  return {
    workItems: listWorkItemsInRange(database, range),
    payments: listPaymentsDueOrReceivedInRange(database, range),
  };
}
