import { parseGrid } from '../pixelGrid';
import { createSpheres } from './sharedParts';
import type { Model } from '../rendering/model';
import { paintBillboard, paintStripes } from '../rendering/paints';
import {
  createBox,
  createCone,
  createCylinder,
  createDisc,
  createEllipsoid,
  createRing,
  createRod,
  createSphere,
  repeatShape,
  uniteShapes,
} from '../rendering/shapes';

export const plant: Model = {
  pot: [createCone([3.5, 3.5, 0], [9, 9, 7], 0.7, 1), 'terracotta'],
  rim: [createCylinder([3, 3, 6], [10, 10, 2]), 'terracotta'],
  soil: [createCylinder([4.5, 4.5, 7], [7, 7, 1]), 'cocoa'],
  trunk: [createRod([8, 8, 8], [8, 8, 19], 0.9), 'darkWood'],
  lowerLeaves: [createSpheres(3.6, [4.5, 9, 20], [11.5, 7, 20], [9, 11.5, 21], [7, 4.5, 21]), 'leaf'],
  upperLeaves: [createSphere([8, 8, 25], 4.4), 'lime'],
};

export const cactus: Model = {
  pot: [createCone([4, 4, 0], [8, 8, 6], 0.75, 1), paintStripes('z', 2, ['cream', 'sky'])],
  soil: [createCylinder([5, 5, 5], [6, 6, 1]), 'cocoa'],
  stem: [createRod([8, 8, 7], [8, 8, 20], 2.2), 'leaf'],
  leftArm: [
    uniteShapes(createRod([8, 8, 11], [1.6, 8, 11], 1.3), createRod([1.6, 8, 11], [1.6, 8, 15], 1.3)),
    'leaf',
  ],
  rightArm: [
    uniteShapes(createRod([8, 8, 14], [14.4, 8, 14], 1.3), createRod([14.4, 8, 14], [14.4, 8, 19], 1.3)),
    'leaf',
  ],
  flower: [createSphere([8, 8, 23], 1.5), 'jelly'],
};

export const icedCoffee: Model = {
  cup: [createCone([3.5, 3.5, 0], [9, 9, 14], 0.7, 1), ([, , z]) => (z > 11.5 ? 'ice' : 'cocoa')],
  sleeve: [createCone([3.5, 3.5, 4], [9, 9, 4], 0.85, 0.93), 'cream'],
  coffee: [createCylinder([4.5, 4.5, 13], [7, 7, 1]), 'darkWood'],
  iceCubes: [repeatShape(createBox([5.5, 8, 13], [2, 2, 2]), 2, [3.5, -0.5, 0]), 'white'],
  straw: [uniteShapes(createRod([8, 7, 14], [8, 6, 20]), createRod([8, 6, 20], [10, 3, 21])), 'pine'],
};

const PIG_FACE = parseGrid(
  { k: 'outline', b: 'blush', r: 'rose' },
  `
    .k.....k.
    .k.....k.
    ..bbbbb..
    ..brbrb..
    ..bbbbb..
  `,
);

export const piggyBank: Model = {
  legs: [createSpheres(1.8, [8, 12, 1.8], [12, 8, 1.8], [4, 8, 1.8], [8, 4, 1.8]), 'pink'],
  body: [createEllipsoid([1.5, 0.5, 1], [13, 15, 12]), paintBillboard('pink', [8, 12, 7], PIG_FACE)],
  ears: [repeatShape(createCone([3, 9, 12], [3.5, 2.5, 5], 1, 0.2), 2, [6.5, 0, 0]), 'jelly'],
  tail: [createRing([6, 0, 6], [4, 1, 4], 1), 'jelly'],
  coin: [createDisc([5, 4, 12], [6, 1, 6]), 'yellow', 'unlit'],
};
