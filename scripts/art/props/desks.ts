import { parseGrid } from '../pixelGrid';
import { createLegs, createSpheres } from './sharedParts';
import type { Model } from '../rendering/model';
import { createCutout, paintStripes } from '../rendering/paints';
import {
  createBox,
  createCone,
  createCylinder,
  createRod,
  createRoundedBox,
  repeatShape,
  uniteShapes,
} from '../rendering/shapes';

const VIDEO_EDITOR = parseGrid(
  { s: 'sky', y: 'butter', g: 'leaf', k: 'charcoal', p: 'pink', l: 'lilac', w: 'white' },
  `
    sssssssssssskkkk
    sswwsssssyyskwwk
    sssssgsssyyskkkk
    ssssgggssssskppk
    ssgggggggsggkkkk
    ggggggggggggkllk
    kkkkkkwkkkkkkkkk
    kppppkwlllkyyyyk
    kkkkkkwkkkkkkkkk
  `,
);

export const desk: Model = {
  legs: [repeatShape(createBox([1, 1, 0], [2, 2, 14]), 2, [0, 11, 0]), 'darkWood'],
  cabinet: [createBox([21, 1, 0], [10, 13, 14]), 'linen'],
  drawers: [repeatShape(createBox([22, 13, 1], [8, 1, 5]), 2, [0, 0, 6]), 'white'],
  handles: [repeatShape(createBox([24, 13, 3], [4, 1, 1]), 2, [0, 0, 6]), 'darkWood'],
  top: [createBox([0, 0, 14], [32, 15, 2]), 'wood'],
  monitorStand: [createBox([11, 2, 16], [4, 2, 6]), 'steel'],
  monitor: [createBox([4, 4, 19], [18, 1, 12]), 'silver'],
  screen: createCutout([5, 5, 21], VIDEO_EDITOR),
  keyboard: [createBox([7, 9, 16], [11, 4, 1]), 'white'],
  mouse: [createBox([20, 10, 16], [2, 3, 1]), 'white'],
  mug: [createCylinder([26, 6, 16], [4, 4, 4]), 'coral'],
  coffee: [createCylinder([26.7, 6.7, 19], [2.6, 2.6, 1]), 'cocoa'],
};

const CODE_EDITOR = parseGrid(
  { '.': 'navy', p: 'pink', g: 'lime', y: 'yellow', w: 'white' },
  `
    ..........
    .pp.www...
    ...gggg.y.
    ...ww.pp..
    .pp.......
    ..........
  `,
);

export const laptopDesk: Model = {
  legs: [createLegs([1, 1, 0], [30, 13, 14]), 'wood'],
  top: [createBox([0, 0, 14], [32, 15, 2]), 'cream'],
  laptopBase: [createBox([10, 5, 16], [12, 8, 1]), 'steel'],
  keys: [createBox([11, 7, 16], [10, 3, 1]), 'charcoal'],
  laptopLid: [createBox([10, 4, 16], [12, 1, 9]), 'steel'],
  logo: [createBox([15, 4, 20], [2, 0.5, 2]), 'white', 'unlit'],
  screen: createCutout([11, 5, 18], CODE_EDITOR),
  lampStand: [
    uniteShapes(createCylinder([1.5, 3, 16], [4, 4, 1]), createRod([3.5, 5, 17], [3.5, 5, 24])),
    'gold',
  ],
  lampShade: [createCone([0, 1.5, 23], [7, 7, 4], 1, 0.5), 'coral'],
  notebooks: [createBox([25, 4, 16], [5, 7, 3]), paintStripes('z', 1, ['mint', 'yellow', 'white'])],
};

export const officeChair: Model = {
  casters: [createSpheres(1.1, [2, 8, 1.1], [14, 8, 1.1], [8, 2, 1.1], [8, 14, 1.1]), 'slate'],
  base: [
    uniteShapes(
      createRod([2, 8, 2], [14, 8, 2]),
      createRod([8, 2, 2], [8, 14, 2]),
      createRod([8, 8, 2], [8, 8, 10], 0.9),
    ),
    'silver',
  ],
  seat: [createRoundedBox([2.5, 3, 10], [11, 11, 3]), 'blue'],
  spine: [createBox([7, 1, 10], [2, 1.5, 10]), 'silver'],
  backrest: [createRoundedBox([3, 2, 15], [10, 2.5, 12]), 'sky'],
  armrests: [
    repeatShape(
      uniteShapes(createBox([1.5, 5, 15], [1.5, 6, 1]), createBox([1.5, 7, 11], [1, 1, 4])),
      2,
      [11.5, 0, 0],
    ),
    'white',
  ],
};
