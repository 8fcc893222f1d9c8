import { parseGrid } from '../pixelGrid';
import { createLegs, createSpheres } from './sharedParts';
import type { Model } from '../rendering/model';
import { paintBillboard } from '../rendering/paints';
import {
  createBox,
  createCone,
  createCylinder,
  createEllipsoid,
  createRing,
  createRod,
  subtractShape,
  uniteShapes,
} from '../rendering/shapes';

const PUMPKIN_FACE = parseGrid(
  { k: 'outline', y: 'yellow', d: 'darkGinger' },
  `
    .....d...d...d...
    ....d...d.....d..
    ...d....d......d.
    .....k.....k...d.
    ....kkk...kkk...d
    ....kyk...kyk...d
    ................d
    ...kk.kkkkk.kk..d
    ....kkyyyyykk..d.
    .....kkk.kkk...d.
    ..............d..
  `,
);

export const pumpkin: Model = {
  body: [
    uniteShapes(
      createEllipsoid([0, 3, 0], [16, 10, 12]),
      createEllipsoid([3, 0, 0], [10, 16, 12]),
      createEllipsoid([0.8, 0.8, 0], [14.4, 14.4, 12]),
    ),
    paintBillboard('orange', [8, 10, 6], PUMPKIN_FACE),
  ],
  stem: [createRod([8, 8, 12], [9, 7, 15], 1.1), 'pine'],
};

export const witchHat: Model = {
  brim: [createCylinder([0, 0, 0], [16, 16, 1]), 'purple'],
  crown: [
    uniteShapes(createCone([3, 3, 1], [10, 10, 16], 1, 0.2), createRod([8, 8, 16.5], [11, 5, 18], 1)),
    'purple',
  ],
  band: [createCone([2.8, 2.8, 1.5], [10.4, 10.4, 3], 1, 0.85), 'orange'],
  buckle: [createRing([7, 12.5, 1], [4.5, 1, 4.5], 1.2), 'yellow', 'unlit'],
};

export const cauldron: Model = {
  feet: [createLegs([3, 3, 0], [10, 10, 4]), 'charcoal'],
  pot: [
    subtractShape(createEllipsoid([0.5, 0.5, 1], [15, 15, 14]), createBox([0, 0, 12], [16, 16, 4])),
    'slate',
  ],
  rim: [createCylinder([1.5, 1.5, 12], [13, 13, 1.5]), 'charcoal'],
  potion: [createCylinder([3, 3, 13], [10, 10, 0.5]), 'leaf', 'unlit'],
  bubbles: [createSpheres(1.5, [6, 9, 14], [10, 7, 14], [5, 8, 22], [9, 5, 25]), 'lime', 'unlit'],
  ladle: [createRod([10, 6, 13], [14, 2, 20], 0.7), 'wood'],
};
