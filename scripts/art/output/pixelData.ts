import { compact, uniq } from 'es-toolkit';

import { encodePixelRuns } from '../../../src/features/room/sprites/pixelRuns';
import type { EncodedSprite } from '../../../src/features/room/sprites/spritePixels';
import { SITTING_CAT } from '../characters/catFrames';
import type { Raster } from '../raster';
import type { RenderedModels } from '../renderSprites';

function encodeSprite({ rows, ...bounds }: Raster): EncodedSprite {
  const pixels = rows.flat();
  const palette = uniq(compact(pixels));
  const indices = pixels.map((color) => (color ? palette.indexOf(color) + 1 : 0));
  return { ...bounds, colors: palette.join(' '), runs: encodePixelRuns(indices) };
}

/** Returns the content of `pixels.json`. */
export function createPixelData({ shell, props }: RenderedModels) {
  return {
    shell: encodeSprite(shell),
    cat: encodeSprite(SITTING_CAT),
    props: Object.fromEntries(props.map(({ prop, rotations }) => [prop.id, rotations.map(encodeSprite)])),
  };
}
