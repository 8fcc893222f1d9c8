import { parseGrid } from '../pixelGrid';
import { createLegs } from './sharedParts';
import type { Model } from '../rendering/model';
import { createCutout, paintDecal, paintStripes } from '../rendering/paints';
import {
  createBox,
  createCone,
  createCylinder,
  createEllipsoid,
  createRing,
  createRod,
  createRoundedBox,
  createSphere,
  repeatShape,
  subtractShape,
  uniteShapes,
} from '../rendering/shapes';

export const sofa: Model = {
  legs: [createLegs([2, 2, 0], [28, 12, 2]), 'darkWood'],
  base: [createBox([1, 1, 2], [30, 14, 4]), 'mint'],
  backrest: [repeatShape(createRoundedBox([1, 0, 3], [16, 5, 17]), 2, [14, 0, 0]), 'mint'],
  seats: [repeatShape(createRoundedBox([4, 4, 5], [12, 12, 4]), 2, [12, 0, 0]), 'paleMint'],
  arms: [repeatShape(createRoundedBox([0, 1, 2], [4, 15, 11]), 2, [28, 0, 0]), 'mint'],
  pillow: [createRoundedBox([6, 5, 9], [8, 3, 8]), 'yellow'],
};

export const lamp: Model = {
  base: [createCylinder([4, 4, 0], [8, 8, 2]), 'darkWood'],
  pole: [createRod([8, 8, 2], [8, 8, 27]), 'wood'],
  shade: [createCone([1, 1, 26], [14, 14, 11], 1, 0.55), 'butter'],
  trim: [createCylinder([1, 1, 25], [14, 14, 1.5]), 'yellow'],
  opening: [createCylinder([5.5, 5.5, 36], [5, 5, 1]), 'white', 'unlit'],
};

export const bookshelf: Model = {
  cabinet: [
    subtractShape(
      createBox([0, 0, 0], [16, 9, 37]),
      repeatShape(createBox([1, -1, 2], [14, 11, 10]), 3, [0, 0, 11.5]),
    ),
    'wood',
  ],
  topBooks: [createBox([1, 2, 25], [9, 6, 7]), paintStripes('x', 2, ['coral', 'yellow', 'blue', 'cream'])],
  ornament: [createSphere([13, 7, 27], 2), 'leaf'],
  middleBooks: [createBox([6, 2, 13.5], [9, 6, 7]), paintStripes('x', 2, ['mint', 'lilac', 'cream', 'red'])],
  basket: [createBox([3, 2, 2], [11, 7, 6]), 'cream'],
  basketHandle: [createBox([7, 8, 5], [3, 1, 1]), 'darkWood'],
};

export const stool: Model = {
  legs: [
    uniteShapes(
      createRod([8, 5, 10], [8, 2.5, 0.9], 0.9),
      createRod([8, 11, 10], [8, 13.5, 0.9], 0.9),
      createRod([5, 8, 10], [2.5, 8, 0.9], 0.9),
      createRod([11, 8, 10], [13.5, 8, 0.9], 0.9),
    ),
    'wood',
  ],
  seat: [createCylinder([2, 2, 10], [12, 12, 1.5]), 'cream'],
  pad: [createEllipsoid([2, 2, 10], [12, 12, 4.5]), 'coral'],
  button: [createCylinder([7.2, 7.2, 14], [1.6, 1.6, 0.6]), 'red'],
};

export const teaTable: Model = {
  tableLegs: [
    uniteShapes(
      repeatShape(createBox([1, 7, 0], [2, 2, 5]), 2, [12, 0, 0]),
      repeatShape(createBox([7, 1, 0], [2, 2, 5]), 2, [0, 12, 0]),
    ),
    'cocoa',
  ],
  tableTop: [createCylinder([0, 0, 5], [16, 16, 2]), 'wood'],
  teapot: [createEllipsoid([4, 2, 7], [7, 7, 8]), 'paleMint'],
  lid: [createSphere([7.5, 5.5, 16], 1.2), 'pine'],
  spout: [createRod([5, 5.5, 9], [0.8, 5.5, 13], 0.8), 'paleMint'],
  handle: [createRing([9, 5, 9], [7, 1, 7], 1), 'mint'],
  cups: [repeatShape(createCylinder([4, 11, 7], [3, 3, 2]), 2, [5.5, 0, 0]), 'white'],
};

