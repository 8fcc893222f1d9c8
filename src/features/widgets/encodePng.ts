import { buf as calculateCrc32 } from 'crc-32';
import { sumBy } from 'es-toolkit';
import { strToU8, zlibSync } from 'fflate';

export interface Bitmap {
  width: number;
  height: number;
  /** One `0xRRGGBBAA` value per pixel, in row-major order. */
  pixels: Uint32Array;
}

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** Bit depth 8, colour type 6 (RGBA), and the default compression, filter and interlace methods. */
const RGBA_FORMAT = Uint8Array.of(8, 6, 0, 0, 0);
const BYTES_PER_PIXEL = 4;
/** A scanline of zeros with this filter repeats the scanline above it. */
const UP_FILTER = 2;

/** Encodes `bitmap` enlarged `scale` times by nearest neighbour, because a widget always interpolates. */
export function encodePng(bitmap: Bitmap, scale: number): Uint8Array {
  const header = [encodeUint32(bitmap.width * scale), encodeUint32(bitmap.height * scale), RGBA_FORMAT];
  return concatenateBytes([
    PNG_SIGNATURE,
    createChunk('IHDR', concatenateBytes(header)),
    // Level 0 stores the data uncompressed: without a JIT, compression would block the JavaScript thread.
    createChunk('IDAT', zlibSync(createScanlines(bitmap, scale), { level: 0 })),
    createChunk('IEND', new Uint8Array()),
  ]);
}

function createScanlines({ width, height, pixels }: Bitmap, scale: number): Uint8Array {
  const scanlineLength = 1 + width * scale * BYTES_PER_PIXEL;
  const scanlines = new Uint8Array(scanlineLength * height * scale);
  const view = new DataView(scanlines.buffer);
  for (let row = 0; row < height; row += 1) {
    const rowOffset = row * scale * scanlineLength;
    for (let column = 0; column < width * scale; column += 1) {
      const color = pixels[row * width + Math.floor(column / scale)] ?? 0;
      view.setUint32(rowOffset + 1 + column * BYTES_PER_PIXEL, color);
    }
    for (let repeatIndex = 1; repeatIndex < scale; repeatIndex += 1) {
      scanlines[rowOffset + repeatIndex * scanlineLength] = UP_FILTER;
    }
  }
  return scanlines;
}

function createChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatenateBytes([strToU8(type, true), data]);
  return concatenateBytes([encodeUint32(data.length), body, encodeUint32(calculateCrc32(body))]);
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
