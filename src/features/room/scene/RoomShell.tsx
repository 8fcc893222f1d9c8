import { memo } from 'react';
import { Path } from 'react-native-svg';

import { createWallPaths } from './createWallPaths';
import { RoomSvg } from './RoomSvg';
import { SpriteImage } from './SpriteImage';
import { ROOM_ORIGIN } from '../../../domain/room/roomGeometry';
import type { WallpaperPixels } from '../../../domain/room/wallpaper';
import { ROOM_SHELL_SPRITE } from '../sprites/sprites';

/** The papered walls and the floor. */
export const RoomShell = memo(function RoomShell({
  pixels,
  scale,
}: {
  pixels: WallpaperPixels;
  scale: number;
}) {
  return (
    <>
      <RoomSvg scale={scale}>
        {Object.entries(createWallPaths(pixels)).map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </RoomSvg>
      <SpriteImage sprite={ROOM_SHELL_SPRITE} scale={scale} anchor={ROOM_ORIGIN} />
    </>
  );
});
