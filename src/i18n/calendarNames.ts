import type { Language } from '../domain/language';

interface CalendarNames {
  months: string[];
  shortMonths: string[];
  /** From Sunday. */
  weekdays: string[];
  shortWeekdays: string[];
}

const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(' ');
const ENGLISH_WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const KOREAN_MONTHS = ENGLISH_MONTHS.map((_name, index) => `${index + 1}월`);
const KOREAN_SHORT_WEEKDAYS = [...'일월화수목금토'];

/** Tables, because each `Intl.DateTimeFormat` call on Hermes crosses into platform code. */
export const CALENDAR_NAMES: Record<Language, CalendarNames> = {
  en: {
    months: ENGLISH_MONTHS,
    shortMonths: ENGLISH_MONTHS.map((name) => name.slice(0, 3)),
    weekdays: ENGLISH_WEEKDAYS,
    shortWeekdays: ENGLISH_WEEKDAYS.map((name) => name.slice(0, 3)),
  },
  ko: {
    months: KOREAN_MONTHS,
    shortMonths: KOREAN_MONTHS,
    weekdays: KOREAN_SHORT_WEEKDAYS.map((name) => `${name}요일`),
    shortWeekdays: KOREAN_SHORT_WEEKDAYS,
  },
};
