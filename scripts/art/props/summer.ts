import { parseGrid } from '../pixelGrid';
import { createSpheres } from './sharedParts';
import type { Model } from '../rendering/model';
import { cycleColors, paintDecal, paintStripes } from '../rendering/paints';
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
  subtractShape,
  uniteShapes,
} from '../rendering/shapes';

const WATERMELON_SLICE = parseGrid(
  { r: 'red', k: 'outline', w: 'cream', g: 'pine' },
  `
    gwrrrrrrrrrrwg
    gwrrkrrrrkrrwg
    gwrrrrkrrrrrwg
    ggwrrrrrkrrwgg
    .ggwwrrrrwwgg.
    ..gggwwwwggg..
    ....gggggg....
  `,
);

export const watermelon: Model = {
  melon: [
    createSphere([7, 6, 6], 6),
    ([x, y]) => cycleColors(Math.atan2(y - 6, x - 7) * (9 / Math.PI), ['leaf', 'pine']),
  ],
  slice: [
    subtractShape(createDisc([1, 13, 0], [14, 2, 14]), createBox([0, 12, 7], [16, 4, 8])),
    paintDecal('pine', [1, 0, 0], WATERMELON_SLICE),
    'unlit',
  ],
};

export const electricFan: Model = {
  base: [createCone([2.5, 2.5, 0], [11, 11, 2.5], 1, 0.8), 'paleMint'],
  buttons: [repeatShape(createBox([6, 11, 2], [1.5, 1.5, 1]), 2, [3, 0, 0]), 'coral'],
  neck: [createRod([8, 6, 2], [8, 6, 18], 1), 'white'],
  motor: [createEllipsoid([5, 2, 16], [6, 8, 6]), 'mint'],
  guard: [createRing([0, 9, 11], [16, 1.5, 16], 1), 'mint'],
  blades: [
    createDisc([1, 9, 12], [14, 1, 14]),
    ([x, , z]) => cycleColors(Math.atan2(z - 19, x - 8) * (4 / Math.PI), ['blue', 'white']),
    'unlit',
  ],
  hub: [createDisc([6, 10, 17], [4, 1, 4]), 'yellow'],
};

export const parasol: Model = {
  sand: [createCylinder([3, 3, 0], [26, 26, 1]), 'butter'],
  pole: [createRod([16, 16, 1], [16, 16, 43], 0.7), 'white'],
  canopy: [
    createCone([1, 1, 32], [30, 30, 9], 1, 0.05),
    ([x, y]) => cycleColors(Math.atan2(y - 16, x - 16) * (6 / Math.PI), ['coral', 'white']),
  ],
  beachBall: [createSphere([11, 23, 4.5], 3.5), paintStripes('x', 2, ['blue', 'white', 'red', 'yellow'])],
  bucket: [createCone([21, 10, 1], [5, 5, 4], 0.7, 1), 'mint'],
};

export const paddlingPool: Model = {
  wall: [
    subtractShape(createCylinder([1, 1, 0], [30, 30, 6]), createCylinder([4, 4, -1], [24, 24, 8])),
    paintStripes('z', 2, ['pink', 'white']),
  ],
  water: [
    createCylinder([4, 4, 0], [24, 24, 4]),
    ([x, y]) => cycleColors(Math.hypot(x - 16, y - 16), ['sky', 'sky', 'ice', 'sky']),
  ],
  duckBody: [
    uniteShapes(createEllipsoid([12, 11, 3], [8, 10, 6]), createRod([16, 13, 7], [16, 10, 9], 1.2)),
    'yellow',
  ],
  duckHead: [createSphere([16, 19, 11.5], 3), 'yellow'],
  duckBill: [createEllipsoid([14.5, 20.5, 10], [3, 4, 1.8]), 'orange'],
  duckEyes: [createSpheres(0.65, [13.9, 20.4, 13], [18.1, 20.4, 13]), 'outline'],
};
