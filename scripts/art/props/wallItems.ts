import { parseGrid } from '../pixelGrid';
import { createSpheres } from './sharedParts';
import type { Model } from '../rendering/model';
import { createCutout, paintStripes } from '../rendering/paints';
import { createBox, createCylinder, createEllipsoid, repeatShape } from '../rendering/shapes';

const LANDSCAPE = parseGrid(
  { w: 'cream', '.': 'ice', r: 'coral', g: 'leaf', G: 'pine' },
  `
    wwwwwwwwwwww
    w..........w
    w......rr..w
    w......rr..w
    w..G.......w
    w.GGG......w
    wGGGGG..gg.w
    wGGGGGgggggw
    wGGGgggggggw
    wggggggggggw
    wwwwwwwwwwww
  `,
);

export const frame: Model = {
  frame: [createBox([1, 0, 39], [14, 1, 13]), 'darkWood'],
  picture: createCutout([2, 1, 40], LANDSCAPE),
};

const CALENDAR_PAGE = parseGrid(
  { r: 'red', w: 'white', s: 'steel', j: 'jelly' },
  `
    ...s.....s...
    rrrsrrrrrsrrr
    rrrrrrrrrrrrr
    rrrrrrrrrrrrr
    wwwwwwwwwwwww
    wwwwsswsswssw
    wwwwwwwwwwwww
    wrrwsswsswssw
    wwwwwwwwwwwww
    wrrwsswjjwjjw
    wwwwwwwjjjjjw
    wrrwsswwjjjww
    wwwwwwwwwjwww
    wwwwwwwwwwwww
  `,
);

export const wallCalendar: Model = {
  page: createCutout([2, 0, 37], CALENDAR_PAGE),
};

const HANGING_PHOTOS = parseGrid(
  { t: 'straw', w: 'white', s: 'sky', g: 'leaf', p: 'blush', j: 'jelly', o: 'ginger', l: 'lilac' },
  `
    ttt........................ttt
    ...ttttt..............ttttt...
    ....t...tttttttttttttt...t....
    .wwwwwww.......t......wwwwwww.
    .wsssssw....wwwwwww...wolllow.
    .wsssssw....wjjpjjw...wooooow.
    .wsgsssw....wjjjjjw...wololow.
    .wgggsgw....wjjjjjw...wooooow.
    .wgggggw....wpjjjpw...wlooolw.
    .wwwwwww....wppjppw...wwwwwww.
    .wwwwwww....wwwwwww...wwwwwww.
    ............wwwwwww...........
  `,
);

export const photoGarland: Model = {
  photos: createCutout([1, 0, 42], HANGING_PHOTOS),
};

const PINNED_NOTES = parseGrid(
  { '.': 'wood', r: 'red', y: 'butter', w: 'white', s: 'steel', p: 'pink', m: 'paleMint', b: 'blue' },
  `
    ........................
    ...r.........b..........
    .yyyyyy...wwwwwww...r...
    .yssssy...wsssssw.ppppp.
    .yyyyyy...wwwwwww.ppppp.
    .ysssyy...wssswww.ppppp.
    .yyyyyy...wwwwwww.ppppp.
    .....b....wsssssw.......
    ...mmmmm..wwwwwww...b...
    ...msssm..wwwwrrw..yyyy.
    ...mmmmm..wwwwrrw..yyyy.
    ...mmmmm..wwwwwww..yyyy.
    ........................
  `,
);

export const corkBoard: Model = {
  frame: [createBox([3, 0, 37], [26, 1, 15]), 'darkWood'],
  notes: createCutout([4, 1, 38], PINNED_NOTES),
};

export const wallShelf: Model = {
  brackets: [repeatShape(createBox([6, 0, 39], [1, 3, 3]), 2, [19, 0, 0]), 'darkWood'],
  board: [createBox([2, 0, 42], [28, 6, 1]), 'wood'],
  books: [createBox([4, 0, 43], [8, 4, 8]), paintStripes('x', 2, ['coral', 'cream', 'blue', 'yellow'])],
  candle: [createCylinder([15.5, 1.5, 43], [3, 3, 4]), 'lilac'],
  flame: [createEllipsoid([16, 2, 47], [2, 2, 3]), 'yellow', 'unlit'],
  pot: [createCylinder([22, 0.5, 43], [5, 5, 4]), 'white'],
  foliage: [createSpheres(2.3, [23, 3, 49], [26, 3, 49.5]), 'leaf'],
  vine: [createSpheres(1.3, [27, 6, 46], [28, 7, 43.5], [27, 7, 41], [28, 7, 38.5]), 'leaf'],
};

/** Reads 입금! ("Paid!"). */
const NEON_LETTERS = parseGrid(
  { '.': 'navy', y: 'yellow', p: 'pink' },
  `
    ...........................
    ...yyy..y...yyyyyyy....pp..
    ..y...y.y.........y....pp..
    ..y...y.y.........y....pp..
    ..y...y.y.........y....pp..
    ...yyy..y..............pp..
    ...........yyyyyyyyy...pp..
    ...y....y..............pp..
    ...y....y...yyyyyyy....pp..
    ...yyyyyy...y.....y........
    ...y....y...y.....y........
    ...y....y...y.....y....pp..
    ...yyyyyy...yyyyyyy....pp..
    ...........................
  `,
);

export const neonSign: Model = {
  glow: [createBox([1, 0, 40], [29, 1, 16]), 'lilac', 'unlit'],
  tubes: createCutout([2, 1, 41], NEON_LETTERS),
};
