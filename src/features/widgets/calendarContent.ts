import { chunk, memoize } from 'es-toolkit';

import type { DayItem, ScheduleDay } from './widgetSchedule';
import { getDayUrl, getMonthUrl } from './widgetUrls';
import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthGridRange,
  getWeekRange,
  getYearMonth,
  isDateInRange,
  listWeekdayIndexes,
  type ClockTime,
  type FirstWeekday,
  type IsoDate,
} from '../../domain/dates';
import type { Localization } from '../../i18n/localization';
import type { DayPeriod, WidgetChip, WidgetContents, WidgetDay } from '../../services/widgetSnapshot';

/** These bound the size of a snapshot. A layout shows the chips that it leaves out as `+N`. */
const WEEK_CHIP_LIMIT = 12;
const MONTH_CHIP_LIMIT = 3;

/** Returns the builders of the week and the month that contain a date of `days`. */
export function createCalendarContentBuilders(
  days: readonly ScheduleDay[],
  firstWeekday: FirstWeekday,
  { t, language, formatDate, formatLongDate, formatMonth, formatShortWeekday }: Localization,
) {
  const weekdayNames = listWeekdayIndexes(firstWeekday).map(formatShortWeekday);
  const periodNames = t('widgets.periods', { returnObjects: true });

  // Every entry of a snapshot repeats the same days, and translation is the slowest step.
  const getAccessibilityLabel = memoize(({ date, holidays, items }: ScheduleDay) => {
    const holidayNames = holidays.map((holiday) => holiday.name[language]);
    return [formatLongDate(date, date), ...holidayNames, t('dates.busyDay', { count: items.length })].join(
      ', ',
    );
  });

  function createWidgetDay(day: ScheduleDay, currentDate: IsoDate, chipLimit: number): WidgetDay {
    const chips = [
      ...day.holidays.slice(0, 1).map((holiday) => createHolidayChip(holiday.shortName[language])),
      ...day.items.map((item) => createItemChip(item, day.date < currentDate)),
    ];
    return {
      dayOfMonth: getDayOfMonth(day.date),
      kind: day.kind,
      isToday: day.date === currentDate,
      accessibilityLabel: getAccessibilityLabel(day),
      chips: chips.slice(0, chipLimit),
      chipCount: chips.length,
      url: getDayUrl(day.date),
    };
  }

  function buildWeekContent(currentDate: IsoDate): WidgetContents['WeekWidget'] {
    const range = getWeekRange(currentDate, firstWeekday);
    const weekDays = days.filter((day) => isDateInRange(day.date, range));
    return {
      url: getMonthUrl(getYearMonth(currentDate)),
      title: t('widgets.thisWeek'),
      subtitle: [range.startDate, range.endDate].map((date) => formatDate(date, date)).join(' – '),
      weekdayNames,
      periodNames,
      days: weekDays.map((day) => createWidgetDay(day, currentDate, WEEK_CHIP_LIMIT)),
      emptyText: weekDays.some(hasItems) ? null : t('widgets.empty.week'),
    };
  }

  function buildMonthContent(currentDate: IsoDate): WidgetContents['MonthWidget'] {
    const yearMonth = getYearMonth(currentDate);
    const range = getMonthGridRange(yearMonth, firstWeekday);
    const cells = days
      .filter((day) => isDateInRange(day.date, range))
      .map((day) => (getYearMonth(day.date) === yearMonth ? day : null));
    const widgetDays = cells.map((day) => day && createWidgetDay(day, currentDate, MONTH_CHIP_LIMIT));
    return {
      url: getMonthUrl(yearMonth),
      title: formatMonth(yearMonth),
      weekdayNames,
      weeks: chunk(widgetDays, DAYS_PER_WEEK),
      emptyText: cells.some((day) => day && hasItems(day)) ? null : t('widgets.empty.month'),
    };
  }

  return { buildWeekContent, buildMonthContent };
}

function hasItems(day: ScheduleDay): boolean {
  return day.items.length > 0;
}

function createHolidayChip(title: string): WidgetChip {
  return { title, accessibilityLabel: title, time: null, period: 'allDay', tone: 'holiday' };
}

function createItemChip(
  { kind, title, chipTitle, startTime, tone }: DayItem,
  isPastDay: boolean,
): WidgetChip {
  const isOverdue = kind === 'payday' && isPastDay;
  return {
    title: chipTitle,
    accessibilityLabel: title,
    time: startTime,
    period: getDayPeriod(startTime),
    tone: isOverdue ? 'overdue' : tone,
  };
}

function getDayPeriod(time: ClockTime | null): DayPeriod {
  if (time === null) return 'allDay';
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}
