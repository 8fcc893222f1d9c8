import { sortBy } from 'es-toolkit';

import { addDays, type ClockTime, type IsoDate } from './dates';
import type { PaymentEntry, WorkItemEntry } from './entries';
import type { ReminderKind, Settings } from './settings';

const WORK_REMINDER_KINDS = ['deadline', 'visit', 'meeting'] as const;

/** The days from an item's date, or a payment's estimate date, to its reminder. */
const DAY_OFFSETS: Record<ReminderKind, number> = {
  deadline: -1,
  visit: -1,
  meeting: -1,
  payday: 0,
  overdue: 1,
};

type ReminderSubject =
  | { kind: (typeof WORK_REMINDER_KINDS)[number]; entry: WorkItemEntry }
  | { kind: 'payday' | 'overdue'; entry: PaymentEntry };

export type Reminder = ReminderSubject & {
  /** Changes when the entry moves to another date or time. */
  id: string;
  date: IsoDate;
  time: ClockTime;
};

interface ReminderInput {
  workItems: readonly WorkItemEntry[];
  unpaidPayments: readonly PaymentEntry[];
  settings: Settings['reminders'];
}

/** Returns the enabled reminders of unfinished items and unpaid payments, past ones included, from the earliest. */
export function listReminders({ workItems, unpaidPayments, settings }: ReminderInput): Reminder[] {
  function createReminder(
    subject: ReminderSubject,
    entryDate: IsoDate,
    entryTime?: ClockTime | null,
  ): Reminder {
    const { kind, entry } = subject;
    return {
      ...subject,
      id: [kind, entry.id, entryDate, entryTime].join('/'),
      date: addDays(entryDate, DAY_OFFSETS[kind]),
      time: settings[kind].time,
    };
  }

  const workReminders = workItems.flatMap((entry) => {
    const kind = WORK_REMINDER_KINDS.find((typeId) => typeId === entry.typeId);
    return kind && entry.doneAt === null
      ? [createReminder({ kind, entry }, entry.startDate, entry.startTime)]
      : [];
  });
  const paymentReminders = unpaidPayments.flatMap((entry) => {
    if (entry.estimateDate === null) return [];
    return [
      createReminder({ kind: 'payday', entry }, entry.estimateDate),
      createReminder({ kind: 'overdue', entry }, entry.estimateDate),
    ];
  });

  const enabledReminders = [...workReminders, ...paymentReminders].filter(
    ({ kind }) => settings[kind].isEnabled,
  );
  return sortBy(enabledReminders, ['date', 'time']);
}

export function hasEnabledReminder(settings: Settings['reminders']): boolean {
  return Object.values(settings).some((setting) => setting.isEnabled);
}
