import { listUnpaidPayments } from './payments';
import { listWorkItemsInRange } from './workItems';
import { addDays, type IsoDate } from '../../domain/dates';
import { hasEnabledReminder, listReminders, type Reminder } from '../../domain/reminders';
import type { Settings } from '../../domain/settings';
import type { Database } from '../database';

const LOOKAHEAD_DAYS = 366;

export function listCurrentReminders(
  database: Database,
  settings: Settings['reminders'],
  currentDate: IsoDate,
): Reminder[] {
  if (!hasEnabledReminder(settings)) return [];
  return listReminders({
    workItems: listWorkItemsInRange(database, {
      startDate: currentDate,
      endDate: addDays(currentDate, LOOKAHEAD_DAYS),
    }),
    unpaidPayments: listUnpaidPayments(database),
    settings,
  });
}
