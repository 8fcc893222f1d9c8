import { catNameSchema, findCatCell, findCatRoute, getCatArea, isCatAsleep, isRouteFree } from './cat';
import { buildFloorProps, buildPlacedProp } from '../../../dev/testing/placedProps';

test.each([
  [21, false],
  [22, true],
  [5, true],
  [6, false],
])('at hour %i, asleep is %s', (hour, isAsleep) => {
  expect(isCatAsleep({ hour })).toBe(isAsleep);
});

test('sits on the only free cell', () => {
  expect(findCatCell(buildFloorProps(35))).toEqual({ x: 5, y: 5 });
});

test('walks around furniture', () => {
  expect(findCatRoute([buildPlacedProp('lamp', 1, 0)], { x: 0, y: 0 }, { x: 2, y: 0 })).toEqual([
    { x: 0, y: 0 },
    { x: 0, y: 1 },
    { x: 1, y: 1 },
    { x: 2, y: 1 },
    { x: 2, y: 0 },
  ]);
});

test('walks straight over a rug', () => {
  expect(findCatRoute([buildPlacedProp('rug', 1, 0)], { x: 0, y: 0 }, { x: 4, y: 0 })).toHaveLength(5);
});

test('stays where it is when furniture encloses it', () => {
  const placedProps = [buildPlacedProp('lamp', 1, 0), buildPlacedProp('plant', 0, 1)];

  expect(findCatRoute(placedProps, { x: 0, y: 0 }, { x: 5, y: 5 })).toEqual([{ x: 0, y: 0 }]);
});

test('detects a prop that was placed on its route', () => {
  expect(
    isRouteFree(
      [buildPlacedProp('lamp', 1, 0)],
      [
        { x: 0, y: 0 },
        { x: 1, y: 0 },
      ],
    ),
  ).toBe(false);
});

test('covers both cells of a step', () => {
  expect(
    getCatArea([
      { x: 3, y: 2 },
      { x: 2, y: 2 },
    ]),
  ).toEqual({ x: 2, y: 2, width: 2, depth: 1 });
});

test.each([
  [' 나비 ', '나비'],
  ['  ', null],
])('stores the name %j as %j', (catName, expectedName) => {
  expect(catNameSchema.parse({ catName })).toEqual({ catName: expectedName });
});
