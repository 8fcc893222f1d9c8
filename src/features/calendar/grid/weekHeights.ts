import { sumBy } from 'es-toolkit';

import { LANE_HEIGHT } from './gridMetrics';

export interface HeightRequest {
  minHeight: number;
  /** The height at which the week shows every segment of the month's own days. */
  preferredHeight: number;
  /** The height at which it also shows those of the adjacent months' days. */
  fullHeight: number;
}

/** Divides `totalHeight` equally, except that a week with more lanes than fit takes the spare height of the others. */
export function distributeWeekHeights(requests: readonly HeightRequest[], totalHeight: number): number[] {
  const heights = allocateLanes(requests, totalHeight);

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

/** Gives one more lane to each week that needs it, in rounds and the busiest first, until `totalHeight` is used. */
function allocateLanes(requests: readonly HeightRequest[], totalHeight: number): number[] {
  const weeks = requests.map((request) => ({ ...request, height: request.minHeight }));
  const busiestWeeks = [...weeks].sort((first, second) => second.preferredHeight - first.preferredHeight);
  let spareLaneCount = Math.floor((totalHeight - sumBy(weeks, (week) => week.height)) / LANE_HEIGHT);

  for (const target of ['preferredHeight', 'fullHeight'] as const) {
    while (spareLaneCount > 0) {
      const growingWeeks = busiestWeeks.filter((week) => week.height < week[target]).slice(0, spareLaneCount);
      if (growingWeeks.length === 0) break;
      for (const week of growingWeeks) week.height += LANE_HEIGHT;
      spareLaneCount -= growingWeeks.length;
    }
  }
  return weeks.map((week) => week.height);
}
