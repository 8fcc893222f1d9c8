import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

/** Each character of `rows` is a key of `palette`. A character that is not a key is transparent. */
export interface PixelGrid {
  rows: string[];
  palette: Record<string, string>;
}

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** `color` is `#rrggbb`. */
export function fillRectangle(image: PNG, { left, top, width, height }: Rectangle, color: string): void {
  const pixel = Buffer.from(`${color.slice(1)}ff`, 'hex');
  for (let y = top; y < top + height; y++) {
    const offset = (y * image.width + left) * 4;
    image.data.fill(pixel, offset, offset + width * 4);
  }
}

export function drawPixelGrid(
  image: PNG,
  { rows, palette }: PixelGrid,
  left: number,
  top: number,
  scale: number,
): void {
  rows.forEach((row, y) => {
    [...row].forEach((key, x) => {
      const color = palette[key];
      if (color) {
        fillRectangle(
          image,
          { left: left + x * scale, top: top + y * scale, width: scale, height: scale },
          color,
        );
      }
    });
  });
}

export function getGridSize({ rows }: PixelGrid): { width: number; height: number } {
  return { width: Math.max(...rows.map((row) => row.length)), height: rows.length };
}

export function writePng(filePath: string, image: PNG): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, PNG.sync.write(image));
}
