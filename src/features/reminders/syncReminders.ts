import { createNotification } from './createNotification';
import { listCurrentReminders } from '../../database/queries/reminders';
import { getClockTime, getLocalDate } from '../../domain/dates';
import type { Localization } from '../../i18n/localization';
import type { Services } from '../../services/services';
import type { Store } from '../../store/createStore';

/** iOS keeps 64 pending notifications. The later ones are scheduled as the earlier ones pass. */
const MAX_PENDING_COUNT = 60;

/** Schedules the soonest reminders, and withdraws each notification whose item is done, moved or deleted. */
export async function syncReminders(
  store: Store,
  { notifications, clock }: Pick<Services, 'notifications' | 'clock'>,
  localization: Localization,
): Promise<void> {
  const hasPermission = await notifications.hasPermission();
  const now = clock.getNow();
  const currentDate = getLocalDate(now);
  const currentTime = getClockTime(now);
  const { settings, scheduleTypes } = store.state;

  const reminders = hasPermission
    ? store.runQuery(listCurrentReminders, settings.reminders, currentDate)
    : [];
  const pendingNotifications = reminders
    .filter(({ date, time }) => date > currentDate || (date === currentDate && time > currentTime))
    .slice(0, MAX_PENDING_COUNT)
    .map((reminder) => createNotification(reminder, { localization, scheduleTypes, zone: now.zone }));

  if (pendingNotifications.length > 0) await notifications.setChannelName(localization.t('reminders.title'));
  await notifications.replacePending(pendingNotifications);
  await notifications.dismissDelivered(reminders.map(({ id }) => id));
}
