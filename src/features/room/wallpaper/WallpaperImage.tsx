import { groupBy, range } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createCellPath } from './createCellPath';
import {
  getColorIndex,
  getPaletteEntry,
  getWallpaperCell,
  WALLPAPER_CELL_COUNT,
  WALLPAPER_SIZE,
  type WallpaperPixels,
} from '../../../domain/room/wallpaper';

export const WALLPAPER_VIEW_BOX = `0 0 ${WALLPAPER_SIZE} ${WALLPAPER_SIZE}`;

const ALL_CELLS = range(WALLPAPER_CELL_COUNT).map(getWallpaperCell);

/** One flat tile of a wallpaper, drawn as one path per colour. */
export const WallpaperImage = memo(function WallpaperImage({
  pixels,
  size,
}: {
  pixels: WallpaperPixels;
  size: number;
}) {
  const cellsByColor = groupBy(ALL_CELLS, (cell) => getPaletteEntry(getColorIndex(pixels, cell)).color);
  return (
    <Svg width={size} height={size} viewBox={WALLPAPER_VIEW_BOX}>
      {Object.entries(cellsByColor).map(([color, cells]) => (
        <Path key={color} d={createCellPath(cells)} fill={color} />
      ))}
    </Svg>
  );
});
