// After a change in scripts/art, `npm run generate:sprites` makes these tests pass again.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { createPixelData } from './output/pixelData';
import { encodeRgba } from './output/png';
import { IMAGE_DIRECTORY, listImages, SPRITE_SCALE } from './output/spriteModule';
import type { Raster } from './raster';
import { groupSprites, renderModels } from './renderSprites';
import committedPixelData from '../../src/features/room/sprites/generated/pixels.json';
import { getRoomShellPixels } from '../../src/features/room/sprites/spritePixels';

const models = renderModels();

/** Compares decoded pixels, because compressed bytes differ between zlib versions. */
function hasSamePixels(filePath: string, raster: Raster): boolean {
  return PNG.sync.read(readFileSync(filePath)).data.equals(encodeRgba(raster, SPRITE_SCALE));
}

test('the committed pixel data matches the definitions', () => {
  expect(committedPixelData).toEqual(createPixelData(models));
});

test('the committed pixel data decodes to the rendered colours', () => {
  const { indices, palette } = getRoomShellPixels();

  expect(Array.from(indices, (index) => palette[index - 1])).toEqual(models.shell.rows.flat());
});

describe.each(Object.entries(groupSprites(models)))('the committed %s images', (groupName, group) => {
  const images = listImages(groupName, group);

  test('match the definitions', () => {
    const stalePaths = images
      .filter(({ filePath, raster }) => !hasSamePixels(filePath, raster))
      .map(({ filePath }) => filePath);

    expect(stalePaths).toEqual([]);
  });

  test('include no file without a definition', () => {
    const fileNames = readdirSync(path.join(IMAGE_DIRECTORY, groupName)).filter((name) =>
      name.endsWith('.png'),
    );

    expect(new Set(fileNames)).toEqual(new Set(images.map(({ filePath }) => path.basename(filePath))));
  });
});
