import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Sprite } from './sprites/sprite';

interface SpriteThumbnailProps {
  sprite: Sprite;
  width: number;
  height: number;
  /** The most points per art pixel, which keeps a small sprite from looking larger than a big one. */
  maxScale?: number;
}

export function SpriteThumbnail({ sprite, width, height, maxScale = 2 }: SpriteThumbnailProps) {
  const scale = Math.min(maxScale, width / sprite.width, height / sprite.height);
  return (
    <View aria-hidden style={[styles.thumbnail, { width, height }]}>
      <Image source={sprite.source} style={{ width: sprite.width * scale, height: sprite.height * scale }} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
