import fc from 'fast-check';

import { isPlacementValid, type PlacedProp } from '../../src/domain/room/placement';
import { ROOM_PROPS, type PropId } from '../../src/domain/room/propCatalog';
import { GRID_SIZE, type Rotation } from '../../src/domain/room/roomGeometry';

export function buildPlacedProp(propId: PropId, x: number, y: number, rotation: Rotation = 0): PlacedProp {
  return { propId, x, y, rotation };
}

/** Covers the first `cellCount` floor cells, row by row, with different one-cell props. */
export function buildFloorProps(cellCount: number): PlacedProp[] {
  return ROOM_PROPS.filter(({ category }) => category === 'furniture' || category === 'smallItem')
    .filter(({ footprint }) => footprint.width * footprint.depth === 1)
    .slice(0, cellCount)
    .map(({ id }, index) => buildPlacedProp(id, index % GRID_SIZE, Math.floor(index / GRID_SIZE)));
}

const candidateArbitrary = fc.record({
  propId: fc.constantFrom(...ROOM_PROPS.map(({ id }) => id)),
  x: fc.nat(GRID_SIZE - 1),
  y: fc.nat(GRID_SIZE - 1),
  rotation: fc.constantFrom<Rotation>(0, 1, 2, 3),
});

/** Generates valid rooms, from empty to crowded. */
export const placedPropsArbitrary = fc
  .uniqueArray(candidateArbitrary, { selector: ({ propId }) => propId, maxLength: 50, size: 'max' })
  .map((candidates) => {
    const placedProps: PlacedProp[] = [];
    for (const candidate of candidates) {
      if (isPlacementValid(placedProps, candidate)) placedProps.push(candidate);
    }
    return placedProps;
  });
