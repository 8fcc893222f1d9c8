import { estimateChipTextWidth } from './gridMetrics';
import type { CalendarEntry } from '../../../domain/calendarEntries';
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

export interface WeekSegments {
  segments: Segment[];
  /** The number of lanes that each column needs to show all of its segments. */
  requiredLaneCounts: number[];
}

/** Puts each entry of `days` in the first lane that is free in all of its columns. */
export function arrangeWeekSegments(
  days: CalendarDay[],
  language: Language,
  columnWidth: number,
): WeekSegments {
  const segments = listSegments(days, language, columnWidth).sort(
    (first, second) => getPriority(first) - getPriority(second) || second.columnCount - first.columnCount,
  );
  const occupiedLanesByColumn = days.map((): boolean[] => []);

  for (const segment of segments) {
    const { columnIndex, columnCount, laneCount } = segment;
    const columns = occupiedLanesByColumn.slice(columnIndex, columnIndex + columnCount);
    const isOccupied = (lanes: boolean[]) =>
      lanes[segment.laneIndex] || lanes[segment.laneIndex + laneCount - 1];
    while (columns.some(isOccupied)) segment.laneIndex += 1;
    for (const lanes of columns) {
      for (let offset = 0; offset < laneCount; offset++) lanes[segment.laneIndex + offset] = true;
    }
  }
  return { segments, requiredLaneCounts: occupiedLanesByColumn.map((lanes) => lanes.length) };
}

export function isBanner(content: SegmentContent): boolean {
  return content.kind === 'payday' && content.payday.kind !== 'exact';
}

function listSegments(days: CalendarDay[], language: Language, columnWidth: number): Segment[] {
  const segmentsByContent = new Map<SegmentContent, Segment>();

  function addColumn(content: SegmentContent, columnIndex: number, laneCount: number) {
    const segment = segmentsByContent.get(content);
    if (segment) segment.columnCount += 1;
    else segmentsByContent.set(content, { content, columnIndex, columnCount: 1, laneIndex: 0, laneCount });
  }

  days.forEach(({ date, holidays, entries }, columnIndex) => {
    const name = holidays[0]?.shortName[language];
    if (name) {
      const laneCount = estimateChipTextWidth(name) > columnWidth && name.includes(' ') ? 2 : 1;
      addColumn({ kind: 'holiday', key: date, name }, columnIndex, laneCount);
    }
    for (const entry of entries) addColumn(entry, columnIndex, 1);
  });
  return [...segmentsByContent.values()];
}

/** A lower number is placed first, and so nearer the top. */
function getPriority({ content, columnCount }: Segment): number {
  if (isBanner(content)) return 0;
  if (content.kind === 'holiday') return 1;
  return columnCount > 1 ? 2 : 3;
}
