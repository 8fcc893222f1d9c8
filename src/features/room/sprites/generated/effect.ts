// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import coin0 from '../../../../../assets/sprites/effect/coin0.png';
import coin1 from '../../../../../assets/sprites/effect/coin1.png';
import coin2 from '../../../../../assets/sprites/effect/coin2.png';
import coin3 from '../../../../../assets/sprites/effect/coin3.png';
import heart0 from '../../../../../assets/sprites/effect/heart0.png';
import sparkle0 from '../../../../../assets/sprites/effect/sparkle0.png';
import sparkle1 from '../../../../../assets/sprites/effect/sparkle1.png';
import zzz0 from '../../../../../assets/sprites/effect/zzz0.png';
import type { SpriteFrames } from '../sprite';

export const EFFECT_SPRITES = {
  heart: [{ source: heart0, width: 9, height: 8, offsetX: -4, offsetY: -4 }],
  coin: [
    { source: coin0, width: 9, height: 9, offsetX: -4, offsetY: -4 },
    { source: coin1, width: 9, height: 9, offsetX: -4, offsetY: -4 },
    { source: coin2, width: 9, height: 9, offsetX: -4, offsetY: -4 },
    { source: coin3, width: 9, height: 9, offsetX: -4, offsetY: -4 },
  ],
  zzz: [{ source: zzz0, width: 11, height: 8, offsetX: -5, offsetY: -4 }],
  sparkle: [
    { source: sparkle0, width: 7, height: 7, offsetX: -3, offsetY: -3 },
    { source: sparkle1, width: 7, height: 7, offsetX: -3, offsetY: -3 },
  ],
} satisfies Record<string, SpriteFrames>;
