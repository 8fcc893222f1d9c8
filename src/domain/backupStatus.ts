import { DateTime, type Zone } from 'luxon';

import { countDaysBetween, getLocalDate, type IsoDate } from './dates';

const BACKUP_INTERVAL_DAYS = 30;

/** Each field is in milliseconds since the Unix epoch, and `null` when there is no such backup or change. */
export interface BackupTimestamps {
  lastBackupAt: number | null;
  firstChangeAt: number | null;
  lastChangeAt: number | null;
}

export interface BackupStatus {
  lastBackupDate: IsoDate | null;
  isBackupSuggested: boolean;
}

/** Suggests a backup 30 days after the last one, or after the first change, when data has changed since. */
export function getBackupStatus(
  { lastBackupAt, firstChangeAt, lastChangeAt }: BackupTimestamps,
  currentDate: IsoDate,
  zone: Zone | string,
): BackupStatus {
  const convertToDate = (timestamp: number | null) =>
    timestamp === null ? null : getLocalDate(DateTime.fromMillis(timestamp, { zone }));
  const lastBackupDate = convertToDate(lastBackupAt);
  const elapsedDays = countDaysBetween(
    lastBackupDate ?? convertToDate(firstChangeAt) ?? currentDate,
    currentDate,
  );
  const hasChanges = (lastChangeAt ?? 0) > (lastBackupAt ?? 0);
  return { lastBackupDate, isBackupSuggested: hasChanges && elapsedDays >= BACKUP_INTERVAL_DAYS };
}
