import { useState } from 'react';
import type { ViewProps } from 'react-native';

import {
  getColorIndex,
  getPaletteEntry,
  getWallpaperCell,
  WALLPAPER_CELL_COUNT,
  WALLPAPER_SIZE,
  type WallpaperCell,
  type WallpaperPixels,
} from '../../../domain/room/wallpaper';
import { useLocalization } from '../../../i18n/useLocalization';

const CELL_OFFSETS_BY_ACTION: Record<string, number> = {
  increment: 1,
  decrement: -1,
  nextRow: WALLPAPER_SIZE,
};

/** Returns the props that let a screen reader move a cursor over the canvas and paint the cell under it. */
export function useCanvasCursor(
  pixels: WallpaperPixels,
  onPaint: (cells: WallpaperCell[]) => void,
): ViewProps {
  const { t } = useLocalization();
  const [cellIndex, setCellIndex] = useState(0);
  const cell = getWallpaperCell(cellIndex);
  const color = t(`room.wallpaper.colors.${getPaletteEntry(getColorIndex(pixels, cell)).name}`);

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': t('room.wallpaper.canvas'),
    'aria-valuetext': t('room.wallpaper.cursor', { row: cell.row + 1, column: cell.column + 1, color }),
    accessibilityActions: [
      { name: 'activate' },
      { name: 'increment' },
      { name: 'decrement' },
      { name: 'nextRow', label: t('room.wallpaper.nextRow') },
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const cellOffset = CELL_OFFSETS_BY_ACTION[actionName];
      if (cellOffset === undefined) onPaint([cell]);
      else setCellIndex((cellIndex + cellOffset + WALLPAPER_CELL_COUNT) % WALLPAPER_CELL_COUNT);
    },
  };
}
