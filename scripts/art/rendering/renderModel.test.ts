import { PALETTE } from '../palette';
import { getPixel } from '../raster';
import type { Model } from './model';
import { renderModel } from './renderModel';
import { createBox } from './shapes';

const ONE_CELL = { width: 1, depth: 1 };
const CUBE: Model = { cube: [createBox([0, 0, 0], [16, 16, 16]), 'white'] };
const CUBE_WITH_RED_FRONT: Model = { ...CUBE, front: [createBox([1, 15, 1], [14, 1, 14]), 'red', 'unlit'] };

test('draws a one-cell model as wide as a cell, centred on its anchor', () => {
  expect(renderModel(CUBE, ONE_CELL, 0)).toMatchObject({ width: 32, offsetX: -16 });
});

test.each([
  ['top', 0, -8, '#ffffff'],
  ['left', -8, 4, '#f2e8e6'],
  ['right', 8, 4, '#d6c7cc'],
])('shades the %s face', (_face, x, y, expected) => {
  expect(getPixel(renderModel(CUBE, ONE_CELL, 0), x, y)).toBe(expected);
});

test.each([
  ['left', 0, -8],
  ['right', 1, 8],
] as const)('shows the front on the %s at rotation %i', (_side, rotation, x) => {
  expect(getPixel(renderModel(CUBE_WITH_RED_FRONT, ONE_CELL, rotation), x, 4)).toBe(PALETTE.red);
});

test.each([2, 3] as const)('hides the front at rotation %i', (rotation) => {
  expect(renderModel(CUBE_WITH_RED_FRONT, ONE_CELL, rotation).rows.flat()).not.toContain(PALETTE.red);
});
