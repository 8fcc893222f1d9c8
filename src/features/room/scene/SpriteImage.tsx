import { Image } from 'expo-image';

import type { Point } from '../../../domain/room/roomGeometry';
import type { Sprite, SpriteBounds } from '../sprites/sprite';

const ZERO_POINT: Point = { x: 0, y: 0 };

interface SpriteImageProps {
  sprite: Sprite;
  /** Points per art pixel. */
  scale: number;
  /** In art pixels from the parent's top left corner. */
  anchor?: Point;
}

export function SpriteImage({ sprite, scale, anchor }: SpriteImageProps) {
  return (
    <Image
      aria-hidden
      source={sprite.source}
      contentFit="fill"
      loading="eager"
      style={getSpriteLayout(sprite, scale, anchor)}
    />
  );
}

export function getSpriteLayout(bounds: SpriteBounds, scale: number, anchor = ZERO_POINT) {
  return {
    position: 'absolute',
    left: (anchor.x + bounds.offsetX) * scale,
    top: (anchor.y + bounds.offsetY) * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  } as const;
}
