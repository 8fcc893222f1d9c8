import { memo } from 'react';
import Animated from 'react-native-reanimated';

import { SpriteAnimation } from './SpriteAnimation';
import type { Point } from '../../../domain/room/roomGeometry';
import { getEffectFrames, type EffectName } from '../sprites/sprites';
import { useIsMotionEnabled } from '../useIsMotionEnabled';

interface Emitter {
  /** Where each particle ends, in art pixels from the emitter. */
  endPoints: Point[];
  durationMs: number;
  iterationCount: number | 'infinite';
}

const FRAME_DURATION_MS = 120;
const STAGGER_MS = 140;
const FAN = [
  { x: -22, y: -8 },
  { x: 22, y: -10 },
  { x: -26, y: 2 },
  { x: 27, y: 1 },
];

const EMITTERS: Record<EffectName, Emitter> = {
  heart: { endPoints: FAN.slice(0, 3), durationMs: 1100, iterationCount: 2 },
  coin: { endPoints: FAN, durationMs: 900, iterationCount: 3 },
  sparkle: { endPoints: FAN, durationMs: 700, iterationCount: 2 },
  zzz: { endPoints: [{ x: 6, y: -14 }], durationMs: 2800, iterationCount: 'infinite' },
};

/** Sprites that fly out from the parent's top left corner and fade. */
export const Particles = memo(function Particles({ effect, scale }: { effect: EffectName; scale: number }) {
  if (!useIsMotionEnabled()) return null;
  const { endPoints, durationMs, iterationCount } = EMITTERS[effect];
  const clip = { frames: getEffectFrames(effect), frameDurationMs: FRAME_DURATION_MS };

  return endPoints.map(({ x, y }, index) => (
    <Animated.View
      key={index}
      style={{
        position: 'absolute',
        transform: [{ translateX: x * scale }, { translateY: y * scale }],
        animationName: {
          from: { opacity: 0, transform: [{ translateX: 0 }, { translateY: 0 }] },
          '20%, 75%': { opacity: 1 },
          to: { opacity: 0 },
        },
        animationDuration: durationMs,
        animationDelay: index * STAGGER_MS,
        animationIterationCount: iterationCount,
        animationTimingFunction: 'ease-out',
        animationFillMode: 'both',
      }}
    >
      <SpriteAnimation clip={clip} scale={scale} />
    </Animated.View>
  ));
});
