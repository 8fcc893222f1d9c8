import type { TFunction } from 'i18next';

import { CALENDAR_NAMES } from './calendarNames';
import {
  getDayOfMonth,
  getMonthNumber,
  getWeekdayIndex,
  getYear,
  type ClockTime,
  type IsoDate,
  type YearMonth,
} from '../domain/dates';
import type { FuzzyPayday } from '../domain/fuzzyPayday';
import type { Language } from '../domain/language';
import type { PaydayTiming } from '../domain/payday';

/** A formatter that takes `currentDate` shows the year only when it differs from the year of `currentDate`. */
export function createDateFormatters(language: Language, t: TFunction) {
  const names = CALENDAR_NAMES[language];

  /** `February`, `2월` */
  const formatMonth = (date: IsoDate | YearMonth) => names.months[getMonthNumber(date) - 1] ?? '';
  /** `Feb`, `2월` */
  const formatShortMonth = (date: IsoDate | YearMonth) => names.shortMonths[getMonthNumber(date) - 1] ?? '';
  /** `Wednesday`, `수요일` */
  const formatWeekday = (weekdayIndex: number) => names.weekdays[weekdayIndex] ?? '';
  /** `Wed`, `수` */
  const formatShortWeekday = (weekdayIndex: number) => names.shortWeekdays[weekdayIndex] ?? '';

  function addYearIfDifferent(text: string, date: IsoDate | YearMonth, currentDate: IsoDate): string {
    return getYear(date) === getYear(currentDate)
      ? text
      : t('dates.withYear', { date: text, year: getYear(date) });
  }

  /** `February 2027`, `2027년 2월` */
  function formatYearMonth(yearMonth: YearMonth): string {
    return t('dates.yearMonth', { year: getYear(yearMonth), month: formatMonth(yearMonth) });
  }

  /** `Feb 17`, `2월 17일` */
  function formatDate(date: IsoDate, currentDate: IsoDate): string {
    const text = t('dates.monthDay', { month: formatShortMonth(date), day: getDayOfMonth(date) });
    return addYearIfDifferent(text, date, currentDate);
  }

  /** `Feb 17, 2027`, `2027년 2월 17일` */
  function formatDateWithYear(date: IsoDate): string {
    return t('dates.withYear', { date: formatDate(date, date), year: getYear(date) });
  }

  /** `Wed, Feb 17`, `2월 17일 (수)` */
  function formatDateWithWeekday(date: IsoDate, currentDate: IsoDate): string {
    const text = t('dates.monthDayWeekday', {
      month: formatShortMonth(date),
      day: getDayOfMonth(date),
      weekday: formatShortWeekday(getWeekdayIndex(date)),
    });
    return addYearIfDifferent(text, date, currentDate);
  }

  /** `Wednesday, February 17`, `2월 17일 수요일` */
  function formatLongDate(date: IsoDate, currentDate: IsoDate): string {
    const text = t('dates.longDate', {
      month: formatMonth(date),
      day: getDayOfMonth(date),
      weekday: formatWeekday(getWeekdayIndex(date)),
    });
    return addYearIfDifferent(text, date, currentDate);
  }

  /** `2:00 PM`, `오후 2:00` */
  function formatTime(time: ClockTime): string {
    const hour = Number(time.slice(0, 2));
    return t(hour < 12 ? 'dates.morningTime' : 'dates.afternoonTime', {
      time: `${hour % 12 || 12}${time.slice(2)}`,
    });
  }

  /** `End`, `월말` */
  function formatFuzzyKind({ kind, weekNumber }: Omit<FuzzyPayday, 'yearMonth'>): string {
    return t(`dates.fuzzyKinds.${kind}`, { weekNumber });
  }

  /** `End of Mar`, `3월 말`; an exact payday as `formatDate`; `No payday set` for `null` */
  function formatPayday(payday: PaydayTiming | null, currentDate: IsoDate): string {
    if (payday === null) return t('common.money.noPayday');
    if (payday.kind === 'exact') return formatDate(payday.date, currentDate);
    const text = t(`dates.fuzzyPaydays.${payday.kind}`, {
      month: formatShortMonth(payday.yearMonth),
      weekNumber: payday.weekNumber,
    });
    return addYearIfDifferent(text, payday.yearMonth, currentDate);
  }

  return {
    formatMonth,
    formatShortMonth,
    formatWeekday,
    formatShortWeekday,
    formatYearMonth,
    formatDate,
    formatDateWithYear,
    formatDateWithWeekday,
    formatLongDate,
    formatTime,
    formatFuzzyKind,
    formatPayday,
  };
}
