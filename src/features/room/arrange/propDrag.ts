import {
  getDistance,
  isPlacementValid,
  listPlacements,
  type PlacedProp,
} from '../../../domain/room/placement';
import type { Point } from '../../../domain/room/roomGeometry';
import { getDragHandle } from '../scene/propGeometry';
import { convertToRoomPoint, type RoomViewport } from '../useRoomViewport';

/** In art pixels. A handle further than this from every target is outside the room. */
const MAX_SNAP_DISTANCE = 30;

interface DropTarget {
  placedProp: PlacedProp;
  handle: Point;
  isValid: boolean;
}

export interface PropDrag extends Pick<PlacedProp, 'propId' | 'rotation'> {
  source: 'inventory' | 'room';
  /** From the finger to the prop's drag handle, in art pixels. */
  handleOffset: Point;
  /** Computed once per drag, so that a move only searches for the nearest. */
  targets: DropTarget[];
}

export function createPropDrag(
  placedProps: PlacedProp[],
  { source, propId, rotation, handleOffset }: Omit<PropDrag, 'targets'>,
): PropDrag {
  const targets = listPlacements(propId, rotation).map((placedProp) => ({
    placedProp,
    handle: getDragHandle(placedProp),
    isValid: isPlacementValid(placedProps, placedProp),
  }));
  return { source, propId, rotation, handleOffset, targets };
}

/** Returns the index in `drag.targets` for a finger at `windowPoint`, or -1 outside the room. */
export function findTargetIndex(drag: PropDrag, viewport: RoomViewport, windowPoint: Point): number {
  'worklet';
  if (windowPoint.y > viewport.panelTop) return -1;
  const roomPoint = convertToRoomPoint(viewport, windowPoint);
  const handle = { x: roomPoint.x + drag.handleOffset.x, y: roomPoint.y + drag.handleOffset.y };
  const distances = drag.targets.map((target) => getDistance(target.handle, handle));
  const minDistance = Math.min(...distances);
  return minDistance > MAX_SNAP_DISTANCE ? -1 : distances.indexOf(minDistance);
}
