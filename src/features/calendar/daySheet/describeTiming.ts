import { compact } from 'es-toolkit';

import { countDaysBetween, type IsoDate } from '../../../domain/dates';
import type { EventTiming } from '../../../domain/deviceEvent';
import type { Localization } from '../../../i18n/localization';

/** Returns up to two lines about `timing` on `date`: its start, its end, and which day of a span it is. */
export function describeTiming(
  { startDate, startTime, endDate, endTime }: EventTiming,
  date: IsoDate,
  { t, formatTime }: Localization,
): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return compact([
    date === startDate && startTime && formatTime(startTime),
    date === endDate && endTime && t('calendar.day.untilTime', { time: formatTime(endTime) }),
    dayCount > 1 &&
      t('calendar.day.dayOfSpan', { dayNumber: countDaysBetween(startDate, date) + 1, dayCount }),
  ]);
}
