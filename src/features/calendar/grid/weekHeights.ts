import { sum } from 'es-toolkit';

import { LANE_HEIGHT } from './gridMetrics';

export interface HeightRequest {
  minHeight: number;
  /** The height at which the week shows every segment. */
  fullHeight: number;
}

/** Divides `totalHeight` equally, except that a week with more lanes than fit takes the spare height of the others. */
export function distributeWeekHeights(requests: readonly HeightRequest[], totalHeight: number): number[] {
  const heights = grantLanes(requests, totalHeight);

  // Weeks above the average keep their height, and the rest share what is left.
  let sharedHeight = totalHeight;
  let sharingWeekCount = heights.length;
  for (const height of [...heights].sort((first, second) => second - first)) {
    if (sharingWeekCount === 1 || height <= sharedHeight / sharingWeekCount) break;
    sharedHeight -= height;
    sharingWeekCount -= 1;
  }
  return heights.map((height) => Math.max(height, sharedHeight / sharingWeekCount));
}

/** Gives one more lane to each week that needs it, in rounds, until `totalHeight` is used. */
function grantLanes(requests: readonly HeightRequest[], totalHeight: number): number[] {
  const weeks = requests.map(({ minHeight, fullHeight }) => ({ height: minHeight, fullHeight }));
  let spareLaneCount = Math.floor((totalHeight - sum(weeks.map((week) => week.height))) / LANE_HEIGHT);

  while (spareLaneCount > 0) {
    const growingWeeks = weeks.filter((week) => week.height < week.fullHeight).slice(0, spareLaneCount);
    if (growingWeeks.length === 0) break;
    for (const week of growingWeeks) week.height += LANE_HEIGHT;
    spareLaneCount -= growingWeeks.length;
  }
  return weeks.map((week) => week.height);
}
