import type { Model } from '../rendering/model';
import { cycleColors, paintStripes } from '../rendering/paints';
import { createBox, createCylinder, repeatShape, subtractShape, uniteShapes } from '../rendering/shapes';

// Rugs span z = -1 to 0, so props and the cat stand on them at floor height.

export const rug: Model = {
  border: [createBox([2, 2, -1], [44, 44, 1]), 'pink'],
  band: [createBox([4, 4, -1], [40, 40, 1]), 'cream'],
  gingham: [
    createBox([6, 6, -1], [36, 36, 1]),
    ([x, y]) => cycleColors((x + 2) / 4, [cycleColors((y + 2) / 4, ['blush', 'cream']), 'cream']),
  ],
};

export const stripedMat: Model = {
  fringe: [repeatShape(createBox([0, 2, -1], [32, 1, 1]), 5, [0, 3, 0]), 'blue'],
  mat: [createBox([3, 1, -1], [27, 14, 1]), paintStripes('x', 3, ['cream', 'sky'])],
};

export const checkerRug: Model = {
  border: [createBox([1, 1, -1], [30, 30, 1]), 'pine'],
  squares: [
    createBox([2, 2, -1], [28, 28, 1]),
    ([x, y]) => cycleColors((x - 2) / 7 + Math.floor((y - 2) / 7), ['mint', 'cream']),
  ],
};

export const eggRug: Model = {
  crispEdge: [
    uniteShapes(
      createCylinder([0, 3, -1], [24, 24, 1]),
      createCylinder([9, 0, -1], [22, 21, 1]),
      createCylinder([10, 11, -1], [22, 21, 1]),
    ),
    'wood',
  ],
  white: [
    uniteShapes(
      createCylinder([1, 4, -1], [22, 22, 1]),
      createCylinder([10, 1, -1], [20, 19, 1]),
      createCylinder([11, 12, -1], [20, 19, 1]),
    ),
    'white',
  ],
  yolkEdge: [createCylinder([9, 9, -1], [14, 14, 1]), 'ginger'],
  yolk: [createCylinder([9, 9, -1], [12.5, 12.5, 1]), 'yellow'],
  reflection: [createCylinder([11, 13, -1], [3, 4, 1]), 'cream'],
};

export const fishRug: Model = {
  tail: [
    subtractShape(createCylinder([32, 4, -1], [16, 24, 1]), createCylinder([42, 6, -2], [16, 20, 3])),
    'blue',
  ],
  fins: [createCylinder([17, 1, -1], [9, 30, 1]), 'blue'],
  body: [
    createCylinder([1, 6, -1], [36, 20, 1]),
    ([x, y]) => (x < 14 ? 'ice' : cycleColors((x + Math.abs(y - 16) / 2) / 2, ['sky', 'sky', 'blue'])),
  ],
  eye: [createCylinder([6, 12.5, -1], [3.5, 3.5, 1]), 'navy'],
};

export const pawRug: Model = {
  border: [createCylinder([1, 1, -1], [46, 46, 1]), 'ginger'],
  fur: [createCylinder([3, 3, -1], [42, 42, 1]), 'cream'],
  mainPad: [
    uniteShapes(
      createCylinder([19, 19, -1], [16, 16, 1]),
      createCylinder([20, 28, -1], [12, 12, 1]),
      createCylinder([28, 20, -1], [12, 12, 1]),
    ),
    'pink',
  ],
  outerToes: [repeatShape(createCylinder([8, 27, -1], [8, 8, 1]), 2, [19, -19, 0]), 'pink'],
  innerToes: [repeatShape(createCylinder([8, 16, -1], [8, 8, 1]), 2, [8, -8, 0]), 'pink'],
};
