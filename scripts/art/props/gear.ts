import { parseGrid } from '../pixelGrid';
import { createLegs, createTripod } from './sharedParts';
import type { Model } from '../rendering/model';
import { createCutout, paintBillboard, paintDecal, paintStripes } from '../rendering/paints';
import {
  createBox,
  createCone,
  createCylinder,
  createDisc,
  createEllipsoid,
  createRing,
  createRod,
  createRoundedBox,
  subtractShape,
  tiltShape,
  uniteShapes,
} from '../rendering/shapes';

export const camera: Model = {
  tripod: [createTripod(15, 20), 'steel'],
  body: [createBox([1, 4, 20], [14, 5, 7]), 'slate'],
  topPlate: [createBox([1, 4, 27], [14, 5, 2]), 'silver'],
  viewfinder: [createBox([6, 4, 29], [5, 5, 2]), 'silver'],
  shutterButton: [createBox([2, 5, 29], [2, 2, 1]), 'red'],
  lens: [createDisc([5, 9, 20], [8, 4, 8]), 'charcoal'],
  lensRing: [createDisc([5, 13, 20], [8, 1, 8]), 'white'],
  glass: [createDisc([6.2, 13, 21.2], [5.6, 1, 5.6]), 'navy', 'unlit'],
  reflection: [createBox([7, 13, 24], [2, 1, 2]), 'sky', 'unlit'],
  rearScreen: [createBox([5, 4, 21], [8, 1, 5]), 'sky', 'unlit'],
};

export const ringLight: Model = {
  tripod: [createTripod(8, 21), 'steel'],
  housing: [createRing([0, 7, 20], [16, 1, 18], 2.5), 'pink'],
  light: [createRing([0, 8, 20], [16, 0.5, 18], 2.5), 'butter', 'unlit'],
  phoneMount: [createRod([8, 8, 22], [8, 8, 26], 0.4), 'slate'],
  phone: [createBox([6.5, 8, 26], [3, 0.5, 5]), 'sky', 'unlit'],
};

export const softbox: Model = {
  tripod: [createTripod(9, 24), 'steel'],
  hood: [
    uniteShapes(
      ...[0, 1, 2, 3, 4, 5].map((inset) =>
        createBox([1 + inset, 11 - 1.5 * inset, 21 + inset], [14 - 2 * inset, 1.5, 17 - 2 * inset]),
      ),
    ),
    ([x, , z]) => (Math.abs(z - 29.5) - Math.abs(x - 8) > 1.5 ? 'slate' : 'charcoal'),
    'unlit',
  ],
  lampHead: [createDisc([5.5, 0.5, 27], [5, 4, 5]), 'steel'],
  diffuser: [createBox([2, 12, 22], [12, 0.5, 15]), 'butter', 'unlit'],
  hotspot: [createDisc([4, 12, 25], [8, 0.5, 9]), 'white', 'unlit'],
};

export const microphone: Model = {
  base: [createCone([3.5, 3.5, 0], [9, 9, 2], 1, 0.8), 'slate'],
  pole: [createRod([8, 8, 2], [8, 8, 15]), 'steel'],
  yoke: [
    subtractShape(createRing([1, 7.5, 14], [14, 1, 16], 1.2), createBox([0, 7, 23], [16, 2, 8])),
    'steel',
  ],
  body: [createEllipsoid([4.5, 4.5, 18], [7, 7, 10]), 'red'],
  band: [
    uniteShapes(createCylinder([4.2, 4.2, 22.5], [7.6, 7.6, 1.5]), createRod([1.5, 8, 23], [14.5, 8, 23])),
    'yellow',
  ],
  grille: [createRod([8, 8, 26], [8, 8, 30], 3.5), paintStripes('z', 1, ['white', 'steel'])],
};

const CAT_SKETCH = parseGrid(
  { o: 'ginger', k: 'outline', p: 'pink', b: 'blue', g: 'leaf' },
  `
    p..o.....o..
    ...oo...oo..
    b..ooooooo..
    ...okoooko..
    g..ooopooo..
    ....ooooo...
    ............
  `,
);

