import type { ColorName } from './palette';

/** Each character of `rows` is a key of `legend`. A character that is not a key is transparent. */
export interface PixelGrid {
  rows: string[];
  legend: Record<string, ColorName>;
  width: number;
  height: number;
}

export type GridLayer = [grid: PixelGrid, left: number, top: number];

/** `drawing` holds one row per line; indentation is ignored. */
export function parseGrid(legend: PixelGrid['legend'], drawing: string): PixelGrid {
  const rows = drawing.trim().split(/\s+/);
  return { rows, legend, width: Math.max(...rows.map((row) => row.length)), height: rows.length };
}

/** Returns `undefined` for a transparent pixel, and for a position outside the grid. */
export function getGridColor({ rows, legend }: PixelGrid, x: number, y: number): ColorName | undefined {
  const key = rows[Math.floor(y)]?.[Math.floor(x)];
  return key === undefined ? undefined : legend[key];
}
