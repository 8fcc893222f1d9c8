// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import shell0 from '../../../../../assets/sprites/room/shell0.png';
import type { SpriteFrames } from '../sprite';

export const ROOM_SPRITES = {
  shell: [{ source: shell0, width: 200, height: 169, offsetX: -100, offsetY: -68 }],
} satisfies Record<string, SpriteFrames>;
