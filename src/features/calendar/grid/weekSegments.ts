import { estimateChipTextWidth } from './gridMetrics';
import type { CalendarEntry } from '../../../domain/calendarEntries';
import { DAYS_PER_WEEK } from '../../../domain/dates';
import type { Language } from '../../../domain/language';
import type { CalendarDay } from '../../../domain/monthModel';

export type SegmentContent = CalendarEntry | { kind: 'holiday'; key: string; name: string };

/** The part of an entry that lies in one week. A lane is one line of chips, counted from the top. */
export interface Segment {
  content: SegmentContent;
  columnIndex: number;
  columnCount: number;
  laneIndex: number;
  laneCount: number;
}

type UnplacedSegment = Omit<Segment, 'laneIndex'>;

export interface WeekSegments {
  segments: Segment[];
  /** The number of lanes that each column needs to show all of its segments. */
  requiredLaneCounts: number[];
}

/**
 * Puts each of `segments` in the first lane that is free in all of its columns. A banner that
 * does not fit in the top `maxBannerLaneCount` lanes is placed last, so that it does not displace holidays and chips.
 */
export function assignLanes(
  segments: readonly UnplacedSegment[],
  maxBannerLaneCount = Infinity,
): WeekSegments {
  const occupiedLanesByColumn = Array.from({ length: DAYS_PER_WEEK }, (): boolean[] => []);
  const placedSegments: Segment[] = [];

  /** Returns `false`, and places nothing, when the first free lane has an index of `laneLimit` or more. */
  function placeSegment(
    { content, columnIndex, columnCount, laneCount }: UnplacedSegment,
    laneLimit: number,
  ): boolean {
    const columns = occupiedLanesByColumn.slice(columnIndex, columnIndex + columnCount);
    let laneIndex = 0;
    const isOccupied = (lanes: boolean[]) => lanes[laneIndex] || lanes[laneIndex + laneCount - 1];
    while (columns.some(isOccupied)) laneIndex += 1;
    if (laneIndex >= laneLimit) return false;

    for (const lanes of columns) {
      for (let offset = 0; offset < laneCount; offset++) lanes[laneIndex + offset] = true;
    }
    placedSegments.push({ content, columnIndex, columnCount, laneIndex, laneCount });
    return true;
  }

  const deferredBanners: UnplacedSegment[] = [];
  for (const segment of segments) {
    const laneLimit = isBanner(segment.content) ? maxBannerLaneCount : Infinity;
    if (!placeSegment(segment, laneLimit)) deferredBanners.push(segment);
  }
  for (const banner of deferredBanners) placeSegment(banner, Infinity);
  return { segments: placedSegments, requiredLaneCounts: occupiedLanesByColumn.map((lanes) => lanes.length) };
}

export function isBanner(content: SegmentContent): boolean {
  return content.kind === 'payday' && content.payday.kind !== 'exact';
}

/** Returns the holidays and entries of the week `days`, in the order in which they take lanes. */
export function listSegments(
  days: CalendarDay[],
  language: Language,
  columnWidth: number,
): UnplacedSegment[] {
  const segmentsByContent = new Map<SegmentContent, UnplacedSegment>();

  function addColumn(content: SegmentContent, columnIndex: number, laneCount: number) {
    const segment = segmentsByContent.get(content);
    if (segment) segment.columnCount += 1;
    else segmentsByContent.set(content, { content, columnIndex, columnCount: 1, laneCount });
  }

  days.forEach(({ date, holidays, entries }, columnIndex) => {
    const name = holidays[0]?.shortName[language];
    if (name) {
      const laneCount = estimateChipTextWidth(name) > columnWidth && name.includes(' ') ? 2 : 1;
      addColumn({ kind: 'holiday', key: date, name }, columnIndex, laneCount);
    }
    for (const entry of entries) addColumn(entry, columnIndex, 1);
  });
  return [...segmentsByContent.values()].sort(
    (first, second) => getPriority(first) - getPriority(second) || second.columnCount - first.columnCount,
  );
}

/** A lower number is placed first, and so nearer the top. */
function getPriority({ content, columnCount }: UnplacedSegment): number {
  if (isBanner(content)) return 0;
  if (content.kind === 'holiday') return 1;
  return columnCount > 1 ? 2 : 3;
}
