import { findFreePlacement, findMovedPlacement, findRotatedPlacement } from './placementSearch';
import { buildFloorProps, buildPlacedProp } from '../../../dev/testing/placedProps';

test('places a new prop near the centre', () => {
  expect(findFreePlacement([], 'lamp')).toEqual(buildPlacedProp('lamp', 3, 2));
});

test('finds no placement when the free cells are too narrow', () => {
  expect(findFreePlacement(buildFloorProps(30), 'bed')).toBeUndefined();
});

test('moves a prop past the furniture in its way', () => {
  const lamp = buildPlacedProp('lamp', 0, 0);

  expect(findMovedPlacement([lamp, buildPlacedProp('sofa', 1, 0)], lamp, { x: 1, y: 0 })).toEqual(
    buildPlacedProp('lamp', 3, 0),
  );
});

test('does not move a wall item off its wall', () => {
  const frame = buildPlacedProp('frame', 2, 0);

  expect(findMovedPlacement([frame], frame, { x: 0, y: 1 })).toBeUndefined();
});

test.each([
  ['turns a prop where it stands', buildPlacedProp('sofa', 2, 2, 3), buildPlacedProp('sofa', 2, 2, 0)],
  [
    'shifts a prop that would cross the edge',
    buildPlacedProp('sofa', 2, 5),
    buildPlacedProp('sofa', 2, 4, 1),
  ],
  ['moves an item to the left wall', buildPlacedProp('window', 3, 0), buildPlacedProp('window', 0, 3, 1)],
  ['moves an item to the right wall', buildPlacedProp('window', 0, 1, 1), buildPlacedProp('window', 1, 0)],
])('rotation %s', (_description, current, expected) => {
  expect(findRotatedPlacement([current], current)).toEqual(expected);
});
