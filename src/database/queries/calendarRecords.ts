import { unionBy } from 'es-toolkit';

import type { CalendarRecords } from '../../domain/calendarEntries';
import type { DateRange } from '../../domain/dates';
import type { Database } from '../database';
import { listPaymentsDueInRange, listPaymentsReceivedInRange } from './payments';
import { listWorkItemsInRange } from './workItems';

export function getCalendarRecords(database: Database, range: DateRange): CalendarRecords {
  return {
    workItems: listWorkItemsInRange(database, range),
    payments: unionBy(
      listPaymentsDueInRange(database, range),
      listPaymentsReceivedInRange(database, range),
      (payment) => payment.id,
    ),
  };
}
