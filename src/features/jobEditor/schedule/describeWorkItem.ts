import { compact } from 'es-toolkit';

import type { IsoDate } from '../../../domain/dates';
import type { EventTiming } from '../../../domain/deviceEvent';
import type { WorkItem } from '../../../domain/workItem';
import type { Localization } from '../../../i18n/localization';

/** `Mon, Feb 22`, or `Feb 22 – Feb 24` */
export function describeItemDates(
  { startDate, endDate }: WorkItem,
  currentDate: IsoDate,
  { formatDate, formatDateWithWeekday }: Localization,
): string {
  if (startDate === endDate) return formatDateWithWeekday(startDate, currentDate);
  return `${formatDate(startDate, currentDate)} – ${formatDate(endDate, startDate)}`;
}

/** `2:00 PM – 6:00 PM`, `2:00 PM`, or an empty string */
export function describeItemTimes({ startTime, endTime }: EventTiming, { formatTime }: Localization): string {
  return compact([startTime, endTime]).map(formatTime).join(' – ');
}
