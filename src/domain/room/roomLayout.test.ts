import { range } from 'es-toolkit';
import fc from 'fast-check';

import { findCatCell, getCatArea, listCatRoutes } from './cat';
import { getCellArea, type Cell, type CellArea } from './placement';
import { layOutRoom, listFloorObjects, type RoomObject } from './roomLayout';
import { assertProperty } from '../../../dev/testing/assertProperty';
import { buildPlacedProp, placedPropsArbitrary } from '../../../dev/testing/placedProps';

function listNames(objects: RoomObject[]): string[] {
  return objects.map((object) => (object.kind === 'cat' ? 'cat' : object.placedProp.propId));
}

function listCells({ x, y, width, depth }: CellArea) {
  return range(x, x + width).flatMap((cellX) => range(y, y + depth).map((cellY) => ({ x: cellX, y: cellY })));
}

function isCellBehind(back: Cell, front: Cell): boolean {
  return back.x <= front.x && back.y <= front.y;
}

test('draws the cat over the cushion that it is on', () => {
  expect(listNames(layOutRoom([buildPlacedProp('cushion', 3, 3), buildPlacedProp('lamp', 4, 4)]))).toEqual([
    'cushion',
    'cat',
    'lamp',
  ]);
});

test('draws wall items and rugs before furniture and the cat', () => {
  const placedProps = [
    buildPlacedProp('plant', 0, 0),
    buildPlacedProp('rug', 3, 3),
    buildPlacedProp('frame', 5, 0),
  ];

  expect(listNames(layOutRoom(placedProps))).toEqual(['frame', 'rug', 'plant', 'cat']);
});

test.each([
  [{ x: 3, y: 1 }, ['cat', 'bed']],
  [{ x: 1, y: 3 }, ['cat', 'bed']],
  [{ x: 4, y: 2 }, ['bed', 'cat']],
  [{ x: 2, y: 4 }, ['bed', 'cat']],
])('orders a cat at %j and a 2 × 2 bed as %j', (catCell, expectedOrder) => {
  expect(listNames(listFloorObjects([buildPlacedProp('bed', 2, 2)], getCellArea(catCell)))).toEqual(
    expectedOrder,
  );
});

test('never draws a cell over a cell in front of it, whichever way the cat steps', () => {
  assertProperty(
    fc.property(placedPropsArbitrary, fc.nat(4), (roomProps, routeIndex) => {
      const placedProps = roomProps.filter(({ propId }) => propId !== 'cushion');
      const catCell = findCatCell(placedProps);
      const route = listCatRoutes(placedProps, catCell)[routeIndex] ?? [catCell];
      const cells = listFloorObjects(placedProps, getCatArea(route)).flatMap(({ area }, zIndex) =>
        listCells(area).map((cell) => ({ ...cell, zIndex })),
      );

      const misorderedCells = cells.filter((back) =>
        cells.some((front) => isCellBehind(back, front) && back.zIndex > front.zIndex),
      );
      expect(misorderedCells).toEqual([]);
    }),
  );
});
