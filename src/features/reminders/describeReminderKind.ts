import type { ScheduleType } from '../../domain/scheduleType';
import type { ReminderKind } from '../../domain/settings';
import type { Localization } from '../../i18n/localization';

/** A work reminder has the name of its schedule type, which the user can rename. */
export function describeReminderKind(
  kind: ReminderKind,
  scheduleTypes: readonly ScheduleType[],
  { t, formatScheduleTypeName }: Localization,
): { name: string; timing: string } {
  if (kind === 'payday' || kind === 'overdue') {
    return { name: t(`reminders.kinds.${kind}.name`), timing: t(`reminders.kinds.${kind}.timing`) };
  }
  const name = scheduleTypes.find(({ id }) => id === kind)?.name ?? null;
  return { name: formatScheduleTypeName({ id: kind, name }), timing: t('reminders.workTiming') };
}
