import type { WallpaperCell } from '../../../domain/room/wallpaper';

/** Returns SVG path data with one unit square per cell. */
export function createCellPath(cells: WallpaperCell[]): string {
  'worklet';
  return cells.map((cell) => `M${cell.column} ${cell.row}h1v1h-1z`).join('');
}
