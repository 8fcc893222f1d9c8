import { groupBy } from 'es-toolkit';

import holidays from './data/holidays.json';
import { getWeekdayIndex, SATURDAY_INDEX, SUNDAY_INDEX, type IsoDate } from './dates';
import type { LocalizedText } from './language';

export interface Holiday {
  date: IsoDate;
  name: LocalizedText;
  /** Fits a calendar cell on up to two lines. */
  shortName: LocalizedText;
}

/** Korean calendars print `holiday` (public holidays and Sundays) in red and `saturday` in blue. */
export type DayKind = 'holiday' | 'saturday' | 'weekday';

const holidaysByDate = groupBy<Holiday, IsoDate>(holidays, (holiday) => holiday.date);

/** Returns the South Korean public holidays on `date`, and none for a date outside the bundled table. */
export function getHolidays(date: IsoDate): Holiday[] {
  return holidaysByDate[date] ?? [];
}

export function getDayKind(date: IsoDate): DayKind {
  const weekdayIndex = getWeekdayIndex(date);
  if (weekdayIndex === SUNDAY_INDEX || getHolidays(date).length > 0) return 'holiday';
  return weekdayIndex === SATURDAY_INDEX ? 'saturday' : 'weekday';
}
