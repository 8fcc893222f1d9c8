// Renders the definitions in scripts/art to the committed images, sprite modules and widget pixel data.
import { mkdirSync, writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { MASCOT } from './art/characters/catFrames';
import { JELLY } from './art/characters/effects';
import { createPixelData } from './art/output/pixelData';
import { encodePng } from './art/output/png';
import {
  createSpriteModule,
  IMAGE_DIRECTORY,
  listImages,
  MODULE_DIRECTORY,
  SPRITE_SCALE,
} from './art/output/spriteModule';
import { groupSprites, renderModels } from './art/renderSprites';

async function writeModule(fileName: string, source: string): Promise<void> {
  const filepath = `${MODULE_DIRECTORY}/${fileName}`;
  writeFileSync(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

async function generateSprites(): Promise<void> {
  const models = renderModels();
  mkdirSync(MODULE_DIRECTORY, { recursive: true });
  for (const [groupName, group] of Object.entries(groupSprites(models))) {
    mkdirSync(`${IMAGE_DIRECTORY}/${groupName}`, { recursive: true });
    for (const { filePath, raster } of listImages(groupName, group)) {
      writeFileSync(filePath, encodePng(raster, SPRITE_SCALE));
    }
    await writeModule(`${groupName}.ts`, createSpriteModule(groupName, group));
  }
  await writeModule('pixels.json', JSON.stringify(createPixelData(models)));
  writeFileSync(`${IMAGE_DIRECTORY}/cat.png`, encodePng(MASCOT, SPRITE_SCALE));
  writeFileSync(`${IMAGE_DIRECTORY}/jelly.png`, encodePng(JELLY, SPRITE_SCALE));
}

void generateSprites();
