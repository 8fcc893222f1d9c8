import { DateTime, type Zone } from 'luxon';

import { describeReminderKind } from './describeReminderKind';
import type { Reminder } from '../../domain/reminders';
import type { ScheduleType } from '../../domain/scheduleType';
import { joinDetails } from '../../i18n/joinDetails';
import type { Localization } from '../../i18n/localization';
import type { LocalNotification } from '../../services/notifications';

export interface NotificationContext {
  localization: Localization;
  scheduleTypes: readonly ScheduleType[];
  zone: Zone;
}

/** A notification can appear on the lock screen, so its text has no amount. */
export function createNotification(reminder: Reminder, context: NotificationContext): LocalNotification {
  const { id, date, time, entry } = reminder;
  return {
    id,
    title: joinDetails(entry.job.title, entry.job.client),
    body: formatBody(reminder, context),
    timestamp: DateTime.fromISO(`${date}T${time}`, { zone: context.zone }).toMillis(),
    path: `/job/${entry.job.id}`,
  };
}

function formatBody(
  { kind, entry, date }: Reminder,
  { localization, scheduleTypes }: NotificationContext,
): string {
  const { t, formatPayday, formatTime } = localization;
  switch (kind) {
    case 'payday':
      return t('reminders.paydayBody');
    case 'overdue':
      return t('reminders.overdueBody', { payday: formatPayday(entry.payday, date) });
    default: {
      const { name } = describeReminderKind(kind, scheduleTypes, localization);
      return joinDetails(
        t('reminders.workBody', { type: name }),
        entry.startTime && formatTime(entry.startTime),
        entry.location,
      );
    }
  }
}
