// Prints, as a JSON array, the committed sprite files that differ from the definitions in scripts/art or have none.
import { readdirSync, readFileSync } from 'node:fs';

import { difference, isEqual } from 'es-toolkit';
import { PNG } from 'pngjs';

import { createPixelData } from './art/output/pixelData';
import { encodeRgba } from './art/output/png';
import { IMAGE_DIRECTORY, listImages, MODULE_DIRECTORY, SPRITE_SCALE } from './art/output/spriteModule';
import type { Raster } from './art/raster';
import { groupSprites, renderModels, type SpriteGroup } from './art/renderSprites';

const PIXEL_DATA_PATH = `${MODULE_DIRECTORY}/pixels.json`;

/** Compares decoded pixels, because compressed bytes differ between zlib versions. */
function hasSamePixels(filePath: string, raster: Raster): boolean {
  return PNG.sync.read(readFileSync(filePath)).data.equals(encodeRgba(raster, SPRITE_SCALE));
}

function listStaleImagePaths(groupName: string, group: SpriteGroup): string[] {
  const directory = `${IMAGE_DIRECTORY}/${groupName}`;
  const committedPaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.png'))
    .map((fileName) => `${directory}/${fileName}`);
  const currentPaths = listImages(groupName, group)
    .filter(({ filePath, raster }) => hasSamePixels(filePath, raster))
    .map(({ filePath }) => filePath);
  return difference(committedPaths, currentPaths);
}

function listStalePaths(): string[] {
  const models = renderModels();
  const imagePaths = Object.entries(groupSprites(models)).flatMap(([groupName, group]) =>
    listStaleImagePaths(groupName, group),
  );
  const isPixelDataCurrent = isEqual(
    JSON.parse(readFileSync(PIXEL_DATA_PATH, 'utf8')),
    createPixelData(models),
  );
  return isPixelDataCurrent ? imagePaths : [...imagePaths, PIXEL_DATA_PATH];
}

console.log(JSON.stringify(listStalePaths()));
