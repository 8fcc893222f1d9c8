import { parseGrid, type PixelGrid } from '../pixelGrid';
import { drawGrid } from '../raster';

const LEGEND: PixelGrid['legend'] = { '#': 'charcoal', w: 'white', s: 'lavender', p: 'pink' };

const ARMS_DOWN = parseGrid(
  LEGEND,
  `
    ......######......
    ....##wwwwww##....
    ...#wwwwwwwwww#...
    ..#wwwwwwwwwwws#..
    ..#ww##wwww##ws#..
    ..#ww##wwww##ws#..
    ..#wppww##wwpps#..
    .##wwwww##wwwws##.
    #wwwwwwwwwwwwwwws#
    #w#wwwwwwwwwwws#s#
    .##wwwwwwwwwwss##.
    ..#wwwwwwwwwsss#..
    ..#ww##www##sss#..
    ...##..###..###...
  `,
);

const ARMS_UP = parseGrid(
  LEGEND,
  `
    ......######......
    ....##wwwwww##....
    ...#wwwwwwwwww#...
    ..#wwwwwwwwwwws#..
    ..#ww##wwww##ws#..
    .##ww##wwww##ws##.
    #w#wppww##wwpps#s#
    #wwwwwww##wwwwwws#
    .#wwwwwwppwwwwws#.
    ..#wwwwwwwwwwws#..
    ..#wwwwwwwwwwss#..
    ..#wwwwwwwwwsss#..
    ..#www##wws##ss#..
    ...###..###..##...
  `,
);

const CAUGHT = parseGrid(
  LEGEND,
  `
    ......######......
    ....##wwwwww##....
    ...#wwwwwwwwww#...
    .##ww#wwwwww#ws##.
    #w#www#wwww#wws#s#
    #wwww#wwwwww#wwws#
    .#wwppw####wppws#.
    ..#wwww#pp#wwws#..
    ..#wwwww##wwwws#..
    ..#wwwwwwwwwwss#..
    ...#wwwwwwwwss#...
    ....##wwwwsss#....
    ......###wsss##...
    .........#####....
  `,
);

export const GHOST_FRAMES = {
  float: [ARMS_DOWN, ARMS_UP].map(drawGrid),
  caught: [drawGrid(CAUGHT)],
};
