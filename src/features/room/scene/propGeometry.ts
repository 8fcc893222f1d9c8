import { inRange, minBy, takeRightWhile } from 'es-toolkit';

import {
  getAreaCenter,
  getDistance,
  getPropArea,
  isWallItem,
  type Cell,
  type PlacedProp,
} from '../../../domain/room/placement';
import {
  CELL_HEIGHT,
  CELL_WIDTH,
  projectCell,
  ROOM_ORIGIN,
  type Point,
} from '../../../domain/room/roomGeometry';
import { layOutRoom } from '../../../domain/room/roomLayout';
import { getPropPixels } from '../sprites/spritePixels';
import { getPropSprite } from '../sprites/sprites';

/** In art pixels. It gives the smallest prop a touch target of about 44 points. */
const TOUCH_RADIUS = 14;

/** The inverse of `projectCell`. The cell can be outside the grid. */
export function getCellAt({ x, y }: Point): Cell {
  const horizontalOffset = (x - ROOM_ORIGIN.x) / CELL_WIDTH;
  const verticalOffset = (y - ROOM_ORIGIN.y) / CELL_HEIGHT;
  return {
    x: Math.floor(verticalOffset + horizontalOffset),
    y: Math.floor(verticalOffset - horizontalOffset),
  };
}

export function getSpriteCenter({ propId, x, y, rotation }: PlacedProp): Point {
  const { offsetX, offsetY, width, height } = getPropSprite(propId, rotation);
  const anchor = projectCell(x, y);
  return { x: anchor.x + offsetX + width / 2, y: anchor.y + offsetY + height / 2 };
}

/** Returns the point that a drag aims with: the centre of the footprint, or of a wall item's sprite. */
export function getDragHandle(placedProp: PlacedProp): Point {
  if (isWallItem(placedProp.propId)) return getSpriteCenter(placedProp);
  const { x, y } = getAreaCenter(getPropArea(placedProp));
  return projectCell(x, y);
}

/** Returns the frontmost prop that is opaque at `point`, or else the nearest one within `TOUCH_RADIUS`. */
export function findPropAt(placedProps: PlacedProp[], point: Point): PlacedProp | undefined {
  const getTouchDistance = (placedProp: PlacedProp) => getDistance(getSpriteCenter(placedProp), point);
  return (
    sortBackToFront(placedProps).findLast((placedProp) => isOpaqueAt(placedProp, point)) ??
    minBy(
      placedProps.filter((placedProp) => getTouchDistance(placedProp) <= TOUCH_RADIUS),
      getTouchDistance,
    )
  );
}

/** Lists the props that are drawn over the centre or the base of `target`. */
export function listOccludingProps(placedProps: PlacedProp[], target: PlacedProp): PlacedProp[] {
  const frontProps = takeRightWhile(sortBackToFront(placedProps), ({ propId }) => propId !== target.propId);
  const targetPoints = [getSpriteCenter(target), getDragHandle(target)];
  return frontProps.filter((placedProp) => targetPoints.some((point) => isOpaqueAt(placedProp, point)));
}

function sortBackToFront(placedProps: PlacedProp[]): PlacedProp[] {
  return layOutRoom(placedProps).flatMap((object) => (object.kind === 'prop' ? [object.placedProp] : []));
}

function isOpaqueAt({ propId, x, y, rotation }: PlacedProp, point: Point): boolean {
  const { offsetX, offsetY, width, height } = getPropSprite(propId, rotation);
  const anchor = projectCell(x, y);
  const column = Math.floor(point.x - anchor.x - offsetX);
  const row = Math.floor(point.y - anchor.y - offsetY);
  if (!inRange(column, width) || !inRange(row, height)) return false;
  return getPropPixels(propId, rotation).indices[row * width + column] !== 0;
}
