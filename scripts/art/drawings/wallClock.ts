import { parseGrid } from '../pixelGrid';
import { drawLayers } from '../raster';

const CAT_CLOCK = parseGrid(
  { o: 'ginger', d: 'darkGinger', p: 'pink', w: 'white', k: 'outline', r: 'red', s: 'steel' },
  `
    ..o.........o..
    ..oo.......oo..
    ..opo.....opo..
    ..opoodddoopo..
    ..ooooodooooo..
    ..ookoooookoo..
    ..ookoooookoo..
    ..opoowrwoopo..
    ...ooowwwooo...
    .....ddddd.....
    ...ddwwswwdd...
    ..dwwwwwwwwwd..
    ..dwwwwkwwwwd..
    .dwwwwwkwwwwwd.
    .dwwwwwkwwwwwd.
    .dswwwwrkkwwsd.
    .dwwwwwwwwwwwd.
    .dwwwwwwwwwwwd.
    ..dwwwwwwwwwd..
    ..dwwwwwwwwwd..
    ...ddwwswwdd...
    .....ddddd.....
    .......oo......
    .......dd...d..
    .......oo..oo..
    ........odoo...
  `,
);

export const wallClock = drawLayers({ width: 15, height: 26, offsetX: 1, offsetY: -54 }, [[CAT_CLOCK, 0, 0]]);
