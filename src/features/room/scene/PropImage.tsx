import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpriteImage } from './SpriteImage';
import type { PlacedProp } from '../../../domain/room/placement';
import { projectCell } from '../../../domain/room/roomGeometry';
import { getPropSprite } from '../sprites/sprites';

interface PropImageProps extends PlacedProp {
  scale: number;
  zIndex?: number;
  isDimmed?: boolean;
}

export const PropImage = memo(function PropImage({
  propId,
  x,
  y,
  rotation,
  scale,
  zIndex,
  isDimmed,
}: PropImageProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { zIndex }, isDimmed && styles.dimmed]}>
      <SpriteImage sprite={getPropSprite(propId, rotation)} scale={scale} anchor={projectCell(x, y)} />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  dimmed: { opacity: 0.3 },
});
