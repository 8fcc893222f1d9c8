// Sprites as plain data, for the widget: a phone has no canvas and no PNG decoder to compose the room with.
import pixelData from './generated/pixels.json';
import { decodePixelRuns } from './pixelRuns';
import type { SpriteBounds } from './sprite';
import type { PropId } from '../../../domain/room/propCatalog';
import type { Rotation } from '../../../domain/room/roomGeometry';

export interface SpritePixels extends SpriteBounds {
  /** `#rrggbb` colours. */
  palette: string[];
  /** One per art pixel, row by row. Index 0 is transparent, and index n is `palette[n - 1]`. */
  indices: Uint8Array;
}

export interface EncodedSprite extends SpriteBounds {
  /** The palette, separated by spaces. */
  colors: string;
  runs: string;
}

function decodeSprite({ colors, runs, ...bounds }: EncodedSprite): SpritePixels {
  return { ...bounds, palette: colors.split(' '), indices: decodePixelRuns(runs) };
}

export function getPropPixels(propId: PropId, rotation: Rotation): SpritePixels {
  const sprite = pixelData.props[propId][rotation];
  if (!sprite) throw new RangeError(`Prop ${propId} has no pixels for rotation ${rotation}`);
  return decodeSprite(sprite);
}

export function getRoomShellPixels(): SpritePixels {
  return decodeSprite(pixelData.shell);
}

export function getCatPixels(): SpritePixels {
  return decodeSprite(pixelData.cat);
}
