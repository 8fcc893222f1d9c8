import type { Wall } from './roomGeometry';

/** One hexadecimal index into `WALLPAPER_PALETTE` per cell, in row-major order. */
export type WallpaperPixels = string;

export interface Wallpaper {
  /** A `WallpaperPatternId`, or the id of one of the user's drawings. */
  id: string;
  pixels: WallpaperPixels;
}

/** The number of cells on each side. */
export const WALLPAPER_SIZE = 16;
export const WALLPAPER_CELL_COUNT = WALLPAPER_SIZE * WALLPAPER_SIZE;

/** Stored wallpapers refer to these by index, so the order is fixed. */
export const WALLPAPER_PALETTE = [
  { name: 'cream', color: '#fff4df' },
  { name: 'white', color: '#ffffff' },
  { name: 'blush', color: '#fbcfcb' },
  { name: 'peach', color: '#fdd9b5' },
  { name: 'butter', color: '#fbe3a2' },
  { name: 'mint', color: '#cdeedb' },
  { name: 'sky', color: '#cbe6fa' },
  { name: 'lilac', color: '#e0d4f7' },
  { name: 'cocoa', color: '#6b4f45' },
  { name: 'navy', color: '#414a80' },
  { name: 'rose', color: '#f0849b' },
  { name: 'orange', color: '#f3a45c' },
  { name: 'yellow', color: '#ffd95a' },
  { name: 'green', color: '#7cc48f' },
  { name: 'blue', color: '#7fb2ea' },
  { name: 'violet', color: '#ab8fe0' },
] as const;

export interface WallpaperCell {
  column: number;
  row: number;
}

/** `cellIndex` counts in row-major order. */
export function getWallpaperCell(cellIndex: number): WallpaperCell {
  return { column: cellIndex % WALLPAPER_SIZE, row: Math.floor(cellIndex / WALLPAPER_SIZE) };
}

/** Returns the cell shown at a wall pixel. `column` counts from the back corner, and neither wall is mirrored. */
export function getWallCell(wall: Wall, column: number, row: number): WallpaperCell {
  const tileColumn = column % WALLPAPER_SIZE;
  return {
    column: wall === 'right' ? tileColumn : WALLPAPER_SIZE - 1 - tileColumn,
    row: row % WALLPAPER_SIZE,
  };
}

export function getPaletteEntry(colorIndex: number) {
  const entry = WALLPAPER_PALETTE[colorIndex];
  if (!entry) throw new RangeError(`colorIndex must be between 0 and 15, received ${colorIndex}`);
  return entry;
}

export function getColorIndex(pixels: WallpaperPixels, { column, row }: WallpaperCell): number {
  return parseInt(pixels.charAt(row * WALLPAPER_SIZE + column), 16);
}

export function paintCells(
  pixels: WallpaperPixels,
  cells: WallpaperCell[],
  colorIndex: number,
): WallpaperPixels {
  const digits = [...pixels];
  for (const { column, row } of cells) digits[row * WALLPAPER_SIZE + column] = colorIndex.toString(16);
  return digits.join('');
}

/** Flood-fills the cells that share an edge and a colour with `startCell`. */
export function fillRegion(
  pixels: WallpaperPixels,
  startCell: WallpaperCell,
  colorIndex: number,
): WallpaperPixels {
  const sourceDigit = getColorIndex(pixels, startCell).toString(16);
  const targetDigit = colorIndex.toString(16);
  if (sourceDigit === targetDigit) return pixels;
  const digits = [...pixels];

  function fillCell(column: number, row: number): void {
    const cellIndex = row * WALLPAPER_SIZE + column;
    if (column < 0 || column >= WALLPAPER_SIZE || digits[cellIndex] !== sourceDigit) return;
    digits[cellIndex] = targetDigit;
    fillCell(column - 1, row);
    fillCell(column + 1, row);
    fillCell(column, row - 1);
    fillCell(column, row + 1);
  }

  fillCell(startCell.column, startCell.row);
  return digits.join('');
}

/** Returns an unbroken line from `startCell` to `endCell`, without the cells that lie outside the grid. */
export function listLineCells(startCell: WallpaperCell, endCell: WallpaperCell): WallpaperCell[] {
  'worklet';
  const columnDelta = endCell.column - startCell.column;
  const rowDelta = endCell.row - startCell.row;
  const stepCount = Math.max(Math.abs(columnDelta), Math.abs(rowDelta));
  const cells: WallpaperCell[] = [];
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
    const progress = stepCount === 0 ? 0 : stepIndex / stepCount;
    const column = startCell.column + Math.round(columnDelta * progress);
    const row = startCell.row + Math.round(rowDelta * progress);
    if (Math.min(column, row) >= 0 && Math.max(column, row) < WALLPAPER_SIZE) cells.push({ column, row });
  }
  return cells;
}
