// Draws the app icon, Android's adaptive icon layers and the notification icon.
import { writeFileSync } from 'node:fs';

import { APP_ICON } from './art/characters/appIcon';
import { MASCOT } from './art/characters/catFrames';
import { encodePng } from './art/output/png';
import { PALETTE } from './art/palette';
import { createRaster, getPixel, type Raster } from './art/raster';

const ICON_SIZE = 1024;

/** The green of received money. */
const ICON_BACKGROUND_COLOR = '#5fd6a6';

/** Android masks an adaptive icon and a splash image to the central 61% and 66%. */
const MASKED_ICON_SCALE = 15;

interface IconOptions {
  size?: number;
  scale: number;
  backgroundColor?: string;
}

/** Android tints monochrome icons by their alpha channel, so the outline becomes transparent. */
function convertToSilhouette(raster: Raster): Raster {
  return createRaster(raster, (x, y) => {
    const color = getPixel(raster, x, y);
    return color && color !== PALETTE.outline ? PALETTE.white : undefined;
  });
}

/** Writes `artwork` enlarged `scale` times in the centre of a square image. */
function writeIcon(
  name: string,
  artwork: Raster,
  { size = ICON_SIZE, scale, backgroundColor }: IconOptions,
): void {
  const offsetX = Math.round((artwork.width * scale - size) / 2);
  const offsetY = Math.round((artwork.height * scale - size) / 2);
  const icon = createRaster(
    { width: size, height: size, offsetX, offsetY },
    (x, y) => artwork.rows[Math.floor(y / scale)]?.[Math.floor(x / scale)] ?? backgroundColor,
  );
  writeFileSync(`assets/icons/${name}.png`, encodePng(icon, 1));
}

writeIcon('icon', APP_ICON, { scale: 26, backgroundColor: ICON_BACKGROUND_COLOR });
writeIcon('foreground', APP_ICON, { scale: MASKED_ICON_SCALE });
writeIcon('monochrome', convertToSilhouette(APP_ICON), { scale: MASKED_ICON_SCALE });
writeIcon('notification', convertToSilhouette(MASCOT), { size: 96, scale: 4 });
