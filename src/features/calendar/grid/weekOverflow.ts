import type { Segment } from './weekSegments';

/** With fewer lanes, "+N" goes beside the day number, so that it does not displace a chip. */
const MIN_LANES_FOR_OVERFLOW_LANE = 4;

interface ColumnCapacity {
  requiredLaneCount: number;
  availableLaneCount: number;
}

export interface Overflow {
  columnIndex: number;
  hiddenCount: number;
  /** The lane that shows "+N", or `null` for the day's header. */
  laneIndex: number | null;
}

export interface FittedSegments {
  segments: Segment[];
  overflows: Overflow[];
}

/** Returns the lanes that are left for segments in a column that overflows `availableLaneCount`. */
export function countSegmentLanes(availableLaneCount: number): number {
  return availableLaneCount >= MIN_LANES_FOR_OVERFLOW_LANE ? availableLaneCount - 1 : availableLaneCount;
}

/** Removes each segment from the columns that have no room for it, which can split a bar, and counts it there. */
export function fitSegments(
  segments: readonly Segment[],
  capacities: readonly ColumnCapacity[],
): FittedSegments {
  const columns = capacities.map(({ requiredLaneCount, availableLaneCount }, columnIndex) => {
    const laneLimit =
      requiredLaneCount > availableLaneCount ? countSegmentLanes(availableLaneCount) : availableLaneCount;
    const hasOverflowLane = laneLimit < availableLaneCount;
    const overflow: Overflow = { columnIndex, hiddenCount: 0, laneIndex: hasOverflowLane ? laneLimit : null };
    return { columnIndex, laneLimit, overflow };
  });

  const visibleParts: Segment[] = [];
  for (const segment of segments) {
    const { content, laneIndex } = segment;
    const segmentColumns = columns.slice(segment.columnIndex, segment.columnIndex + segment.columnCount);
    let part: Segment | null = null;
    for (const { columnIndex, laneLimit, overflow } of segmentColumns) {
      if (laneIndex >= laneLimit) {
        overflow.hiddenCount += 1;
        part = null;
      } else if (part) {
        part.columnCount += 1;
      } else {
        const laneCount = Math.min(segment.laneCount, laneLimit - laneIndex);
        part = { content, columnIndex, columnCount: 1, laneIndex, laneCount };
        visibleParts.push(part);
      }
    }
  }

  const overflows = columns.map((column) => column.overflow).filter(({ hiddenCount }) => hiddenCount > 0);
  return { segments: visibleParts, overflows };
}
