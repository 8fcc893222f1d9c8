import { memoize } from 'es-toolkit';

import { BANNER_TEXT_INSET, estimateChipTextWidth } from './gridMetrics';
import type { CalendarEntry, PaydayEntry } from '../../../domain/calendarEntries';
import {
  countDaysBetween,
  getDayOfMonth,
  getWeekdayIndex,
  getYear,
  type IsoDate,
} from '../../../domain/dates';
import type { CalendarDay } from '../../../domain/monthModel';
import { joinDetails } from '../../../i18n/joinDetails';
import type { Localization } from '../../../i18n/localization';

/** A longer amount, such as `1234만`, fits a chip only without the won sign. */
const MAX_SIGNED_AMOUNT_LENGTH = 4;

/** Translated once per language, with the `%` fields left open: translating each day slows a month by a fifth. */
const getDayLabels = memoize(({ t }: Localization) => {
  const date = t('dates.longDate', { month: '%month', weekday: '%weekday', day: '%day' });
  return { date, dateWithYear: t('dates.withYear', { date, year: '%year' }), today: t('dates.today') };
});

export type EntryText = ReturnType<typeof createEntryText>;

/** Words the entries of one month. A payday is translated once, however many days and weeks it covers. */
export function createEntryText(localization: Localization, currentDate: IsoDate) {
  const { t, language, formatAmount, formatCompactAmount, formatMonth, formatPayday, formatWeekday } =
    localization;
  const dayLabels = getDayLabels(localization);
  const currentYear = getYear(currentDate);

  const getPaydayParts = memoize(({ payday, payments, amount, state, endDate }: PaydayEntry) => ({
    period: payday.kind === 'exact' ? t(`common.money.${state}`) : formatPayday(payday, endDate),
    subject:
      payments.length > 1 ? t('calendar.paymentCount', { count: payments.length }) : payments[0]?.job.title,
    total: formatAmount(amount),
    delay:
      state === 'overdue' && t('common.money.daysLate', { count: countDaysBetween(endDate, currentDate) }),
  }));

  /** `Early Feb · Launch reels ₩773,600 · 7 days late` */
  function describePayday(entry: PaydayEntry): string {
    const { period, subject, total, delay } = getPaydayParts(entry);
    return joinDetails(period, `${subject} ${total}`, delay);
  }

  function describeEntry(entry: CalendarEntry): string {
    if (entry.kind === 'payday') return describePayday(entry);
    if (entry.kind !== 'receipt') return entry.title || t('deviceCalendar.untitled');
    const direction = t(entry.amount > 0 ? 'common.money.received' : 'calendar.refunded');
    return `${direction} ${formatAmount(Math.abs(entry.amount))}`;
  }

  function formatChipAmount(amount: number): string {
    const text = formatCompactAmount(amount);
    return text.length > MAX_SIGNED_AMOUNT_LENGTH ? text : `₩${text}`;
  }

  /** Returns the most detailed text that fits `width`. */
  function formatBanner(entry: PaydayEntry, width: number): string {
    const { period, subject, total } = getPaydayParts(entry);
    const compactTotal = formatChipAmount(entry.amount);
    const candidates = [
      describePayday(entry),
      joinDetails(period, `${subject} ${total}`),
      joinDetails(period, total),
      joinDetails(period, compactTotal),
      total,
    ];
    return (
      candidates.find((text) => estimateChipTextWidth(text) <= width - BANNER_TEXT_INSET) ?? compactTotal
    );
  }

  function formatChip(entry: CalendarEntry, width: number): string {
    if (entry.kind === 'receipt') return formatCompactAmount(entry.amount);
    if (entry.kind !== 'payday') return describeEntry(entry);
    return entry.payday.kind === 'exact' ? formatChipAmount(entry.amount) : formatBanner(entry, width);
  }

  /** What a screen reader announces: the date and everything on it, including what "+N" hides. */
  function describeDay({ date, holidays, entries }: CalendarDay): string {
    const year = getYear(date);
    const template =
      year === currentYear ? dayLabels.date : dayLabels.dateWithYear.replace('%year', String(year));
    const dateText = template
      .replace('%month', formatMonth(date))
      .replace('%weekday', formatWeekday(getWeekdayIndex(date)))
      .replace('%day', String(getDayOfMonth(date)));
    const parts = [dateText];
    if (date === currentDate) parts.push(dayLabels.today);
    for (const holiday of holidays) parts.push(holiday.name[language]);
    for (const entry of entries) parts.push(describeEntry(entry));
    return parts.join(', ');
  }

  return { formatChip, describeDay };
}
