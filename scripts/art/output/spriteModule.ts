import path from 'node:path';

import { constantCase } from 'es-toolkit';

import type { Raster } from '../raster';
import type { SpriteGroup } from '../renderSprites';

export const IMAGE_DIRECTORY = 'assets/sprites';
export const MODULE_DIRECTORY = 'src/features/room/sprites/generated';

/** expo-image cannot scale by nearest neighbour, so images ship larger than they are ever drawn. */
export const SPRITE_SCALE = 8;

interface SpriteImage {
  identifier: string;
  filePath: string;
  raster: Raster;
}

export function listImages(groupName: string, group: SpriteGroup): SpriteImage[] {
  return Object.entries(group).flatMap(([name, rasters]) =>
    rasters.map((raster, index) => ({
      identifier: `${name}${index}`,
      filePath: `${IMAGE_DIRECTORY}/${groupName}/${name}${index}.png`,
      raster,
    })),
  );
}

/** Returns the unformatted TypeScript source that imports the images of `group`. */
export function createSpriteModule(groupName: string, group: SpriteGroup): string {
  const imports = listImages(groupName, group)
    .sort((first, second) => first.identifier.localeCompare(second.identifier, 'en'))
    .map(
      ({ identifier, filePath }) =>
        `import ${identifier} from '${path.posix.relative(MODULE_DIRECTORY, filePath)}';`,
    );
  const properties = Object.entries(group).map(([name, rasters]) => {
    const sprites = rasters.map(
      ({ width, height, offsetX, offsetY }, index) =>
        `{ source: ${name}${index}, width: ${width}, height: ${height}, offsetX: ${offsetX}, offsetY: ${offsetY} }`,
    );
    return `${name}: [${sprites.join(', ')}],`;
  });
  return [
    '// Generated from scripts/art by `npm run generate:sprites`. Do not edit.',
    ...imports,
    "import type { SpriteFrames } from '../sprite';",
    '',
    `export const ${constantCase(groupName)}_SPRITES = {`,
    ...properties,
    '} satisfies Record<string, SpriteFrames>;',
  ].join('\n');
}
