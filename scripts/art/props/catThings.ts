import { parseGrid } from '../pixelGrid';
import { createSpheres } from './sharedParts';
import type { Model } from '../rendering/model';
import { createCutout, cycleColors, paintBillboard, paintDecal, paintStripes } from '../rendering/paints';
import {
  createBox,
  createCone,
  createCylinder,
  createDisc,
  createEllipsoid,
  createRod,
  createRoundedBox,
  createSphere,
  repeatShape,
  subtractShape,
  tiltShape,
  uniteShapes,
} from '../rendering/shapes';

export const bowl: Model = {
  dish: [
    subtractShape(createCone([2, 2, 0], [12, 12, 4], 1, 0.85), createCylinder([4, 4, 2], [8, 8, 3])),
    'sky',
  ],
  food: [createEllipsoid([4, 4, 1], [8, 8, 4]), 'cocoa'],
  kibble: [createSpheres(1, [6, 8, 5], [9, 6, 5], [9, 9.5, 5], [7, 6.5, 6]), 'wood'],
};

const CUSHION_PRINT = parseGrid(
  { w: 'cream' },
  `
    ...ww..ww...
    ww.ww..ww.ww
    ww........ww
    ....wwww....
    ..wwwwwwww..
    ...wwwwww...
  `,
);

export const cushion: Model = {
  pad: [
    uniteShapes(createRoundedBox([1, 1, 0], [14, 14, 3.5]), createEllipsoid([1, 1, 0], [14, 14, 5.5])),
    paintBillboard('lilac', [8, 8, 5], CUSHION_PRINT),
  ],
  tassels: [createSpheres(1.2, [1.2, 1.2, 2], [14.8, 1.2, 2], [1.2, 14.8, 2], [14.8, 14.8, 2]), 'yellow'],
};

export const catTower: Model = {
  den: [createBox([1, 1, 0], [14, 14, 13]), 'blush'],
  entrance: [createDisc([4, 14, 1], [8, 1, 9]), 'cocoa'],
  tallPost: [createCylinder([3, 6, 13], [4, 4, 25]), paintStripes('z', 2, ['straw', 'wood'])],
  shortPost: [createCylinder([10.5, 6.5, 13], [3, 3, 9]), paintStripes('z', 2, ['straw', 'wood'])],
  step: [createCylinder([8, 3.5, 22], [8, 9, 2]), 'cream'],
  perch: [
    subtractShape(createCylinder([0, 1.5, 37], [13, 13, 4]), createCylinder([1.5, 3, 39], [10, 10, 3])),
    'cream',
  ],
  perchPad: [createCylinder([1.5, 3, 39], [10, 10, 1]), 'pink'],
  string: [createRod([5, 13.5, 37], [5, 13.5, 30], 0.4), 'cream'],
  pompom: [createSphere([5, 13.5, 28], 1.8), 'red'],
};

export const yarnBall: Model = {
  ball: [
    createSphere([8, 6, 5.5], 5.5),
    ([x, y, z]) => cycleColors((Math.abs(x - 8) < 2.5 ? x : z + y / 3) / 1.2, ['pink', 'jelly']),
  ],
  looseEnd: [
    uniteShapes(createRod([8, 10, 0.6], [3, 14, 0.6]), createRod([3, 14, 0.6], [11, 15, 0.6])),
    'pink',
  ],
};

const SHIPPING_LABEL = parseGrid(
  { w: 'white', k: 'slate', r: 'red' },
  `
    wwwww..r.
    wkkkw.rrr
    wwwww..r.
  `,
);

export const parcelBox: Model = {
  walls: [
    subtractShape(createBox([2, 4, 0], [12, 8, 9]), createBox([3, 5, 1], [10, 6, 9])),
    paintDecal('wood', [3, 11.5, 1], SHIPPING_LABEL),
  ],
  interior: [createBox([3, 5, 1], [10, 6, 4]), 'cocoa'],
  backFlap: [tiltShape(createBox([2, 4, 9], [12, 1, 4]), 3), 'straw'],
  frontFlap: [tiltShape(createBox([2, 14, 7.5], [12, 2, 1.5]), 3), 'straw'],
  sideFlaps: [repeatShape(createBox([0, 5, 8.5], [2, 6, 0.5]), 2, [14, 0, 0]), 'straw'],
};

export const toyMouse: Model = {
  body: [
    uniteShapes(createEllipsoid([4, 3, 0], [8, 10, 7]), createEllipsoid([5.5, 8, 0], [5, 7, 4.5])),
    'silver',
  ],
  ears: [repeatShape(createDisc([3, 9, 5], [4, 1, 4.5]), 2, [6, 0, 0]), 'pink', 'unlit'],
  eyes: [createSpheres(0.7, [6.6, 12.8, 4], [9.8, 12.5, 3.8]), 'outline'],
  nose: [createSphere([8, 15, 2.2], 1), 'jelly'],
  tail: [uniteShapes(createRod([8, 3, 3], [9, 0.7, 5]), createRod([9, 0.7, 5], [8, 0.7, 10])), 'pink'],
};

export const scratchingPost: Model = {
  base: [createRoundedBox([2, 2, 0], [12, 12, 2.5]), 'mint'],
  post: [createCylinder([5, 5, 2], [6, 6, 18]), paintStripes('z', 1, ['straw', 'straw', 'darkWood'])],
  cap: [createCylinder([4.5, 4.5, 20], [7, 7, 1.5]), 'mint'],
  spring: [createRod([8, 8, 21], [8, 10, 29], 0.5), 'cream'],
  pompom: [createSphere([8, 10.5, 31], 2), 'yellow'],
};

const FISH_SIGN = parseGrid(
  { b: 'blue' },
  `
    .bbb.b
    bbbbbb
    .bbb.b
  `,
);

const ROOF_STEPS = [0, 1, 2, 3, 4, 5, 6, 7];

export const catHouse: Model = {
  walls: [createBox([1, 1, 0], [14, 13, 13]), 'cream'],
  roof: [
    uniteShapes(...ROOF_STEPS.map((step) => createBox([step, 0, 13 + step], [16 - 2 * step, 14, 1]))),
    ([, , z]) => cycleColors(z, ['coral', 'red']),
    'unlit',
  ],
  gable: [
    uniteShapes(
      ...ROOF_STEPS.slice(2).map((step) => createBox([step, 13, 11 + step], [16 - 2 * step, 1, 1])),
    ),
    'cream',
  ],
  entrance: [uniteShapes(createBox([4, 13, 0], [8, 1, 6]), createDisc([4, 13, 2], [8, 1, 8])), 'cocoa'],
  sign: createCutout([5, 14, 12], FISH_SIGN),
  windows: [createBox([1, 5, 5], [14, 5, 4]), 'sky'],
  doormat: [createBox([4, 14, 0], [8, 2, 1]), 'pink'],
  chimney: [createBox([11, 3, 16], [3, 3, 7]), 'linen'],
};
