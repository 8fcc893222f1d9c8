import type { DateTime } from 'luxon';

import {
  buildNextItemContent,
  buildTodayContent,
  getAgenda,
  listChangeTimes,
  type Agenda,
} from './agendaContent';
import { createCalendarContentBuilders } from './calendarContent';
import { buildIncomeContent, buildReceivedContent, type IncomeSources } from './incomeContent';
import { describeCalendarDay } from './widgetSchedule';
import { ROOM_URL } from './widgetUrls';
import type { CalendarSources } from '../../domain/calendarEntries';
import {
  addDays,
  getClockTime,
  getLocalDate,
  getMonthGridRange,
  getYearMonth,
  type ClockTime,
  type DateRange,
  type FirstWeekday,
  type IsoDate,
} from '../../domain/dates';
import { buildCalendarDays } from '../../domain/monthModel';
import type { ScheduleType } from '../../domain/scheduleType';
import type { WidgetContents, WidgetEntry, WidgetSnapshot } from '../../services/widgetSnapshot';

/** Today and the next 14 days. */
const SNAPSHOT_DAY_COUNT = 15;
/** How far past the snapshot's last day "Coming up" looks. It also covers that day's whole month grid. */
const LOOKAHEAD_DAY_COUNT = 37;

export interface WidgetSources extends IncomeSources {
  now: DateTime;
  firstWeekday: FirstWeekday;
  /** Covers `getSourceRange`. */
  calendar: CalendarSources;
  scheduleTypes: readonly ScheduleType[];
  doneEventKeys: readonly string[];
  room: { imageName: string; isEmpty: boolean };
}

/** A time at which the content of a widget can change. */
interface RefreshPoint {
  dateTime: DateTime;
  time: ClockTime;
  agenda: Agenda;
}

/** Returns the dates that a snapshot built on `currentDate` reads, which are fewer than 90. */
export function getSourceRange(currentDate: IsoDate, firstWeekday: FirstWeekday): DateRange {
  return {
    startDate: getMonthGridRange(getYearMonth(currentDate), firstWeekday).startDate,
    endDate: addDays(currentDate, SNAPSHOT_DAY_COUNT - 1 + LOOKAHEAD_DAY_COUNT),
  };
}

/** Returns what every widget shows, on both platforms, from `sources.now` until the snapshot expires. */
export function buildWidgetSnapshot(sources: WidgetSources): WidgetSnapshot {
  const { now, firstWeekday, localization } = sources;
  const calendarDays = buildCalendarDays(getSourceRange(getLocalDate(now), firstWeekday), sources.calendar);
  const days = calendarDays.map((day) => describeCalendarDay(day, sources));
  const { buildWeekContent, buildMonthContent } = createCalendarContentBuilders(
    days,
    firstWeekday,
    localization,
  );

  const dailyPoints = Array.from({ length: SNAPSHOT_DAY_COUNT }, (_, dayIndex): RefreshPoint => {
    const dateTime = dayIndex === 0 ? now : getMidnight(now, dayIndex);
    return { dateTime, time: getClockTime(dateTime), agenda: getAgenda(days, getLocalDate(dateTime)) };
  });
  const itemPoints = dailyPoints.flatMap((point) => [point, ...listLaterPoints(point)]);

  return {
    language: localization.language,
    expiresAt: getMidnight(now, SNAPSHOT_DAY_COUNT).toMillis(),
    entries: {
      TodayWidget: buildEntries(itemPoints, ({ agenda, time }) =>
        buildTodayContent(agenda, time, localization),
      ),
      NextItemWidget: buildEntries(itemPoints, ({ agenda, time }) =>
        buildNextItemContent(agenda, time, localization),
      ),
      WeekWidget: buildEntries(dailyPoints, ({ agenda }) => buildWeekContent(agenda.date)),
      MonthWidget: buildEntries(dailyPoints, ({ agenda }) => buildMonthContent(agenda.date)),
      IncomeWidget: buildEntries(dailyPoints, ({ agenda }) => buildIncomeContent(agenda.date, sources)),
      ReceivedWidget: buildEntries(dailyPoints, ({ agenda }) => buildReceivedContent(agenda.date, sources)),
      RoomWidget: [{ startsAt: now.toMillis(), content: buildRoomContent(sources) }],
    },
  };
}

function getMidnight(now: DateTime, dayOffset: number): DateTime {
  return now.plus({ days: dayOffset }).startOf('day');
}

function listLaterPoints({ dateTime, time, agenda }: RefreshPoint): RefreshPoint[] {
  return listChangeTimes(agenda, time).map((changeTime) => {
    const [hour, minute] = changeTime.split(':').map(Number);
    return { dateTime: dateTime.set({ hour, minute, second: 0, millisecond: 0 }), time: changeTime, agenda };
  });
}

function buildEntries<Content>(
  points: RefreshPoint[],
  buildContent: (point: RefreshPoint) => Content,
): WidgetEntry<Content>[] {
  return points.map((point) => ({ startsAt: point.dateTime.toMillis(), content: buildContent(point) }));
}

function buildRoomContent({ room, localization: { t } }: WidgetSources): WidgetContents['RoomWidget'] {
  return {
    url: ROOM_URL,
    imageName: room.imageName,
    accessibilityLabel: t('widgets.picker.RoomWidget.title'),
    emptyText: room.isEmpty ? t('widgets.empty.room') : null,
  };
}
