import { parseGrid } from '../pixelGrid';
import { createLegs, createSpheres } from './sharedParts';
import type { Model } from '../rendering/model';
import { createCutout, cycleColors } from '../rendering/paints';
import {
  createBox,
  createCylinder,
  createDisc,
  createEllipsoid,
  createRod,
  createRoundedBox,
  repeatShape,
  subtractShape,
  uniteShapes,
} from '../rendering/shapes';

export const bed: Model = {
  legs: [createLegs([3, 0, 0], [26, 32, 2]), 'darkWood'],
  frame: [createBox([3, 0, 2], [26, 32, 3]), 'wood'],
  headboard: [uniteShapes(createBox([3, 0, 5], [26, 2, 11]), createDisc([3, 0, 10], [26, 2, 12])), 'wood'],
  mattress: [createBox([4, 2, 5], [24, 29, 4]), 'cream'],
  pillows: [repeatShape(createRoundedBox([5, 3, 9], [10, 7, 3.5]), 2, [12, 0, 0]), 'butter'],
  duvet: [
    createBox([3, 14, 5], [26, 18, 5]),
    ([x, y]) => cycleColors(x / 4 + Math.floor((y + 1) / 4), ['sky', 'ice']),
  ],
  duvetFold: [createBox([3, 12, 5], [26, 4, 6]), 'white'],
};

export const dresser: Model = {
  legs: [createLegs([1, 1, 0], [14, 10, 2]), 'darkWood'],
  cabinet: [createBox([1, 1, 2], [14, 10, 16]), 'cream'],
  drawers: [repeatShape(createBox([2, 10, 3], [12, 1, 4]), 3, [0, 0, 5]), 'mint'],
  handles: [repeatShape(createBox([7, 10, 5], [2, 1, 1]), 3, [0, 0, 5]), 'cocoa'],
  top: [createBox([0, 0, 18], [16, 11, 1]), 'wood'],
  vase: [createEllipsoid([5.5, 3, 19], [5, 5, 6]), 'white'],
  stems: [
    uniteShapes(createRod([8, 5.5, 24], [5, 5.5, 29], 0.5), createRod([8, 5.5, 24], [11, 5.5, 30], 0.5)),
    'leaf',
  ],
  tulips: [createSpheres(1.7, [5, 5.5, 30], [11, 5.5, 31]), 'coral'],
};

export const mirror: Model = {
  feet: [repeatShape(createBox([2, 4, 0], [2, 8, 2]), 2, [10, 0, 0]), 'darkWood'],
  frame: [uniteShapes(createBox([2, 7, 2], [12, 2, 25]), createDisc([2, 7, 21], [12, 2, 12])), 'wood'],
  glass: [
    uniteShapes(createBox([3, 7, 4], [10, 2, 23]), createDisc([3, 7, 22], [10, 2, 10])),
    ([x, , z]) =>
      cycleColors((z - x) / 2, ['ice', 'ice', 'ice', 'ice', 'ice', 'white', 'ice', 'white', 'white', 'ice']),
    'unlit',
  ],
};

const FRIDGE_MAGNETS = parseGrid(
  { r: 'red', w: 'white', s: 'steel', j: 'jelly' },
  `
    ..r..
    wwwww
    wsssw
    wwwww
    .....
    .....
    .....
    .....
    .....
    jj.jj
    jjjjj
    .jjj.
    ..j..
  `,
);

export const fridge: Model = {
  legs: [createLegs([2, 2, 0], [12, 10, 1]), 'slate'],
  cabinet: [createBox([1, 1, 1], [14, 11, 29]), 'butter'],
  doors: [createBox([1, 12, 2], [14, 2, 28]), 'yellow'],
  doorGap: [createBox([1, 12, 19], [14, 2, 1]), 'cocoa'],
  handles: [repeatShape(createBox([3, 14, 13], [1, 1, 4]), 2, [0, 0, 9]), 'white'],
  magnets: createCutout([8, 14, 14], FRIDGE_MAGNETS),
  coolingCoils: [repeatShape(createBox([3, 1, 5], [10, 1, 1]), 6, [0, 0, 3]), 'steel'],
};

const T_SHIRT = parseGrid(
  { k: 'darkWood', b: 'blue', w: 'white' },
  `
    ....k....
    ....k....
    .bbk.kbb.
    bbbbbbbbb
    bbbbbbbbb
    bbbbbbbbb
    ..wwwww..
    ..wwwww..
    ..bbbbb..
    ..bbbbb..
    ..bbbbb..
    ..bbbbb..
  `,
);

const DRESS = parseGrid(
  { k: 'darkWood', p: 'pink', r: 'red', w: 'white' },
  `
    ....k....
    ....k....
    ..pk.kp..
    ..pp.pp..
    ..ppppp..
    ..ppppp..
    ...rrr...
    ..ppppp..
    ..ppppp..
    .ppwpppp.
    .pppppwp.
    .ppppppp.
    ppwpppppp
    pppppwppp
    ppppppppp
    wwwwwwwww
  `,
);

const TROUSERS = parseGrid(
  { k: 'darkWood', y: 'yellow', g: 'gold' },
  `
    ..k..
    ..k..
    kkkkk
    ggggg
    yyyyy
    yyyyy
    yyyyy
    yy.yy
    yy.yy
    yy.yy
    yy.yy
    yy.yy
    gg.gg
  `,
);

export const clothesRack: Model = {
  shelf: [createBox([0, 4, 0], [32, 8, 2]), 'wood'],
  rail: [subtractShape(createBox([0, 7, 2], [32, 1, 28]), createBox([1, 6, 0], [30, 3, 29])), 'wood'],
  tShirt: createCutout([2, 8, 17], T_SHIRT),
  dress: createCutout([13, 8, 13], DRESS),
  trousers: createCutout([24, 8, 16], TROUSERS),
  hatBox: [createCylinder([5, 5, 2], [7, 6, 4]), 'lilac'],
};
