import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../../domain/room/roomGeometry';

/** Positions absolute `children` around `point`, which is in art pixels. */
export function Anchor({ point, scale, children }: PropsWithChildren<{ point: Point; scale: number }>) {
  return <View style={[styles.anchor, { left: point.x * scale, top: point.y * scale }]}>{children}</View>;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', pointerEvents: 'none' },
});
