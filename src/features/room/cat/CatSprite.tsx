import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { ALL_CAT_FRAMES } from './catClips';
import { STEP_DURATION_MS } from './useCatRoute';
import type { RoomCat } from './useRoomCat';
import { useLocalization } from '../../../i18n/useLocalization';
import { Touchable } from '../../../ui/Touchable';
import { Anchor } from '../scene/Anchor';
import { SpriteAnimation } from '../scene/SpriteAnimation';
import { getSpriteLayout } from '../scene/SpriteImage';
import { useIsMotionEnabled } from '../useIsMotionEnabled';

interface CatSpriteProps {
  cat: RoomCat;
  catName: string | null;
  scale: number;
  /** When false, touches reach the props behind the cat. */
  isTouchable: boolean;
}

export function CatSprite({ cat, catName, scale, isTouchable }: CatSpriteProps) {
  const { t } = useLocalization();
  const isMotionEnabled = useIsMotionEnabled();
  const [bounds] = cat.clip.frames;
  const name = catName ?? t('room.cat.defaultName');
  return (
    <Animated.View
      style={[
        getSpriteLayout(bounds, scale),
        {
          transform: [{ translateX: cat.point.x * scale }, { translateY: cat.point.y * scale }],
          transitionProperty: 'transform',
          transitionDuration: isMotionEnabled ? STEP_DURATION_MS : 0,
          transitionTimingFunction: 'linear',
        },
        !isTouchable && styles.untouchable,
      ]}
    >
      <Touchable
        label={t(cat.isAsleep ? 'room.cat.wake' : 'room.cat.stroke', { name })}
        hitSlop={6}
        style={[StyleSheet.absoluteFill, cat.isMirrored && styles.mirrored]}
        onPress={cat.handlePress}
      >
        <Anchor point={{ x: -bounds.offsetX, y: -bounds.offsetY }} scale={scale}>
          <SpriteAnimation clip={cat.clip} scale={scale} preloadedFrames={ALL_CAT_FRAMES} />
        </Anchor>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  untouchable: { pointerEvents: 'none' },
});
