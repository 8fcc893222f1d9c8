import type { Model } from '../rendering/model';
import { cycleColors, paintStripes } from '../rendering/paints';
import { box, cylinder, difference, repeatShape, union } from '../rendering/shapes';

// Rugs span z = -1 to 0, so props and the cat stand on them at floor height.

export const rug: Model = {
  border: [box([2, 2, -1], [44, 44, 1]), 'pink'],
  band: [box([4, 4, -1], [40, 40, 1]), 'cream'],
  gingham: [
    box([6, 6, -1], [36, 36, 1]),
    ([x, y]) => cycleColors((x + 2) / 4, [cycleColors((y + 2) / 4, ['blush', 'cream']), 'cream']),
  ],
};

export const stripedMat: Model = {
  fringe: [repeatShape(box([0, 2, -1], [32, 1, 1]), 5, [0, 3, 0]), 'blue'],
  mat: [box([3, 1, -1], [27, 14, 1]), paintStripes('x', 3, ['cream', 'sky'])],
};

export const checkerRug: Model = {
  border: [box([1, 1, -1], [30, 30, 1]), 'pine'],
  squares: [
    box([2, 2, -1], [28, 28, 1]),
    ([x, y]) => cycleColors((x - 2) / 7 + Math.floor((y - 2) / 7), ['mint', 'cream']),
  ],
};

export const eggRug: Model = {
  crispEdge: [
    union(
      cylinder([0, 3, -1], [24, 24, 1]),
      cylinder([9, 0, -1], [22, 21, 1]),
      cylinder([10, 11, -1], [22, 21, 1]),
    ),
    'wood',
  ],
  white: [
    union(
      cylinder([1, 4, -1], [22, 22, 1]),
      cylinder([10, 1, -1], [20, 19, 1]),
      cylinder([11, 12, -1], [20, 19, 1]),
    ),
    'white',
  ],
  yolkEdge: [cylinder([9, 9, -1], [14, 14, 1]), 'ginger'],
  yolk: [cylinder([9, 9, -1], [12.5, 12.5, 1]), 'yellow'],
  reflection: [cylinder([11, 13, -1], [3, 4, 1]), 'cream'],
};

export const fishRug: Model = {
  tail: [difference(cylinder([32, 4, -1], [16, 24, 1]), cylinder([42, 6, -2], [16, 20, 3])), 'blue'],
  fins: [cylinder([17, 1, -1], [9, 30, 1]), 'blue'],
  body: [
    cylinder([1, 6, -1], [36, 20, 1]),
    ([x, y]) => (x < 14 ? 'ice' : cycleColors((x + Math.abs(y - 16) / 2) / 2, ['sky', 'sky', 'blue'])),
  ],
  eye: [cylinder([6, 12.5, -1], [3.5, 3.5, 1]), 'navy'],
};

export const pawRug: Model = {
  border: [cylinder([1, 1, -1], [46, 46, 1]), 'ginger'],
  fur: [cylinder([3, 3, -1], [42, 42, 1]), 'cream'],
  mainPad: [
    union(
      cylinder([19, 19, -1], [16, 16, 1]),
      cylinder([20, 28, -1], [12, 12, 1]),
      cylinder([28, 20, -1], [12, 12, 1]),
    ),
    'pink',
  ],
  outerToes: [repeatShape(cylinder([8, 27, -1], [8, 8, 1]), 2, [19, -19, 0]), 'pink'],
  innerToes: [repeatShape(cylinder([8, 16, -1], [8, 8, 1]), 2, [8, -8, 0]), 'pink'],
};
