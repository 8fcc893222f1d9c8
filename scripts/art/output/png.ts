import { constants } from 'node:zlib';

import { PNG } from 'pngjs';

import type { Raster } from '../raster';

/** PNG's "up" filter turns the repeated rows of an enlarged image into zeros. */
const UP_FILTER = 2;

/** Returns the RGBA bytes of a raster, enlarged `scale` times by nearest neighbour. */
export function encodeRgba({ rows }: Raster, scale: number): Buffer {
  const scanlines = rows.map((row) =>
    Buffer.from(
      row.map((color) => (color ? `${color.slice(1)}ff` : '00000000').repeat(scale)).join(''),
      'hex',
    ),
  );
  return Buffer.concat(scanlines.flatMap((scanline) => Array<Buffer>(scale).fill(scanline)));
}

export function encodePng(raster: Raster, scale: number): Buffer {
  const image = new PNG({ width: raster.width * scale, height: raster.height * scale });
  image.data = encodeRgba(raster, scale);
  return PNG.sync.write(image, { filterType: UP_FILTER, deflateStrategy: constants.Z_DEFAULT_STRATEGY });
}
