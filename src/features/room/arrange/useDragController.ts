import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { createPropDrag, findTargetIndex, type PropDrag } from './propDrag';
import type { PlacementActions } from './usePlacementActions';
import type { PropId } from '../../../domain/room/propCatalog';
import { findPlacedProp, type Room } from '../../../domain/room/room';
import type { Point } from '../../../domain/room/roomGeometry';
import { findPropAt, getDragHandle } from '../scene/propGeometry';
import { convertToRoomPoint, type RoomViewport } from '../useRoomViewport';

export type DragController = ReturnType<typeof useDragController>;

/** In art pixels. It holds a prop from the inventory above the finger, which would hide its target. */
const INVENTORY_HANDLE_OFFSET: Point = { x: 0, y: -12 };

/** Holds the drag in progress. React state changes only when it starts and ends; moves go to `pointer`. */
export function useDragController(
  room: Room,
  viewport: RoomViewport,
  { savePlacement, rejectPlacement, storeProp }: PlacementActions,
) {
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [drag, setDrag] = useState<PropDrag | null>(null);
  // A quick drag can end before its start has been rendered.
  const latestDragRef = useRef(drag);

  function updateDrag(nextDrag: PropDrag | null): void {
    latestDragRef.current = nextDrag;
    setDrag(nextDrag);
  }

  function startInventoryDrag(propId: PropId): void {
    const rotation = findPlacedProp(room, propId)?.rotation ?? 0;
    updateDrag(
      createPropDrag(room.placedProps, {
        source: 'inventory',
        propId,
        rotation,
        handleOffset: INVENTORY_HANDLE_OFFSET,
      }),
    );
  }

  function startRoomDrag(windowPoint: Point): void {
    const point = convertToRoomPoint(viewport, windowPoint);
    const placedProp = findPropAt(room.placedProps, point);
    if (!placedProp) return;
    const handle = getDragHandle(placedProp);
    const handleOffset = { x: handle.x - point.x, y: handle.y - point.y };
    updateDrag(createPropDrag(room.placedProps, { source: 'room', ...placedProp, handleOffset }));
  }

  /** `windowPoint` is `null` when the system cancelled the gesture. A drop on the panel puts the prop away. */
  function finishDrag(windowPoint: Point | null): void {
    const finishedDrag = latestDragRef.current;
    updateDrag(null);
    if (!finishedDrag || !windowPoint) return;
    const target = finishedDrag.targets[findTargetIndex(finishedDrag, viewport, windowPoint)];
    if (target?.isValid) savePlacement(target.placedProp);
    else if (target) rejectPlacement('blocked');
    else if (finishedDrag.source === 'room' && windowPoint.y > viewport.panelTop) {
      storeProp(finishedDrag.propId);
    }
  }

  return { drag, pointer, startInventoryDrag, startRoomDrag, finishDrag };
}
