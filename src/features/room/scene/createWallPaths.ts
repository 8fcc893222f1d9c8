import { range } from 'es-toolkit';

import { projectWallPixel, WALL_HEIGHT, WALL_WIDTH, type Wall } from '../../../domain/room/roomGeometry';
import {
  getColorIndex,
  getPaletteEntry,
  getWallCell,
  WALLPAPER_SIZE,
  type WallpaperPixels,
} from '../../../domain/room/wallpaper';

interface ColorRun {
  color: string;
  startRow: number;
  rowCount: number;
}

const WALLS: Wall[] = ['left', 'right'];

/** Tiles `pixels` over both walls, and returns the SVG path data of each colour, in art pixels. */
export function createWallPaths(pixels: WallpaperPixels): Record<string, string> {
  const pathsByColor: Record<string, string> = {};
  for (const wall of WALLS) {
    for (const firstColumn of range(WALLPAPER_SIZE)) {
      for (const run of listColorRuns(pixels, wall, firstColumn)) {
        pathsByColor[run.color] = (pathsByColor[run.color] ?? '') + createRunPath(wall, firstColumn, run);
      }
    }
  }
  return pathsByColor;
}

/** Draws `run` in `firstColumn` and in the same column of every further tile. */
function createRunPath(wall: Wall, firstColumn: number, run: ColorRun): string {
  return range(firstColumn, WALL_WIDTH, WALLPAPER_SIZE)
    .map((column) => projectWallPixel(wall, column, run.startRow))
    .map(({ x, y }) => `M${x} ${y}h1v${run.rowCount}h-1z`)
    .join('');
}

function listColorRuns(pixels: WallpaperPixels, wall: Wall, column: number): ColorRun[] {
  const runs: ColorRun[] = [];
  for (const row of range(WALL_HEIGHT)) {
    const { color } = getPaletteEntry(getColorIndex(pixels, getWallCell(wall, column, row)));
    const lastRun = runs.at(-1);
    if (lastRun?.color === color) lastRun.rowCount += 1;
    else runs.push({ color, startRow: row, rowCount: 1 });
  }
  return runs;
}
