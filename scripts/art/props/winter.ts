import type { ColorName } from '../palette';
import { parseGrid } from '../pixelGrid';
import { createSpheres } from './sharedParts';
import type { Model, Vector } from '../rendering/model';
import { createCutout, cycleColors, paintBillboard } from '../rendering/paints';
import {
  createBox,
  createCone,
  createCylinder,
  createEllipsoid,
  createRing,
  createRod,
  uniteShapes,
} from '../rendering/shapes';

const SNOWMAN_FACE = parseGrid(
  { k: 'outline', o: 'orange', p: 'blush' },
  `
    ..k...k..
    ..k...k..
    .pooo..p.
  `,
);

export const snowman: Model = {
  body: [createEllipsoid([1.5, 1.5, 0], [13, 13, 14]), 'white'],
  scarf: [
    uniteShapes(createCylinder([3.5, 3.5, 13], [9, 9, 2.5]), createBox([11, 11, 8], [2, 2.5, 6])),
    'red',
  ],
  head: [createEllipsoid([3, 3, 14], [10, 10, 11]), paintBillboard('white', [8, 9, 19], SNOWMAN_FACE)],
  buttons: [createSpheres(0.8, [8.5, 14, 9.5], [8.5, 14.4, 6]), 'outline'],
  hat: [createCone([4.5, 4.5, 24], [7, 7, 5], 1, 0.7), 'blue'],
  arms: [uniteShapes(createRod([3, 8, 10], [0.6, 10, 16]), createRod([13, 8, 10], [15.4, 6, 16])), 'cocoa'],
};

function getWrappingColor([x, y]: Vector): ColorName {
  return Math.abs(x - 8) < 1 || Math.abs(y - 8) < 1 ? 'yellow' : 'red';
}

export const giftBox: Model = {
  base: [createBox([3, 3, 0], [10, 10, 8]), getWrappingColor],
  lid: [createBox([2, 2, 8], [12, 12, 2]), getWrappingColor],
  bow: [
    uniteShapes(createRod([8, 8, 11], [4.5, 8, 14], 1.5), createRod([8, 8, 11], [11.5, 8, 14], 1.5)),
    'butter',
  ],
};

const RIBBON_BOW = parseGrid(
  { r: 'red', y: 'yellow' },
  `
    rr......rr
    rrrr..rrrr
    rrrryyrrrr
    rrrryyrrrr
    rr.rrrr.rr
    ..rr..rr..
    ..rr..rr..
    ..rr..rr..
  `,
);

export const wreath: Model = {
  branches: [
    createRing([0, 0, 39], [16, 1, 16], 4),
    ([x, , z]) => cycleColors(Math.atan2(z - 47, x - 8) * (8 / Math.PI), ['pine', 'leaf']),
  ],
  berries: [
    createSpheres(1, [3, 1, 50], [8, 1, 53], [13, 1, 50], [2.5, 1, 45], [13.5, 1, 45]),
    'yellow',
    'unlit',
  ],
  bow: createCutout([3, 1, 35], RIBBON_BOW),
};

export const christmasTree: Model = {
  pot: [createCone([4.5, 4.5, 0], [7, 7, 5], 0.8, 1), 'red'],
  trunk: [createRod([8, 8, 5], [8, 8, 9], 1.3), 'cocoa'],
  lowerTier: [createCone([0, 0, 8], [16, 16, 11], 1, 0.45), 'pine'],
  middleTier: [createCone([1.5, 1.5, 18], [13, 13, 10], 1, 0.35), ([, , z]) => (z < 19.5 ? 'white' : 'pine')],
  upperTier: [createCone([3.5, 3.5, 27], [9, 9, 10], 1, 0.05), ([, , z]) => (z < 28.5 ? 'white' : 'pine')],
  redBaubles: [
    createSpheres(1.3, [8, 14.5, 12], [13, 8, 23], [1.5, 8, 12], [8, 3, 23], [13, 4, 12], [7, 11, 31]),
    'coral',
  ],
  goldBaubles: [
    createSpheres(1.3, [14, 10.5, 12], [7, 13, 22], [6, 1.6, 12], [3, 7, 22], [3, 12.5, 12], [10, 6, 31]),
    'yellow',
  ],
  topper: [
    uniteShapes(createCone([5.5, 5.5, 39], [5, 5, 4], 1, 0), createCone([5.5, 5.5, 35], [5, 5, 4], 0, 1)),
    'yellow',
    'unlit',
  ],
};
