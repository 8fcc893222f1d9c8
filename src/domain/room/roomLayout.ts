import { partition, sortBy } from 'es-toolkit';

import { findCatCell } from './cat';
import {
  doAreasOverlap,
  getCellArea,
  getPropArea,
  getSurface,
  isAreaBehind,
  type CellArea,
  type PlacedProp,
} from './placement';

export type RoomObject =
  { kind: 'prop'; area: CellArea; placedProp: PlacedProp } | { kind: 'cat'; area: CellArea };

/** Returns the props and the resting cat in drawing order, from back to front. */
export function layOutRoom(placedProps: PlacedProp[]): RoomObject[] {
  const catArea = getCellArea(findCatCell(placedProps));
  return [...listFlatProps(placedProps).map(createPropObject), ...listFloorObjects(placedProps, catArea)];
}

/** Returns the rugs and wall items in drawing order. They are behind everything that stands on the floor. */
export function listFlatProps(placedProps: PlacedProp[]): PlacedProp[] {
  const flatProps = placedProps.filter((placedProp) => getSurface(placedProp) !== 'floor');
  return sortBy(flatProps, [({ x, y }) => x + y]);
}

/** Returns the floor props and the cat in drawing order. */
export function listFloorObjects(placedProps: PlacedProp[], catArea: CellArea): RoomObject[] {
  const floorProps = placedProps.filter((placedProp) => getSurface(placedProp) === 'floor');
  return sortByDepth([...floorProps.map(createPropObject), { kind: 'cat', area: catArea }]);
}

function createPropObject(placedProp: PlacedProp): RoomObject {
  return { kind: 'prop', area: getPropArea(placedProp), placedProp };
}

/** The cat is on top of a prop whose cell it shares. */
function isDrawnBefore(first: RoomObject, second: RoomObject): boolean {
  return doAreasOverlap(first.area, second.area)
    ? second.kind === 'cat'
    : isAreaBehind(first.area, second.area);
}

/** A topological sort, because no numeric key orders multi-cell footprints correctly. */
function sortByDepth(objects: RoomObject[]): RoomObject[] {
  const [frontObjects, backObjects] = partition(objects, (object) =>
    objects.some((other) => other !== object && isDrawnBefore(other, object)),
  );
  return backObjects.length === 0 ? frontObjects : [...backObjects, ...sortByDepth(frontObjects)];
}
