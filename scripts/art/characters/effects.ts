import { parseGrid, type PixelGrid } from '../pixelGrid';
import { drawGrid } from '../raster';

const LEGEND: PixelGrid['legend'] = {
  '#': 'outline',
  j: 'jelly',
  w: 'white',
  l: 'butter',
  y: 'yellow',
  g: 'gold',
  z: 'purple',
};

const HEART = parseGrid(
  LEGEND,
  `
    .###.###.
    #jjj#jjj#
    #jwjjjjj#
    #jjjjjjj#
    .#jjjjj#.
    ..#jjj#..
    ...#j#...
    ....#....
  `,
);

const COIN_FACE = parseGrid(
  LEGEND,
  `
    ..#####..
    .#llyyy#.
    #lyyyyyg#
    #lgygygg#
    #ygygygg#
    #yygygyg#
    #yyyyyyg#
    .#ygggg#.
    ..#####..
  `,
);

const COIN_TURNED = parseGrid(
  LEGEND,
  `
    ...###...
    ..#lyy#..
    .#lyyyg#.
    .#lygyg#.
    .#yygyg#.
    .#yygyg#.
    .#yyyyg#.
    ..#ygg#..
    ...###...
  `,
);

const COIN_EDGE = parseGrid(
  LEGEND,
  `
    ....#....
    ...#l#...
    ...#l#...
    ...#y#...
    ...#y#...
    ...#y#...
    ...#g#...
    ...#g#...
    ....#....
  `,
);

const ZZZ = parseGrid(
  LEGEND,
  `
    ......zzzzz
    .........z.
    ........z..
    .......z...
    zzzz..zzzzz
    ..z........
    .z.........
    zzzz.......
  `,
);

const LARGE_SPARKLE = parseGrid(
  LEGEND,
  `
    ...g...
    ...y...
    ..yly..
    gylwlyg
    ..yly..
    ...y...
    ...g...
  `,
);

const SMALL_SPARKLE = parseGrid(
  LEGEND,
  `
    .......
    .......
    ...g...
    ..gwg..
    ...g...
    .......
    .......
  `,
);

const PAW_PRINT = parseGrid(
  LEGEND,
  `
    ...jj.jj...
    ...jj.jj...
    jj.jj.jj.jj
    jj.......jj
    jj..jjj..jj
    ...jjjjj...
    ..jjjjjjj..
    ..jjjjjjj..
    ...jj.jj...
  `,
);

/** The symbol of the jelly currency. */
export const JELLY = drawGrid(PAW_PRINT);

export const EFFECT_FRAMES = {
  heart: [drawGrid(HEART)],
  coin: [COIN_FACE, COIN_TURNED, COIN_EDGE, COIN_TURNED].map(drawGrid),
  zzz: [drawGrid(ZZZ)],
  sparkle: [LARGE_SPARKLE, SMALL_SPARKLE].map(drawGrid),
};