export const drawingTablet: Model = {
  legs: [createLegs([1, 3, 0], [14, 11, 11]), 'darkWood'],
  table: [createBox([0, 2, 11], [16, 13, 1]), 'wood'],
  kickstand: [createBox([5, 4, 12], [6, 2, 5]), 'steel'],
  tablet: [tiltShape(createBox([0, 8, 12], [15, 1.5, 11]), 4), 'charcoal'],
  screen: [
    tiltShape(createBox([1, 8.3, 13], [13, 1, 9]), 3.3),
    paintBillboard('white', [8, 8, 17], CAT_SKETCH),
    'unlit',
  ],
  penHolder: [createCylinder([12.5, 11.5, 12], [3, 3, 2]), 'charcoal'],
  pen: [createRod([14, 13, 14], [15.3, 10, 21]), 'jelly'],
};

const SUNFLOWER = parseGrid(
  { '.': 'white', y: 'yellow', c: 'cocoa', g: 'leaf', b: 'ice' },
  `
    ............
    .bbbbyybbbb.
    .bbyyyyyybb.
    .bbyyccyybb.
    .byyccccyyb.
    .bbyyccyybb.
    .bbyyyyyybb.
    .bbbbyybbbb.
    .bggbgbbbbb.
    .bbgggbggbb.
    .bbbbgggbbb.
    .bbbbgbbbbb.
    ............
  `,
);

export const easel: Model = {
  legs: [
    uniteShapes(
      createRod([2, 10, 0.8], [8, 7, 31], 0.8),
      createRod([14, 10, 0.8], [8, 7, 31], 0.8),
      createRod([8, 1, 0.8], [8, 7, 28], 0.8),
    ),
    'wood',
  ],
  ledge: [createBox([1, 9, 12], [14, 4, 1]), 'darkWood'],
  canvas: [createBox([2, 10, 13], [12, 1, 13]), 'linen'],
  painting: createCutout([2, 11, 13], SUNFLOWER),
};

export const guitar: Model = {
  stand: [
    uniteShapes(
      createRod([4, 11, 0.6], [8, 4, 8]),
      createRod([12, 11, 0.6], [8, 4, 8]),
      createRod([8, 1, 0.6], [8, 5, 14]),
    ),
    'slate',
  ],
  sides: [uniteShapes(createDisc([2, 7, 2], [12, 2, 11]), createDisc([3.5, 7, 11], [9, 2, 8])), 'darkWood'],
  soundboard: [
    uniteShapes(createDisc([2, 9, 2], [12, 0.5, 11]), createDisc([3.5, 9, 11], [9, 0.5, 8])),
    'ginger',
    'unlit',
  ],
  soundHole: [createDisc([6, 9, 10], [4, 0.5, 4]), 'outline'],
  bridge: [createBox([6, 9, 6], [4, 0.5, 1]), 'cocoa'],
  neck: [createBox([7, 9, 15], [2, 1, 14]), paintStripes('z', 1, ['cocoa', 'cocoa', 'linen'])],
  headstock: [createBox([6, 9, 29], [4, 1, 4]), 'wood'],
};

const TRAVEL_STICKERS = parseGrid(
  { y: 'yellow', w: 'white', b: 'blue' },
  `
    .yy.....
    yyyy....
    .yy.....
    ........
    ....wwww
    ....wbbw
    ....wwww
  `,
);

export const suitcase: Model = {
  wheels: [createLegs([3, 5, 0], [10, 6, 2]), 'slate'],
  shell: [createRoundedBox([2, 4.5, 2], [12, 7, 17]), paintDecal('coral', [4, 10, 7], TRAVEL_STICKERS)],
  zip: [createRoundedBox([1.8, 7.5, 1.8], [12.4, 1, 17.4]), 'cream'],
  handle: [subtractShape(createBox([4, 5, 18], [8, 1, 9]), createBox([5, 4, 17], [6, 3, 9])), 'silver'],
};
