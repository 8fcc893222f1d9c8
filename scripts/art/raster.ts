import { range } from 'es-toolkit';

import { PALETTE } from './palette';
import { getGridColor, type GridLayer, type PixelGrid } from './pixelGrid';
import type { SpriteBounds } from '../../src/features/room/sprites/sprite';

/** A `#rrggbb` colour, or `undefined` when transparent. */
export type Pixel = string | undefined;

/** An image at one pixel per art pixel. Positions in this module are relative to its anchor. */
export interface Raster extends SpriteBounds {
  rows: Pixel[][];
}

export function createRaster(
  { width, height, offsetX, offsetY }: SpriteBounds,
  getColor: (x: number, y: number) => Pixel,
): Raster {
  const rows = range(height).map((row) =>
    range(width).map((column) => getColor(column + offsetX, row + offsetY)),
  );
  return { width, height, offsetX, offsetY, rows };
}

export function getPixel({ rows, offsetX, offsetY }: Raster, x: number, y: number): Pixel {
  return rows[y - offsetY]?.[x - offsetX];
}

/** Later `layers` cover earlier ones. Their positions are relative to the top left corner of `bounds`. */
export function drawLayers(bounds: SpriteBounds, layers: GridLayer[]): Raster {
  return createRaster(bounds, (x, y) => {
    const color = layers
      .map(([grid, left, top]) => getGridColor(grid, x - bounds.offsetX - left, y - bounds.offsetY - top))
      .findLast(Boolean);
    return color && PALETTE[color];
  });
}

/** Returns `grid` as a raster that is anchored at its centre. */
export function drawGrid(grid: PixelGrid): Raster {
  const { width, height } = grid;
  const bounds = { width, height, offsetX: -Math.floor(width / 2), offsetY: -Math.floor(height / 2) };
  return drawLayers(bounds, [[grid, 0, 0]]);
}

/** Flips `raster` horizontally about its anchor. */
export function mirrorRaster(raster: Raster): Raster {
  const offsetX = -raster.offsetX - raster.width;
  return createRaster({ ...raster, offsetX }, (x, y) => getPixel(raster, -1 - x, y));
}

export function addOutline(raster: Raster): Raster {
  const { width, height, offsetX, offsetY } = raster;
  const bounds = { width: width + 2, height: height + 2, offsetX: offsetX - 1, offsetY: offsetY - 1 };
  return createRaster(bounds, (x, y) => {
    const hasOpaqueNeighbor = [-1, 1].some(
      (step) => getPixel(raster, x + step, y) ?? getPixel(raster, x, y + step),
    );
    return getPixel(raster, x, y) ?? (hasOpaqueNeighbor ? PALETTE.outline : undefined);
  });
}

/** Removes transparent margins and keeps the anchor. */
export function trimRaster(raster: Raster): Raster {
  const opaqueRows = raster.rows.map((row) => row.some(Boolean));
  const opaqueColumns = range(raster.width).map((column) => raster.rows.some((row) => row[column]));
  const left = opaqueColumns.indexOf(true);
  const top = opaqueRows.indexOf(true);
  const bounds = {
    width: opaqueColumns.lastIndexOf(true) - left + 1,
    height: opaqueRows.lastIndexOf(true) - top + 1,
    offsetX: raster.offsetX + left,
    offsetY: raster.offsetY + top,
  };
  return createRaster(bounds, (x, y) => getPixel(raster, x, y));
}
