import { zip } from 'es-toolkit';

import { DAY_HEADER_HEIGHT, LANE_HEIGHT } from './gridMetrics';
import { distributeWeekHeights } from './weekHeights';
import { fitSegments, type FittedSegments } from './weekOverflow';
import { arrangeWeekSegments } from './weekSegments';
import { DAYS_PER_WEEK } from '../../../domain/dates';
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

export function layOutMonth({ weeks }: MonthModel, size: GridSize, language: Language): WeekLayout[] {
  const columnWidth = size.width / DAYS_PER_WEEK / size.fontScale;
  const firstCoveredColumnIndex = Math.floor(((size.width - size.coveredWidth) / size.width) * DAYS_PER_WEEK);

  const arrangedWeeks = weeks.map((days, weekIndex) => {
    const { segments, requiredLaneCounts } = arrangeWeekSegments(days, language, columnWidth);
    const columns = requiredLaneCounts.map((requiredLaneCount, columnIndex) => {
      const isCovered = weekIndex === weeks.length - 1 && columnIndex >= firstCoveredColumnIndex;
      const reservedHeight = DAY_HEADER_HEIGHT + (isCovered ? size.coveredHeight / size.fontScale : 0);
      return {
        requiredLaneCount,
        reservedHeight,
        fullHeight: reservedHeight + requiredLaneCount * LANE_HEIGHT,
      };
    });
    return { days, segments, columns };
  });

  const heightRequests = arrangedWeeks.map(({ columns }) => ({
    minHeight: Math.max(...columns.map((column) => column.reservedHeight)),
    // One lane below the header makes an empty day a full touch target.
    fullHeight: Math.max(DAY_HEADER_HEIGHT + LANE_HEIGHT, ...columns.map((column) => column.fullHeight)),
  }));
  const heights = distributeWeekHeights(heightRequests, size.height / size.fontScale);

  return zip(arrangedWeeks, heights).map(([{ days, segments, columns }, height]) => {
    const capacities = columns.map(({ requiredLaneCount, reservedHeight }) => ({
      requiredLaneCount,
      availableLaneCount: Math.floor(Math.round(height - reservedHeight) / LANE_HEIGHT),
    }));
    return { days, height, columnWidth, ...fitSegments(segments, capacities) };
  });
}
