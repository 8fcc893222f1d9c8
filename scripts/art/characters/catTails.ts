import { parseGrid } from '../pixelGrid';
import { CAT_LEGEND } from './catParts';

export const CURLED_TAIL = parseGrid(
  CAT_LEGEND,
  `
    ....#########oo#
    ...#wwodoodoooo#
    ###owwodoodooo#.
    ..############..
  `,
);

export const UPRIGHT_TAIL = parseGrid(
  CAT_LEGEND,
  `
    ....##..
    ...#dd#.
    ...#oo#.
    ...#dd#.
    ..#ooo#.
    .#odo#..
    #ooo#...
    ####....
  `,
);

export const OUTWARD_TAIL = parseGrid(
  CAT_LEGEND,
  `
    ........
    ........
    .....##.
    ....#dd#
    ...#ooo#
    .##odd#.
    #oooo#..
    #####...
  `,
);

export const INWARD_TAIL = parseGrid(
  CAT_LEGEND,
  `
    ...##...
    ..#dd#..
    ..#oo#..
    ..#dd#..
    ..#oo#..
    .#odo#..
    #ooo#...
    ####....
  `,
);

export const RAISED_TAIL = parseGrid(
  CAT_LEGEND,
  `
    ...##.
    ..#dd#
    ..#oo#
    ..#dd#
    ..#oo#
    ..#dd#
    .#ooo#
    #ooo#.
    .oo#..
  `,
);

export const RAISED_TAIL_FROM_BEHIND = parseGrid(
  CAT_LEGEND,
  `
    .##....
    #dd#...
    #oo#...
    #dd#...
    #oo#...
    #odd#..
    .#ooo#.
    ..#oooo
    ...##oo
  `,
);
