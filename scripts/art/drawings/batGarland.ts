import { range } from 'es-toolkit';

import { parseGrid, type GridLayer } from '../pixelGrid';
import { drawLayers } from '../raster';

/** Descends one pixel in two, as the wall does. */
const RIBBON_SEGMENT = parseGrid(
  { o: 'orange', b: 'butter' },
  `
    oo..
    oobb
    ..bb
  `,
);

const HANGING_BAT = parseGrid(
  { c: 'slate', p: 'purple', l: 'lilac', y: 'yellow', t: 'straw' },
  `
    .......t.......
    .......t.......
    .......t.......
    .......t.......
    .......t.......
    .......t.......
    .......t.......
    .....c.t.c.....
    ..p..cctcc..p..
    .ppp.ccccc.ppp.
    pplppcycycpplpp
    pllllcccccllllp
    pllllcccccllllp
    pl.llcccccll.lp
    p...l.ccc.l...p
    .......c.......
  `,
);

export const batGarland = drawLayers({ width: 32, height: 30, offsetX: 0, offsetY: -57 }, [
  [HANGING_BAT, 0, 5],
  [HANGING_BAT, 17, 14],
  ...range(8).map((index): GridLayer => [RIBBON_SEGMENT, 4 * index, 2 * index]),
]);
