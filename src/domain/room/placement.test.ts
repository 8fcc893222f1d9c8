import { isPlacementValid } from './placement';
import { buildFloorProps, buildPlacedProp } from '../../../dev/testing/placedProps';

const PLACED_PROPS = [
  buildPlacedProp('sofa', 2, 0),
  buildPlacedProp('rug', 2, 2),
  buildPlacedProp('window', 0, 0),
];

test.each([
  ['a prop beside another', buildPlacedProp('lamp', 4, 0)],
  ['furniture on a rug', buildPlacedProp('lamp', 3, 3)],
  ['a rug under furniture', buildPlacedProp('stripedMat', 2, 0)],
  ['a wall item above furniture', buildPlacedProp('frame', 2, 0)],
  ['wall items that meet in the corner', buildPlacedProp('frame', 0, 0, 1)],
  ['a prop that overlaps its own placement', buildPlacedProp('sofa', 3, 0)],
  ['a rotated footprint along the edge', buildPlacedProp('desk', 5, 4, 1)],
])('accepts %s', (_description, candidate) => {
  expect(isPlacementValid(PLACED_PROPS, candidate)).toBe(true);
});

test.each([
  ['a prop on the second cell of another', buildPlacedProp('lamp', 3, 0)],
  ['a rug on a rug', buildPlacedProp('stripedMat', 1, 2)],
  ['a wall item on a wall item', buildPlacedProp('frame', 1, 0)],
  ['a wall item away from its wall', buildPlacedProp('frame', 3, 1)],
  ['a wall item that faces its wall', buildPlacedProp('frame', 3, 0, 2)],
  ['a footprint that crosses the edge', buildPlacedProp('desk', 5, 4)],
  ['a negative coordinate', buildPlacedProp('lamp', -1, 4)],
])('rejects %s', (_description, candidate) => {
  expect(isPlacementValid(PLACED_PROPS, candidate)).toBe(false);
});

test.each([
  [34, true],
  [35, false],
])(
  'reserves the last cell for the cat: with %i cells covered, another prop fits is %s',
  (cellCount, isValid) => {
    expect(isPlacementValid(buildFloorProps(cellCount), buildPlacedProp('christmasTree', 5, 5))).toBe(
      isValid,
    );
  },
);
