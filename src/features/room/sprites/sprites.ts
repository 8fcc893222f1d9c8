import { CAT_SPRITES } from './generated/cat';
import { EFFECT_SPRITES } from './generated/effect';
import { FURNITURE_SPRITES } from './generated/furniture';
import { GHOST_SPRITES } from './generated/ghost';
import { ROOM_SPRITES } from './generated/room';
import { RUG_SPRITES } from './generated/rug';
import { SEASONAL_SPRITES } from './generated/seasonal';
import { SMALL_ITEM_SPRITES } from './generated/smallItem';
import { WALL_ITEM_SPRITES } from './generated/wallItem';
import type { Sprite, SpriteFrames } from './sprite';
import type { PropId } from '../../../domain/room/propCatalog';
import type { Rotation } from '../../../domain/room/roomGeometry';

export type CatAnimation = keyof typeof CAT_SPRITES;
export type EffectName = keyof typeof EFFECT_SPRITES;

const PROP_SPRITES: Record<PropId, SpriteFrames> = {
  ...FURNITURE_SPRITES,
  ...SMALL_ITEM_SPRITES,
  ...WALL_ITEM_SPRITES,
  ...RUG_SPRITES,
  ...SEASONAL_SPRITES,
};

/** The floor and the wall trim, drawn over the wallpaper. Its anchor is `ROOM_ORIGIN`. */
export const ROOM_SHELL_SPRITE: Sprite = ROOM_SPRITES.shell[0];

/** The anchor is the back corner of the rotated footprint, on the floor, also for a wall item. */
export function getPropSprite(propId: PropId, rotation: Rotation): Sprite {
  const sprite = PROP_SPRITES[propId][rotation];
  if (!sprite) throw new RangeError(`Prop ${propId} has no sprite for rotation ${rotation}`);
  return sprite;
}

/**
 * The anchor is the floor point under the cat. `walkTowards` heads along +y and `walkAway` along -y;
 * mirrored, they head along +x and -x.
 */
export function getCatFrames(animation: CatAnimation): SpriteFrames {
  return CAT_SPRITES[animation];
}

/** The anchor is the centre of the ghost. */
export function getGhostFrames(animation: keyof typeof GHOST_SPRITES): SpriteFrames {
  return GHOST_SPRITES[animation];
}

/** The anchor is the centre of the effect. */
export function getEffectFrames(effect: EffectName): SpriteFrames {
  return EFFECT_SPRITES[effect];
}
