import { range, sumBy } from 'es-toolkit';

import { getProp, type PropId } from './propCatalog';
import {
  GRID_SIZE,
  rotateFootprint,
  type Footprint,
  type Point,
  type Rotation,
  type Wall,
} from './roomGeometry';

export interface Cell {
  x: number;
  y: number;
}

/** `x` and `y` are the lowest cell coordinates that the area covers. */
export type CellArea = Cell & Footprint;

export interface PlacedProp extends Cell {
  propId: PropId;
  rotation: Rotation;
}

/** Props collide only with props on the same surface, so furniture can stand on a rug. */
type Surface = 'floor' | 'rug' | Wall;

const GRID_CELLS: Cell[] = range(GRID_SIZE).flatMap((y) => range(GRID_SIZE).map((x) => ({ x, y })));

export function getSurface({ propId, rotation }: PlacedProp): Surface {
  const { category } = getProp(propId);
  if (category === 'wallItem') return rotation === 0 ? 'right' : 'left';
  return category === 'rug' ? 'rug' : 'floor';
}

export function isWallItem(propId: PropId): boolean {
  return getProp(propId).category === 'wallItem';
}

export function getPropArea({ propId, x, y, rotation }: PlacedProp): CellArea {
  return { x, y, ...rotateFootprint(getProp(propId).footprint, rotation) };
}

export function getCellArea({ x, y }: Cell): CellArea {
  return { x, y, width: 1, depth: 1 };
}

export function getAreaCenter({ x, y, width, depth }: CellArea): Cell {
  return { x: x + width / 2, y: y + depth / 2 };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Lists the placements that lie inside the room. A wall item takes the rotation of each wall, not `rotation`. */
export function listPlacements(propId: PropId, rotation: Rotation): PlacedProp[] {
  const rotations: Rotation[] = isWallItem(propId) ? [0, 1] : [rotation];
  return rotations
    .flatMap((candidateRotation) =>
      GRID_CELLS.map((cell) => ({ propId, ...cell, rotation: candidateRotation })),
    )
    .filter(isInsideRoom);
}

/** Lists the cells that no floor prop covers. */
export function listFreeCells(placedProps: PlacedProp[]): Cell[] {
  const areas = listSurfaceAreas(placedProps, 'floor');
  return GRID_CELLS.filter((cell) => !areas.some((area) => doAreasOverlap(area, getCellArea(cell))));
}

/** `candidate` may overlap its own current placement, and must leave one floor cell for the cat. */
export function isPlacementValid(placedProps: PlacedProp[], candidate: PlacedProp): boolean {
  const surface = getSurface(candidate);
  const area = getPropArea(candidate);
  const otherProps = placedProps.filter(({ propId }) => propId !== candidate.propId);
  const otherAreas = listSurfaceAreas(otherProps, surface);
  if (!isInsideRoom(candidate) || otherAreas.some((otherArea) => doAreasOverlap(area, otherArea))) {
    return false;
  }
  const coveredCellCount = sumBy([area, ...otherAreas], ({ width, depth }) => width * depth);
  return surface !== 'floor' || coveredCellCount < GRID_CELLS.length;
}

function listSurfaceAreas(placedProps: PlacedProp[], surface: Surface): CellArea[] {
  return placedProps.filter((placedProp) => getSurface(placedProp) === surface).map(getPropArea);
}

function isInsideRoom(placedProp: PlacedProp): boolean {
  const { x, y, width, depth } = getPropArea(placedProp);
  if (x < 0 || y < 0 || x + width > GRID_SIZE || y + depth > GRID_SIZE) return false;
  const isAgainstWall = (placedProp.rotation === 0 && y === 0) || (placedProp.rotation === 1 && x === 0);
  return isAgainstWall || !isWallItem(placedProp.propId);
}

/** True when part of `first` has a lower x and a lower y than part of `second`. */
export function isAreaBehind(first: CellArea, second: CellArea): boolean {
  return first.x < second.x + second.width && first.y < second.y + second.depth;
}

export function doAreasOverlap(first: CellArea, second: CellArea): boolean {
  return isAreaBehind(first, second) && isAreaBehind(second, first);
}
