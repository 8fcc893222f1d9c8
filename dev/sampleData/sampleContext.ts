import {
  addDays,
  addMonths,
  createDate,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getYearMonth,
  type IsoDate,
} from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';

export type SampleContext = ReturnType<typeof createSampleContext>;

/** Gives sample definitions their text in `language` and their dates relative to `currentDate`. */
export function createSampleContext(language: Language, currentDate: IsoDate) {
  const getMonth = (monthOffset: number) => addMonths(getYearMonth(currentDate), monthOffset);
  const getDate = (monthOffset: number, dayOfMonth: number) => createDate(getMonth(monthOffset), dayOfMonth);

  /** Returns the `ordinal`th (from 1) day of the month whose weekday is `weekdayIndex`. */
  function getNthWeekday(monthOffset: number, weekdayIndex: number, ordinal: number): IsoDate {
    const firstDate = getDate(monthOffset, 1);
    const dayOffset = (weekdayIndex - getWeekdayIndex(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return addDays(firstDate, dayOffset + (ordinal - 1) * DAYS_PER_WEEK);
  }

  const selectText = (korean: string, english: string) => (language === 'ko' ? korean : english);

  return { language, currentDate, getMonth, getDate, getNthWeekday, selectText };
}
