import type { ColorName } from '../palette';
import { parseGrid, type PixelGrid } from '../pixelGrid';
import { drawLayers } from '../raster';

const FOOTED_PLATE = parseGrid(
  { w: 'wood', d: 'darkWood', c: 'cocoa', g: 'pine' },
  `
    ........wwwwwwwwwwww........
    ....wwwwddddddddddddwwww....
    ..wwddddddddddddddddddddww..
    .wggddddddddddddddddddddggw.
    wdddggddddddddddddddddggdddw
    wggggggggggggggggggggggggggw
    wdddggggggggggggggggggggdddw
    cwggddggggggggggggggggddggwc
    .cwwdgddggddggggddggddgdwwc.
    ..ccwwwwddddgddgddddwwwwcc..
    ....ccccwwwwwwwwwwwwcccc....
    ........cccccccccccc........
    ..........ddddcccc..........
    ........wwddddddcccc........
    .........ddddddcccc.........
  `,
);

function createHalfMoon(color: ColorName, highlightColor: ColorName, seamColor: ColorName): PixelGrid {
  return parseGrid(
    { c: color, h: highlightColor, s: seamColor, k: 'cocoa' },
    `
      ....sssss....
      ..sschhccss..
      .kschhccccsk.
      .kccccccccck.
      kccccccccccck
      kcccsssssccck
      kssskkkkksssk
      .kkk.....kkk.
    `,
  );
}

export const songpyeon = drawLayers({ width: 28, height: 22, offsetX: -14, offsetY: -10 }, [
  [FOOTED_PLATE, 0, 7],
  [createHalfMoon('lime', 'cream', 'leaf'), 8, 3],
  [createHalfMoon('pink', 'blush', 'coral'), 1, 8],
  [createHalfMoon('cream', 'white', 'linen'), 14, 8],
]);
