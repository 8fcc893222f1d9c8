import { Image } from 'expo-image';

import jellySprite from '../../assets/sprites/jelly.png';

export function JellyIcon({ size = 16 }: { size?: number }) {
  return (
    <Image aria-hidden source={jellySprite} contentFit="contain" style={{ width: size, height: size }} />
  );
}
