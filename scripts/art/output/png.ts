import { constants } from 'node:zlib';

import { PNG } from 'pngjs';

import type { Raster } from '../raster';

const BYTES_PER_PIXEL = 4;

/** PNG's "up" filter turns the repeated rows of an enlarged image into zeros. */
const UP_FILTER = 2;

/** Returns `raster` as a PNG file, enlarged `scale` times by nearest neighbour. */
export function encodePng({ width, height, rows }: Raster, scale: number): Buffer {
  const image = new PNG({ width: width * scale, height: height * scale });
  const scanlines = rows.map((row) =>
    Buffer.concat(
      row.map((color) => Buffer.alloc(BYTES_PER_PIXEL * scale, color ? `${color.slice(1)}ff` : '00', 'hex')),
    ),
  );
  image.data = Buffer.concat(scanlines.flatMap((scanline) => Array<Buffer>(scale).fill(scanline)));
  return PNG.sync.write(image, { filterType: UP_FILTER, deflateStrategy: constants.Z_DEFAULT_STRATEGY });
}
