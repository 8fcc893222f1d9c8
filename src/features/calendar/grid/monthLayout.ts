import { zip } from 'es-toolkit';

import { DAY_HEADER_HEIGHT, LANE_HEIGHT } from './gridMetrics';
import { distributeWeekHeights, type HeightRequest } from './weekHeights';
import { countSegmentLanes, fitSegments, type FittedSegments } from './weekOverflow';
import { assignLanes, isBanner, listSegments, type WeekSegments } from './weekSegments';
import { DAYS_PER_WEEK, type YearMonth } from '../../../domain/dates';
import type { Language } from '../../../domain/language';
import type { CalendarDay, MonthModel } from '../../../domain/monthModel';

export interface GridSize {
  width: number;
  height: number;
  fontScale: number;
  /** The bottom right corner that floating buttons cover. No day number or chip is drawn there. */
  coveredWidth: number;
  coveredHeight: number;
}

/** Lengths are in points divided by `fontScale`. */
export interface WeekLayout extends FittedSegments {
  days: CalendarDay[];
  height: number;
  columnWidth: number;
}

interface ArrangedWeek extends WeekSegments {
  days: CalendarDay[];
  /** The height in each column that the day's header and the floating buttons take. */
  reservedHeights: number[];
}

export function layOutMonth(
  { weeks, yearMonth }: MonthModel,
  size: GridSize,
  language: Language,
): WeekLayout[] {
  const columnWidth = size.width / DAYS_PER_WEEK / size.fontScale;
  const firstCoveredColumnIndex = Math.floor(((size.width - size.coveredWidth) / size.width) * DAYS_PER_WEEK);

  const arrangedWeeks = weeks.map((days, weekIndex): ArrangedWeek => ({
    ...assignLanes(listSegments(days, language, columnWidth)),
    days,
    reservedHeights: days.map((_, columnIndex) => {
      const isCovered = weekIndex === weeks.length - 1 && columnIndex >= firstCoveredColumnIndex;
      return DAY_HEADER_HEIGHT + (isCovered ? size.coveredHeight / size.fontScale : 0);
    }),
  }));
  const heightRequests = arrangedWeeks.map((week) => getHeightRequest(week, yearMonth));
  const heights = distributeWeekHeights(heightRequests, size.height / size.fontScale);

  return zip(arrangedWeeks, heights).map(([week, height]) => ({
    days: week.days,
    height,
    columnWidth,
    ...fitWeek(week, height),
  }));
}

function getHeightRequest(week: ArrangedWeek, yearMonth: YearMonth): HeightRequest {
  const columns = zip(week.reservedHeights, week.requiredLaneCounts);
  const fullHeights = columns.map(([reservedHeight, laneCount]) => reservedHeight + laneCount * LANE_HEIGHT);
  const ownDayHeights = fullHeights.filter((_, index) => week.days[index]?.date.startsWith(yearMonth));
  return {
    minHeight: Math.max(...week.reservedHeights),
    // One lane below the header makes an empty day a full touch target.
    preferredHeight: Math.max(DAY_HEADER_HEIGHT + LANE_HEIGHT, ...ownDayHeights),
    fullHeight: Math.max(...fullHeights),
  };
}

function fitWeek(week: ArrangedWeek, height: number): FittedSegments {
  const countLanes = (reservedHeight: number) =>
    Math.floor(Math.round(height - reservedHeight) / LANE_HEIGHT);
  const laneCount = countLanes(DAY_HEADER_HEIGHT);
  const isOverflowing = Math.max(...week.requiredLaneCounts) > laneCount;
  // Stacked banners leave at least one lane for holidays and chips.
  const maxBannerLaneCount = Math.max(1, countSegmentLanes(laneCount) - 1);
  const hasExcessBanner =
    isOverflowing &&
    week.segments.some(({ content, laneIndex }) => laneIndex >= maxBannerLaneCount && isBanner(content));
  const { segments, requiredLaneCounts } = hasExcessBanner
    ? assignLanes(week.segments, maxBannerLaneCount)
    : week;

  const capacities = zip(requiredLaneCounts, week.reservedHeights).map(
    ([requiredLaneCount, reservedHeight]) => ({
      requiredLaneCount,
      availableLaneCount: countLanes(reservedHeight),
    }),
  );
  return fitSegments(segments, capacities);
}
