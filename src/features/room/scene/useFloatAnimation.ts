import type { CSSAnimationProperties } from 'react-native-reanimated';

import type { Point } from '../../../domain/room/roomGeometry';
import { useIsMotionEnabled } from '../useIsMotionEnabled';

/** Returns a style that moves a view by `offset` points and back, for as long as motion is enabled. */
export function useFloatAnimation(offset: Point, durationMs: number): CSSAnimationProperties | undefined {
  if (!useIsMotionEnabled()) return undefined;
  return {
    animationName: { to: { transform: [{ translateX: offset.x }, { translateY: offset.y }] } },
    animationDuration: durationMs,
    animationDirection: 'alternate',
    animationTimingFunction: 'ease-in-out',
    animationIterationCount: 'infinite',
  };
}
