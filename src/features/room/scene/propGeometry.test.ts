import { findPropAt, getCellAt, listOccludingProps } from './propGeometry';
import { buildPlacedProp } from '../../../../dev/testing/placedProps';
import { projectCell } from '../../../domain/room/roomGeometry';

const PLACED_PROPS = [
  buildPlacedProp('fridge', 3, 3),
  buildPlacedProp('rug', 2, 2),
  buildPlacedProp('bowl', 2, 2),
];

test('maps a point back to its cell', () => {
  expect(getCellAt(projectCell(4.9, 1.1))).toEqual({ x: 4, y: 1 });
});

test.each([
  ['the tall prop that hides another', projectCell(2.5, 2.5), 'fridge'],
  ['the rug beside the furniture', projectCell(4.8, 2.2), 'rug'],
  ['nothing on bare floor', projectCell(0.2, 5.8), undefined],
])('hits %s', (_description, point, expectedPropId) => {
  expect(findPropAt(PLACED_PROPS, point)?.propId).toBe(expectedPropId);
});

test('lists the props that hide a prop', () => {
  expect(listOccludingProps(PLACED_PROPS, buildPlacedProp('bowl', 2, 2))).toEqual([
    buildPlacedProp('fridge', 3, 3),
  ]);
});
