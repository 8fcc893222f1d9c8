import { difference, uniq, uniqBy } from 'es-toolkit';

import type { DayItem, ScheduleDay } from './widgetSchedule';
import { getDayUrl } from './widgetUrls';
import { addDays, getDayOfMonth, getWeekdayIndex, type ClockTime, type IsoDate } from '../../domain/dates';
import { joinDetails } from '../../i18n/joinDetails';
import type { Localization } from '../../i18n/localization';
import type { WidgetContents, WidgetRow } from '../../services/widgetSnapshot';

const MAX_ROW_COUNT = 3;

interface DatedItem {
  date: IsoDate;
  item: DayItem;
}

/** One day's items, and the first unfinished items that start after it. */
export interface Agenda {
  date: IsoDate;
  items: DayItem[];
  upcomingItems: DatedItem[];
}

export function getAgenda(days: readonly ScheduleDay[], currentDate: IsoDate): Agenda {
  const datedItems = days
    .filter((day) => day.date >= currentDate)
    .flatMap(({ date, items }) => items.map((item) => ({ date, item })))
    .filter(({ item }) => item.kind !== 'receipt');
  const firstOccurrences = uniqBy(datedItems, ({ item }) => item.key);
  return {
    date: currentDate,
    items: firstOccurrences.filter(({ date }) => date === currentDate).map(({ item }) => item),
    upcomingItems: firstOccurrences
      .filter(({ date, item }) => date > currentDate && !item.isDone)
      .slice(0, MAX_ROW_COUNT),
  };
}

/** Returns the times after `startTime` at which an item of `agenda` starts or ends, in order. */
export function listChangeTimes(agenda: Agenda, startTime: ClockTime): ClockTime[] {
  const times = agenda.items
    .flatMap((item) => [item.startTime, item.endTime])
    .filter((time) => time !== null);
  return uniq(times.filter((time) => time > startTime)).sort();
}

/** When the day has more items than rows, the items that are done or have ended at `time` give way first. */
export function buildTodayContent(
  { date, items, upcomingItems }: Agenda,
  time: ClockTime,
  localization: Localization,
): WidgetContents['TodayWidget'] {
  const { t, formatWeekday, formatTime } = localization;
  const pastItems = items.filter((item) => item.isDone || hasEnded(item, time));
  const hiddenRowCount = Math.max(0, items.length - MAX_ROW_COUNT);
  const remainingItems = difference(items, pastItems.slice(0, hiddenRowCount));
  return {
    url: getDayUrl(date),
    title: t('widgets.dayTitle', { day: getDayOfMonth(date), weekday: formatWeekday(getWeekdayIndex(date)) }),
    rows: remainingItems.slice(0, MAX_ROW_COUNT).map((item) => {
      const detail = joinDetails(item.startTime && formatTime(item.startTime), item.category);
      return createRow(item, detail || t('deviceCalendar.allDay'));
    }),
    hiddenRowCount,
    emptyText: t('widgets.empty.today'),
    upcoming: {
      title: t('widgets.comingUp'),
      rows: upcomingItems.map((upcoming) =>
        createRow(upcoming.item, formatStart(upcoming, date, localization)),
      ),
      emptyText: t('widgets.empty.upcoming'),
    },
  };
}

/** Prefers today's next timed item, then its unfinished work with no time, then a later day's first item. */
export function buildNextItemContent(
  { date, items, upcomingItems }: Agenda,
  time: ClockTime,
  localization: Localization,
): WidgetContents['NextItemWidget'] {
  const unfinishedItems = items.filter((item) => !item.isDone);
  const todayItem =
    unfinishedItems.find(({ startTime }) => startTime !== null && startTime > time) ??
    unfinishedItems.find(({ startTime, kind }) => startTime === null && kind !== 'deviceEvent');
  const next = todayItem ? { date, item: todayItem } : upcomingItems[0];
  return {
    url: next?.item.url ?? getDayUrl(date),
    label: localization.t('widgets.nextItem'),
    title: next?.item.title ?? localization.t('widgets.empty.upcoming'),
    detail: next ? formatStart(next, date, localization) : null,
  };
}

function hasEnded({ startTime, endTime }: DayItem, time: ClockTime): boolean {
  const lastTime = endTime ?? startTime;
  return lastTime !== null && lastTime <= time;
}

function createRow({ title, tone, isDone, url }: DayItem, detail: string): WidgetRow {
  return { title, detail, tone, isDone, url };
}

/** `2:00 PM` on `currentDate`; otherwise `Tomorrow · 2:00 PM`, `Feb 20 · Deadline` */
function formatStart({ date, item }: DatedItem, currentDate: IsoDate, localization: Localization): string {
  if (date === currentDate && item.startTime) return localization.formatTime(item.startTime);
  const timeText = item.startTime ? localization.formatTime(item.startTime) : item.category;
  return joinDetails(formatRelativeDate(date, currentDate, localization), timeText);
}

function formatRelativeDate(date: IsoDate, currentDate: IsoDate, { t, formatDate }: Localization): string {
  if (date === currentDate) return t('dates.today');
  return date === addDays(currentDate, 1) ? t('widgets.tomorrow') : formatDate(date, date);
}
