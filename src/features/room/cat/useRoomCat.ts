import { CAT_CLIPS } from './catClips';
import { useCatReaction } from './useCatReaction';
import { useCatRoute } from './useCatRoute';
import { findCushion, getCatArea, isCatAsleep, type CatRoute } from '../../../domain/room/cat';
import type { PlacedProp } from '../../../domain/room/placement';
import { projectCellCenter } from '../../../domain/room/roomGeometry';
import type { AnimationClip } from '../scene/SpriteAnimation';
import { useClockValue } from '../useClockValue';
import { useIsMotionEnabled } from '../useIsMotionEnabled';

export type RoomCat = ReturnType<typeof useRoomCat>;

/** In art pixels. */
const CUSHION_HEIGHT = 4;

/** The cat stays where it is while `isPaused`. */
export function useRoomCat(placedProps: PlacedProp[], isPaused: boolean) {
  const isAsleep = useClockValue(isCatAsleep);
  const isMotionEnabled = useIsMotionEnabled();
  const { reaction, reactToTap } = useCatReaction(isAsleep);
  const canWalk = isMotionEnabled && !isPaused && !isAsleep && !reaction;
  const cushion = findCushion(placedProps);
  const { route, walkTo, stopWalking } = useCatRoute(placedProps, canWalk, isAsleep ? cushion : undefined);
  const [cell, nextCell = cell] = route;
  const { x, y } = projectCellCenter(nextCell);
  const isOnCushion = cushion?.x === nextCell.x && cushion.y === nextCell.y;

  return {
    /** The floor point that the cat is at or is stepping to, in art pixels. */
    point: { x, y: isOnCushion ? y - CUSHION_HEIGHT : y },
    area: getCatArea(route),
    clip: reaction?.clip ?? getMovementClip(route, isAsleep),
    isMirrored: nextCell.x !== cell.x,
    isAsleep,
    reaction,
    walkTo,
    handlePress() {
      stopWalking();
      reactToTap();
    },
  };
}

function getMovementClip([cell, nextCell]: CatRoute, isAsleep: boolean): AnimationClip {
  if (!nextCell) return isAsleep ? CAT_CLIPS.sleep : CAT_CLIPS.idle;
  return nextCell.x + nextCell.y > cell.x + cell.y ? CAT_CLIPS.walkTowards : CAT_CLIPS.walkAway;
}
