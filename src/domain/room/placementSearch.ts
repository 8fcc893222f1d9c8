import { range, sortBy } from 'es-toolkit';

import {
  getAreaCenter,
  getDistance,
  getPropArea,
  isPlacementValid,
  isWallItem,
  listPlacements,
  type Cell,
  type PlacedProp,
} from './placement';
import type { PropId } from './propCatalog';
import { GRID_SIZE, type Rotation } from './roomGeometry';

/** Just in front of the centre, where furniture along the walls hides nothing. */
const PREFERRED_POSITION: Cell = { x: 3.5, y: 3 };
const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 1, 1: 2, 2: 3, 3: 0 };

/** Returns the valid placement nearest to `PREFERRED_POSITION`. */
export function findFreePlacement(placedProps: PlacedProp[], propId: PropId): PlacedProp | undefined {
  const candidates = [...listPlacements(propId, 0), ...listPlacements(propId, 1)];
  const getPreferenceDistance = (candidate: PlacedProp) =>
    getDistance(getAreaCenter(getPropArea(candidate)), PREFERRED_POSITION);
  return findValidPlacement(placedProps, sortBy(candidates, [getPreferenceDistance]));
}

/** Returns the first valid placement from `current` in the direction of `step`, passing over other props. */
export function findMovedPlacement(
  placedProps: PlacedProp[],
  current: PlacedProp,
  step: Cell,
): PlacedProp | undefined {
  const candidates = range(1, GRID_SIZE).map((distance) => ({
    ...current,
    x: current.x + step.x * distance,
    y: current.y + step.y * distance,
  }));
  return findValidPlacement(placedProps, candidates);
}

/** Turns `current` by a quarter and shifts it as little as needed. A wall item moves to the other wall. */
export function findRotatedPlacement(placedProps: PlacedProp[], current: PlacedProp): PlacedProp | undefined {
  const candidates = listPlacements(current.propId, NEXT_ROTATIONS[current.rotation]).filter(
    ({ rotation }) => rotation !== current.rotation,
  );
  const preferredCell = isWallItem(current.propId) ? { x: current.y, y: current.x } : current;
  return findValidPlacement(
    placedProps,
    sortBy(candidates, [(candidate) => getDistance(candidate, preferredCell)]),
  );
}

function findValidPlacement(placedProps: PlacedProp[], candidates: PlacedProp[]): PlacedProp | undefined {
  return candidates.find((candidate) => isPlacementValid(placedProps, candidate));
}
