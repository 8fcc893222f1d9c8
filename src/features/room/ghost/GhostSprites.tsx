import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { ROOM_ORIGIN, type Point } from '../../../domain/room/roomGeometry';
import { useLocalization } from '../../../i18n/useLocalization';
import { Touchable } from '../../../ui/Touchable';
import { Anchor } from '../scene/Anchor';
import { Particles } from '../scene/Particles';
import { SpriteAnimation, type AnimationClip } from '../scene/SpriteAnimation';
import { getSpriteLayout, SpriteImage } from '../scene/SpriteImage';
import { useFloatAnimation } from '../scene/useFloatAnimation';
import { getGhostFrames } from '../sprites/sprites';

const FLOAT_CLIP: AnimationClip = { frames: getGhostFrames('float'), frameDurationMs: 420 };

/** In art pixels, by appearance. */
const APPEARANCE_POINTS: Point[] = [
  { x: 180, y: 20 },
  { x: 24, y: 20 },
  { x: 176, y: 154 },
];

/** The touch target stays still and covers the whole of the ghost's drift. */
const TOUCH_BOUNDS = { width: 40, height: 34, offsetX: -20, offsetY: -19 };

const FADE_OUT_ANIMATION: CSSAnimationProperties = {
  animationName: { '50%': { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: 1200,
  animationFillMode: 'forwards',
};

interface GhostProps {
  appearanceNumber: number;
  scale: number;
}

export function FloatingGhost({ appearanceNumber, scale, onPress }: GhostProps & { onPress: () => void }) {
  const { t } = useLocalization();
  const horizontalDrift = useFloatAnimation({ x: -8 * scale, y: 0 }, 2300);
  const verticalDrift = useFloatAnimation({ x: 0, y: -5 * scale }, 900);
  return (
    <Touchable
      label={t('room.ghost.catch')}
      style={getSpriteLayout(TOUCH_BOUNDS, scale, getAppearancePoint(appearanceNumber))}
      onPress={onPress}
    >
      <Anchor point={{ x: -TOUCH_BOUNDS.offsetX, y: -TOUCH_BOUNDS.offsetY }} scale={scale}>
        <Animated.View style={horizontalDrift}>
          <Animated.View style={verticalDrift}>
            <SpriteAnimation clip={FLOAT_CLIP} scale={scale} />
          </Animated.View>
        </Animated.View>
      </Anchor>
    </Touchable>
  );
}

export function CaughtGhost({ appearanceNumber, scale }: GhostProps) {
  return (
    <Anchor point={getAppearancePoint(appearanceNumber)} scale={scale}>
      <Animated.View style={[StyleSheet.absoluteFill, FADE_OUT_ANIMATION]}>
        <SpriteImage sprite={getGhostFrames('caught')[0]} scale={scale} />
      </Animated.View>
      <Particles effect="sparkle" scale={scale} />
    </Anchor>
  );
}

function getAppearancePoint(appearanceNumber: number): Point {
  return APPEARANCE_POINTS[appearanceNumber - 1] ?? ROOM_ORIGIN;
}
