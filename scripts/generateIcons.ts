// Draws the app icon, the splash image and the two sprites that shared components use.
import { mapValues, omit } from 'es-toolkit';
import { PNG } from 'pngjs';

import { drawPixelGrid, fillRectangle, getGridSize, writePng, type PixelGrid } from './art/bitmap';
import { CAT_GRID, JELLY_GRID } from './art/mascot';

const SPRITE_SCALE = 8;
const ICON_SIZE = 1024;
const ICON_BACKGROUND_COLOR = '#ddf3e8';

const COIN_GRID: PixelGrid = {
  rows: ['..###..', '.#lyy#.', '#lydyy#', '#yydyy#', '#yydyd#', '.#ydd#.', '..###..'],
  palette: { '#': '#4a3632', l: '#fff3b8', y: '#ffd95a', d: '#e0a030' },
};

function drawSprite(grid: PixelGrid): PNG {
  const { width, height } = getGridSize(grid);
  const image = new PNG({ width: width * SPRITE_SCALE, height: height * SPRITE_SCALE });
  drawPixelGrid(image, grid, 0, 0, SPRITE_SCALE);
  return image;
}

/** Android tints monochrome icons by their alpha channel, so the outline becomes transparent. */
function convertToSilhouette({ rows, palette }: PixelGrid): PixelGrid {
  return { rows, palette: mapValues(omit(palette, ['#']), () => '#ffffff') };
}

interface IconOptions {
  size?: number;
  scale: number;
  backgroundColor?: string;
  convertGrid?: (grid: PixelGrid) => PixelGrid;
}

/** Draws the cat in the centre, with a coin above its tail. */
function drawIcon({
  size = ICON_SIZE,
  scale,
  backgroundColor,
  convertGrid = (grid) => grid,
}: IconOptions): PNG {
  const image = new PNG({ width: size, height: size });
  if (backgroundColor) fillRectangle(image, { left: 0, top: 0, width: size, height: size }, backgroundColor);
  const { width, height } = getGridSize(CAT_GRID);
  const left = (size - width * scale) / 2;
  const top = (size - height * scale) / 2;
  drawPixelGrid(image, convertGrid(CAT_GRID), left, top, scale);
  drawPixelGrid(image, convertGrid(COIN_GRID), left + 19 * scale, top + scale, scale);
  return image;
}

writePng('assets/sprites/cat.png', drawSprite(CAT_GRID));
writePng('assets/sprites/jelly.png', drawSprite(JELLY_GRID));
writePng('assets/icons/icon.png', drawIcon({ scale: 30, backgroundColor: ICON_BACKGROUND_COLOR }));
// Android masks an adaptive icon and a splash image to the central 61% and 66%.
writePng('assets/icons/foreground.png', drawIcon({ scale: 18 }));
writePng('assets/icons/monochrome.png', drawIcon({ scale: 18, convertGrid: convertToSilhouette }));
writePng('assets/icons/notification.png', drawIcon({ size: 96, scale: 3, convertGrid: convertToSilhouette }));
