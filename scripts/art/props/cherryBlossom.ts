import { parseGrid } from '../pixelGrid';
import { createSpheres, createWindow } from './sharedParts';
import type { Model, Shape } from '../rendering/model';
import { cycleColors } from '../rendering/paints';
import {
  createBox,
  createCylinder,
  createRing,
  createRod,
  createSphere,
  subtractShape,
  uniteShapes,
} from '../rendering/shapes';

export const blossomTree: Model = {
  grass: [createCylinder([2, 2, 0], [12, 12, 2]), 'lime'],
  fallenPetals: [createSpheres(0.8, [5, 11, 2], [12, 8, 2], [10, 12, 2], [6, 4, 2]), 'blush', 'unlit'],
  trunk: [
    uniteShapes(
      createRod([8, 8, 2], [7, 8, 15], 1.5),
      createRod([7, 8, 12], [2, 8, 25], 1),
      createRod([7, 8, 13], [14, 8, 26], 1),
    ),
    'cocoa',
  ],
  lowerCrown: [
    createSpheres(4.5, [4.5, 11.5, 27], [11.5, 4.5, 28], [4.5, 4.5, 27], [11.5, 11.5, 29]),
    'pink',
  ],
  upperCrown: [
    createSpheres(4.8, [8, 8, 37], [5, 10, 33], [10.5, 5.5, 34], [5.5, 5.5, 34], [10.5, 10.5, 33]),
    'blush',
  ],
  flowers: [
    createSpheres(
      1,
      [6, 15, 29],
      [15, 6, 30],
      [14, 14, 31],
      [11, 11, 38],
      [7, 14, 35],
      [14.5, 7, 36],
      [2, 2, 29],
      [1, 10, 35],
      [10, 1, 35],
    ),
    'white',
    'unlit',
  ],
};

export const picnicBasket: Model = {
  blanket: [
    createBox([0, 0, 0], [16, 16, 0.5]),
    ([x, y]) => cycleColors(x / 2 + Math.floor(y / 2), ['pink', 'white']),
  ],
  basket: [
    createBox([2, 4, 0.5], [12, 8, 6.5]),
    ([x, y, z]) => cycleColors((x + y) / 2 + Math.floor(z / 2), ['wood', 'darkWood']),
  ],
  lining: [createBox([2, 4, 7], [12, 8, 1]), 'cream'],
  handle: [
    subtractShape(createRing([2, 7.5, 0], [12, 1, 18], 1.2), createBox([0, 6, -1], [16, 4, 9])),
    'wood',
  ],
  apple: [createSphere([10.5, 10, 9], 2), 'red'],
  pear: [createSphere([5.5, 10, 9], 1.8), 'lime'],
};

/** Returns a notched petal that points away from the centre of a rug of 2 × 2 cells. */
function createPetal(angle: number): Shape {
  const createCircle = (distance: number, radius: number, height: number) =>
    createCylinder(
      [16 + distance * Math.cos(angle) - radius, 16 + distance * Math.sin(angle) - radius, -1],
      [2 * radius, 2 * radius, height],
    );
  return subtractShape(
    uniteShapes(createCircle(10.5, 5.2, 1), createCircle(4, 4, 1)),
    createCircle(16, 1.8, 2),
  );
}

export const blossomRug: Model = {
  petals: [
    uniteShapes(...[0, 1, 2, 3, 4].map((index) => createPetal(Math.PI * (1.25 + 0.4 * index)))),
    ([x, y]) => (Math.hypot(x - 16, y - 16) < 7 ? 'blush' : 'pink'),
  ],
  center: [createCylinder([13, 13, -1], [6, 6, 1]), 'yellow'],
};

const BLOSSOM_VIEW = parseGrid(
  { '.': 'ice', p: 'pink', b: 'blush', w: 'white', c: 'cocoa', g: 'lime' },
  `
    ppbbppppbbp....bpp....
    pbwbppbbwbpp..bbwbp...
    ccbppccppbb..ppbbpp...
    pccccppppp..cccpp.....
    bppbcccccccc..........
    bwbppp.ppbcccc.bb.....
    pbbp..pbbbpp.ccbwbp...
    .pp...pbwbp...ppbbp...
    .......ppp.....ppp....
    ...p..................
    ...........p.......p..
    ......p...............
    ..............p.......
    ..pbp..............bp.
    .pbbpp...p.......ppbbp
    .ppcpp............pcp.
    gggcgggggggggggggggcgg
    ggggggpggggggpgggggggg
  `,
);

export const blossomWindow: Model = createWindow(BLOSSOM_VIEW, ['white', 'blush']);
