import { parseGrid } from '../pixelGrid';
import type { Model } from '../rendering/model';
import { createCutout, paintBillboard } from '../rendering/paints';
import {
  createBox,
  createCone,
  createCylinder,
  createEllipsoid,
  createRod,
  createSphere,
  repeatShape,
  uniteShapes,
} from '../rendering/shapes';

export const silkLantern: Model = {
  base: [createBox([0, 5, 0], [7, 6, 2]), 'cocoa'],
  post: [
    uniteShapes(createRod([1.5, 8, 2], [1.5, 8, 33], 0.7), createRod([1.5, 8, 33], [11.5, 8, 35], 0.7)),
    'darkWood',
  ],
  cord: [createRod([11.5, 8, 35], [11.5, 8, 11], 0.4), 'yellow'],
  redSilk: [createBox([8, 4.5, 24], [7, 7, 4]), 'red'],
  blueSilk: [createBox([8, 4.5, 16], [7, 7, 8]), 'blue'],
  opening: [createBox([10, 6.5, 27], [3, 3, 1]), 'butter', 'unlit'],
  tassel: [createCone([10, 6.5, 7], [3, 3, 4], 1, 0.4), 'red'],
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
  rollers: [repeatShape(createBox([1, 0, 36], [14, 1, 1]), 2, [0, 0, 17]), 'darkWood'],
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
  body: [createEllipsoid([3.5, 1, 0], [9, 8, 13]), 'white'],
  tail: [createSphere([8, 1.6, 3], 1.6), 'blush'],
  head: [createEllipsoid([3, 0.5, 11], [10, 9, 9]), paintBillboard('white', [8, 6, 16], RABBIT_FACE)],
  ears: [repeatShape(createEllipsoid([3, 4, 18], [4, 2, 11]), 2, [6, 0, 0]), 'white'],
  innerEars: [repeatShape(createEllipsoid([4.1, 5.2, 21], [1.8, 1.2, 6]), 2, [6, 0, 0]), 'pink', 'unlit'],
  mortar: [createCone([4.5, 9, 0], [7, 7, 6], 0.65, 1), 'darkWood'],
  dough: [createEllipsoid([5.5, 10, 4.5], [5, 5, 3]), 'blush'],
  malletHandle: [createRod([8, 8, 9], [8, 14, 15]), 'cocoa'],
  malletHead: [createCylinder([6.5, 13, 12], [3, 3, 6]), 'wood'],
};