const NATURE_PROGRAMME = parseGrid(
  { '.': 'sky', w: 'white', y: 'yellow', o: 'orange', k: 'outline', g: 'leaf' },
  `
    ............
    .ww...yy....
    www..ykyo...
    ..y..yyy....
    ..yyyyyy..ww
    ...yyyy.....
    ....o.o.....
    gggggggggggg
    gggggggggggg
  `,
);

export const television: Model = {
  legs: [createLegs([2, 2, 0], [28, 10, 2]), 'darkWood'],
  sideboard: [createBox([1, 1, 2], [30, 12, 8]), 'wood'],
  doors: [
    repeatShape(createBox([3, 12, 3], [12, 1, 5]), 2, [14, 0, 0]),
    paintStripes('x', 1, ['straw', 'linen']),
  ],
  casing: [createBox([6, 3, 10], [19, 8, 13]), 'coral'],
  bezel: [createBox([7, 10, 11], [14, 1, 11]), 'charcoal'],
  screen: createCutout([8, 11, 12], NATURE_PROGRAMME),
  dials: [repeatShape(createBox([22, 10, 15], [2, 1, 2]), 2, [0, 0, 4]), 'cream'],
  vents: [repeatShape(createBox([10, 3, 14], [11, 1, 1]), 3, [0, 0, 2.5]), 'cocoa'],
  antenna: [
    uniteShapes(createRod([15, 7, 23], [10, 7, 31], 0.45), createRod([15, 7, 23], [20, 7, 31], 0.45)),
    'silver',
  ],
};

const SHEET_MUSIC = parseGrid(
  { '.': 'white', k: 'slate' },
  `
    ..........
    ..kkk..k..
    ..k.k..kk.
    ..k.k..k..
    .kk.k.kk..
    ..........
  `,
);

export const piano: Model = {
  cabinet: [createBox([1, 0, 0], [30, 7, 26]), 'cocoa'],
  lid: [createBox([0, 0, 26], [32, 8, 1]), 'darkWood'],
  legs: [repeatShape(createBox([1, 12, 0], [2, 2, 11]), 2, [28, 0, 0]), 'cocoa'],
  keybed: [createBox([1, 7, 11], [30, 8, 2]), 'cocoa'],
  whiteKeys: [createBox([3, 7, 13], [26, 8, 1]), 'white'],
  blackKeys: [uniteShapes(...[4, 8, 14, 18, 22].map((x) => createBox([x + 1, 7, 13], [2, 5, 1]))), 'outline'],
  sheetMusic: createCutout([11, 7, 17], SHEET_MUSIC),
  pedals: [repeatShape(createBox([13, 7, 0], [2, 4, 1]), 2, [4, 0, 0]), 'yellow'],
  metronome: [createCone([23, 2, 27], [5, 5, 6], 1, 0.3), 'coral'],
};

const UNDERWATER_SCENE = parseGrid(
  { '.': 'sky', o: 'orange', r: 'red', y: 'yellow', k: 'outline', w: 'ice', g: 'pine', G: 'lime' },
  `
    ..............w.............
    ......r..ooo...w............
    ......rroooko............G..
    ..g...rrooooo.w.........G...
    ...g..r..ooo............G.g.
    ..g..............yyy.y...Gg.
    ..g.G...........ykyyyy..G.g.
    ...gG............yyy.y..Gg..
    ..g.G....................g..
  `,
);

export const aquarium: Model = {
  cabinet: [createBox([1, 2, 0], [30, 12, 11]), 'cream'],
  doors: [repeatShape(createBox([3, 13, 2], [12, 1, 7]), 2, [14, 0, 0]), 'wood'],
  sand: [createBox([2, 3, 11], [28, 10, 2]), 'straw'],
  water: [createBox([2, 3, 13], [28, 10, 11]), paintDecal('sky', [2, 0, 13], UNDERWATER_SCENE)],
  rim: [subtractShape(createBox([2, 3, 24], [28, 10, 2]), createBox([3, 4, 23], [26, 8, 4])), 'ice'],
  lilyPad: [createCylinder([19, 5, 24], [5, 4, 0.5]), 'leaf'],
};
