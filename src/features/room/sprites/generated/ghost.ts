// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import caught0 from '../../../../../assets/sprites/ghost/caught0.png';
import float0 from '../../../../../assets/sprites/ghost/float0.png';
import float1 from '../../../../../assets/sprites/ghost/float1.png';
import type { SpriteFrames } from '../sprite';

export const GHOST_SPRITES = {
  float: [
    { source: float0, width: 18, height: 14, offsetX: -9, offsetY: -7 },
    { source: float1, width: 18, height: 14, offsetX: -9, offsetY: -7 },
  ],
  caught: [{ source: caught0, width: 18, height: 14, offsetX: -9, offsetY: -7 }],
} satisfies Record<string, SpriteFrames>;
