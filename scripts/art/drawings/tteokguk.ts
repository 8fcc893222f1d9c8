import { parseGrid } from '../pixelGrid';
import { drawLayers } from '../raster';

const BOWL = parseGrid(
  { w: 'white', s: 'silver', b: 'blue', n: 'navy', t: 'straw' },
  `
    ........bbbbbbbbbb........
    ....bbbbttttttttttbbbb....
    ..bbttttttttttttttttttbb..
    .bttttttttttttttttttttttb.
    bttttttttttttttttttttttttb
    bttttttttttttttttttttttttb
    bttttttttttttttttttttttttb
    bttttttttttttttttttttttttb
    wbttttttttttttttttttttttbs
    wwbbttttttttttttttttttbbss
    .wwwbbbbttttttttttbbbbsss.
    .wwwwwwwbbbbbbbbbbsssssss.
    ..wwwwwwwwwwwwwwwsssssss..
    ...wwbwwwwwwwwwwwsssnss...
    ....wwwwbwwwbbwwsnssss....
    ......wwwwwwwwwsssss......
    ........bbbbbbbnnn........
    .........bbbbbnnn.........
  `,
);

const RICE_CAKE = parseGrid(
  { w: 'white' },
  `
    ..www
    wwwww
    www..
  `,
);

const GARNISH = parseGrid(
  { y: 'yellow', o: 'gold', k: 'charcoal', g: 'pine', r: 'red' },
  `
    ...kk...
    .yykkkg.
    yyoyrggg
    .oyo.gg.
  `,
);

const SPOON = parseGrid(
  { y: 'yellow', o: 'gold' },
  `
    .....yo
    ....yo.
    ...yo..
    ..yo...
    .yo....
    yo.....
  `,
);

export const tteokguk = drawLayers({ width: 26, height: 22, offsetX: -13, offsetY: -10 }, [
  [BOWL, 0, 4],
  [RICE_CAKE, 5, 6],
  [RICE_CAKE, 2, 9],
  [RICE_CAKE, 7, 11],
  [RICE_CAKE, 13, 11],
  [RICE_CAKE, 19, 9],
  [GARNISH, 10, 6],
  [SPOON, 19, 2],
]);
