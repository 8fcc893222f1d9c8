import { parseGrid, type PixelGrid } from '../pixelGrid';
import { drawLayers } from '../raster';
import { CAT_LEGEND } from './catParts';

const LEGEND: PixelGrid['legend'] = { ...CAT_LEGEND, l: 'butter', g: 'gold' };

const CAT = parseGrid(
  LEGEND,
  `
    ..###.................###..
    .#ooo#...............#ooo#.
    .#opoo#.............#oopo#.
    .#oppoo#...........#ooppo#.
    .#opppoo###########oopppo#.
    .#oppooooodoodoodoooooppo#.
    .#oooooooodoodoodoooooooo#.
    #ooooooooodoodoodooooooooo#
    #ooooooooooooooooooooooooo#
    #ddooo##ooooowooooo##ooodd#
    #oooo#w##ooowwwooo#w##oooo#
    #ddoo####oowwwwwoo####oodd#
    #ooooo##owwwnnnwwwo##ooooo#
    #opppwwwwwwwwnwwwwwwwwpppo#
    #wpppwwwww#ww#ww#wwwwwpppw#
    .#wwwwwwwww##w##wwwwwwwww#.
    ..##wwwwwwwwwwwwwwwwwww##..
    ....##wwwwwwwwwwwwwww##....
    ....#rrrrrrrrrrrrrrrrr#....
    ...#ooooooooooooooooooo#...
    ..#ooooooooooooooooooooo#..
    ..#ooooooooooooooooooooo#..
    ..#ooooooooooooooooooooo#..
    ..#ooooooooooooooooooooo#..
    ..#ooooooooooooooooooooo#..
    ..#ooooooooooooooooooooo#..
    .#ddooooooooooooooooooodd#.
    .#ooooooooooooooooooooooo#.
    .#ddooooooooooooooooooodd#.
    .#ooooooooooooooooooooooo#.
    .#wwwwwooooooooooooowwwww#.
    .#wwwwwwooooooooooowwwwww#.
    ..#######################..
  `,
);

const WON_COIN = parseGrid(
  LEGEND,
  `
    .....#######.....
    ...##lllllyy##...
    ..#llyyyyyyyyy#..
    .#lyyyyyyyyyyyg#.
    .#ly#yyy#yyy#yg#.
    #lyy#yyy#yyy#yyg#
    #lyy#yy#y#yy#yyg#
    #ly###########yg#
    #yyyy#y#y#y#yyyg#
    #yyyy#y#y#y#yyyg#
    .#yyyy#yyy#yyyg#.
    .#yyyy#yyy#yygg#.
    ..#yyyyyyyyygg#..
    ...##ggggggg##...
    .....#######.....
  `,
);

const RIGHT_PAW = parseGrid(
  LEGEND,
  `
    .####.
    #wwwo#
    #wwwo#
    .#wwo#
    ..###.
  `,
);

const LEFT_PAW = parseGrid(
  LEGEND,
  `
    .####.
    #owww#
    #owww#
    #oww#.
    .###..
  `,
);

/** The cat holding a won coin. */
export const APP_ICON = drawLayers({ width: CAT.width, height: CAT.height, offsetX: 0, offsetY: 0 }, [
  [CAT, 0, 0],
  [WON_COIN, 5, 18],
  [LEFT_PAW, 2, 20],
  [RIGHT_PAW, 19, 20],
]);
