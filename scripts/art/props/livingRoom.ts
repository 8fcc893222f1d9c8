import { parseGrid } from '../pixelGrid';
import { createLegs } from './sharedParts';
import type { Model } from '../rendering/model';
import { createCutout, paintDecal, paintStripes } from '../rendering/paints';
import {
  box,
  cone,
  cylinder,
  difference,
  ellipsoid,
  repeatShape,
  ring,
  rod,
  roundedBox,
  sphere,
  union,
} from '../rendering/shapes';

export const sofa: Model = {
  legs: [createLegs([2, 2, 0], [28, 12, 2]), 'darkWood'],
  base: [box([1, 1, 2], [30, 14, 4]), 'mint'],
  backrest: [repeatShape(roundedBox([1, 0, 3], [16, 5, 17]), 2, [14, 0, 0]), 'mint'],
  seats: [repeatShape(roundedBox([4, 4, 5], [12, 12, 4]), 2, [12, 0, 0]), 'paleMint'],
  arms: [repeatShape(roundedBox([0, 1, 2], [4, 15, 11]), 2, [28, 0, 0]), 'mint'],
  pillow: [roundedBox([6, 5, 9], [8, 3, 8]), 'yellow'],
};

export const lamp: Model = {
  base: [cylinder([4, 4, 0], [8, 8, 2]), 'darkWood'],
  pole: [rod([8, 8, 2], [8, 8, 27]), 'wood'],
  shade: [cone([1, 1, 26], [14, 14, 11], 1, 0.55), 'butter'],
  trim: [cylinder([1, 1, 25], [14, 14, 1.5]), 'yellow'],
  opening: [cylinder([5.5, 5.5, 36], [5, 5, 1]), 'white', 'unlit'],
};

export const bookshelf: Model = {
  cabinet: [
    difference(box([0, 0, 0], [16, 9, 37]), repeatShape(box([1, -1, 2], [14, 11, 10]), 3, [0, 0, 11.5])),
    'wood',
  ],
  topBooks: [box([1, 2, 25], [9, 6, 7]), paintStripes('x', 2, ['coral', 'yellow', 'blue', 'cream'])],
  ornament: [sphere([13, 7, 27], 2), 'leaf'],
  middleBooks: [box([6, 2, 13.5], [9, 6, 7]), paintStripes('x', 2, ['mint', 'lilac', 'cream', 'red'])],
  basket: [box([3, 2, 2], [11, 7, 6]), 'cream'],
  basketHandle: [box([7, 8, 5], [3, 1, 1]), 'darkWood'],
};

export const stool: Model = {
  legs: [
    union(
      rod([8, 5, 10], [8, 2.5, 0.9], 0.9),
      rod([8, 11, 10], [8, 13.5, 0.9], 0.9),
      rod([5, 8, 10], [2.5, 8, 0.9], 0.9),
      rod([11, 8, 10], [13.5, 8, 0.9], 0.9),
    ),
    'wood',
  ],
  seat: [cylinder([2, 2, 10], [12, 12, 1.5]), 'cream'],
  pad: [ellipsoid([2, 2, 10], [12, 12, 4.5]), 'coral'],
  button: [cylinder([7.2, 7.2, 14], [1.6, 1.6, 0.6]), 'red'],
};

export const teaTable: Model = {
  tableLegs: [
    union(
      repeatShape(box([1, 7, 0], [2, 2, 5]), 2, [12, 0, 0]),
      repeatShape(box([7, 1, 0], [2, 2, 5]), 2, [0, 12, 0]),
    ),
    'cocoa',
  ],
  tableTop: [cylinder([0, 0, 5], [16, 16, 2]), 'wood'],
  teapot: [ellipsoid([4, 2, 7], [7, 7, 8]), 'paleMint'],
  lid: [sphere([7.5, 5.5, 16], 1.2), 'pine'],
  spout: [rod([5, 5.5, 9], [0.8, 5.5, 13], 0.8), 'paleMint'],
  handle: [ring([9, 5, 9], [7, 1, 7], 1), 'mint'],
  cups: [repeatShape(cylinder([4, 11, 7], [3, 3, 2]), 2, [5.5, 0, 0]), 'white'],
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
  sideboard: [box([1, 1, 2], [30, 12, 8]), 'wood'],
  doors: [repeatShape(box([3, 12, 3], [12, 1, 5]), 2, [14, 0, 0]), paintStripes('x', 1, ['straw', 'linen'])],
  casing: [box([6, 3, 10], [19, 8, 13]), 'coral'],
  bezel: [box([7, 10, 11], [14, 1, 11]), 'charcoal'],
  screen: createCutout([8, 11, 12], NATURE_PROGRAMME),
  dials: [repeatShape(box([22, 10, 15], [2, 1, 2]), 2, [0, 0, 4]), 'cream'],
  vents: [repeatShape(box([10, 3, 14], [11, 1, 1]), 3, [0, 0, 2.5]), 'cocoa'],
  antenna: [union(rod([15, 7, 23], [10, 7, 31], 0.45), rod([15, 7, 23], [20, 7, 31], 0.45)), 'silver'],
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
  cabinet: [box([1, 0, 0], [30, 7, 26]), 'cocoa'],
  lid: [box([0, 0, 26], [32, 8, 1]), 'darkWood'],
  legs: [repeatShape(box([1, 12, 0], [2, 2, 11]), 2, [28, 0, 0]), 'cocoa'],
  keybed: [box([1, 7, 11], [30, 8, 2]), 'cocoa'],
  whiteKeys: [box([3, 7, 13], [26, 8, 1]), 'white'],
  blackKeys: [union(...[4, 8, 14, 18, 22].map((x) => box([x + 1, 7, 13], [2, 5, 1]))), 'outline'],
  sheetMusic: createCutout([11, 7, 17], SHEET_MUSIC),
  pedals: [repeatShape(box([13, 7, 0], [2, 4, 1]), 2, [4, 0, 0]), 'yellow'],
  metronome: [cone([23, 2, 27], [5, 5, 6], 1, 0.3), 'coral'],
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
  cabinet: [box([1, 2, 0], [30, 12, 11]), 'cream'],
  doors: [repeatShape(box([3, 13, 2], [12, 1, 7]), 2, [14, 0, 0]), 'wood'],
  sand: [box([2, 3, 11], [28, 10, 2]), 'straw'],
  water: [box([2, 3, 13], [28, 10, 11]), paintDecal('sky', [2, 0, 13], UNDERWATER_SCENE)],
  rim: [difference(box([2, 3, 24], [28, 10, 2]), box([3, 4, 23], [26, 8, 4])), 'ice'],
  lilyPad: [cylinder([19, 5, 24], [5, 4, 0.5]), 'leaf'],
};
