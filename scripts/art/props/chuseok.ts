import { parseGrid } from '../pixelGrid';
import type { Model, Shape, Vector } from '../rendering/model';
import { createCutout, paintBillboard } from '../rendering/paints';
import {
  box,
  cone,
  cylinder,
  difference,
  ellipsoid,
  repeatShape,
  rod,
  sphere,
  union,
} from '../rendering/shapes';

function createHalfMoon([x, y, z]: Vector): Shape {
  return difference(ellipsoid([x, y, z - 4], [6.5, 2.5, 8.5]), box([x - 1, y - 1, z - 6], [11, 6, 6]));
}

export const songpyeon: Model = {
  foot: [cone([3, 3, 0], [10, 10, 4], 1, 0.5), 'cocoa'],
  plate: [cylinder([0, 0, 4], [16, 16, 1]), 'darkWood'],
  pineNeedles: [cylinder([1.5, 1.5, 4], [13, 13, 1]), 'pine'],
  yellowCake: [createHalfMoon([1, 3, 5]), 'yellow'],
  greenCake: [createHalfMoon([8.5, 3, 5]), 'lime'],
  pinkCake: [createHalfMoon([1, 10.5, 5]), 'pink'],
  whiteCake: [createHalfMoon([8.5, 10.5, 5]), 'white'],
};

export const silkLantern: Model = {
  base: [box([0, 5, 0], [7, 6, 2]), 'cocoa'],
  post: [union(rod([1.5, 8, 2], [1.5, 8, 33], 0.7), rod([1.5, 8, 33], [11.5, 8, 35], 0.7)), 'darkWood'],
  cord: [rod([11.5, 8, 35], [11.5, 8, 11], 0.4), 'yellow'],
  redSilk: [box([8, 4.5, 24], [7, 7, 4]), 'red'],
  blueSilk: [box([8, 4.5, 16], [7, 7, 8]), 'blue'],
  opening: [box([10, 6.5, 27], [3, 3, 1]), 'butter', 'unlit'],
  tassel: [cone([10, 6.5, 7], [3, 3, 4], 1, 0.4), 'red'],
};

const FULL_MOON = parseGrid(
  { l: 'linen', '.': 'navy', y: 'yellow', b: 'butter', w: 'white', t: 'straw' },
  `
    llllllllllll
    l..........l
    l...bbbb...l
    l..bbbbyb..l
    l.bbybbbbb.l
    l.bbbbbbbb.l
    l.bbbbyybb.l
    l.bbbbyybb.l
    l..bbbbwww.l
    l...bwwwwwwl
    l..........l
    l.t........l
    l..t..t..t.l
    l..t.t..t..l
    l..t.t..t..l
    llllllllllll
  `,
);

export const moonScroll: Model = {
  painting: createCutout([2, 0, 37], FULL_MOON),
  rollers: [repeatShape(box([1, 0, 36], [14, 1, 1]), 2, [0, 0, 17]), 'darkWood'],
};

const RABBIT_FACE = parseGrid(
  { k: 'outline', p: 'pink', r: 'rose' },
  `
    .k...k.
    .k...k.
    p..r..p
  `,
);

export const moonRabbit: Model = {
  body: [ellipsoid([3.5, 1, 0], [9, 8, 13]), 'white'],
  tail: [sphere([8, 1.6, 3], 1.6), 'blush'],
  head: [ellipsoid([3, 0.5, 11], [10, 9, 9]), paintBillboard('white', [8, 6, 16], RABBIT_FACE)],
  ears: [repeatShape(ellipsoid([3, 4, 18], [4, 2, 11]), 2, [6, 0, 0]), 'white'],
  innerEars: [repeatShape(ellipsoid([4.1, 5.2, 21], [1.8, 1.2, 6]), 2, [6, 0, 0]), 'pink', 'unlit'],
  mortar: [cone([4.5, 9, 0], [7, 7, 6], 0.65, 1), 'darkWood'],
  dough: [ellipsoid([5.5, 10, 4.5], [5, 5, 3]), 'blush'],
  malletHandle: [rod([8, 8, 9], [8, 14, 15]), 'cocoa'],
  malletHead: [cylinder([6.5, 13, 12], [3, 3, 6]), 'wood'],
};
