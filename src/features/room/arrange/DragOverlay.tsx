import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findTargetIndex, type PropDrag } from './propDrag';
import { projectCell, type Point } from '../../../domain/room/roomGeometry';
import { useServices } from '../../../services/services';
import { RADII } from '../../../ui/theme/tokens';
import { OUTLINE_COLORS, PlacementOutline } from '../scene/PlacementOutline';
import { getDragHandle } from '../scene/propGeometry';
import { SpriteImage } from '../scene/SpriteImage';
import { getPropSprite } from '../sprites/sprites';
import type { RoomViewport } from '../useRoomViewport';

interface DragOverlayProps {
  drag: PropDrag;
  pointer: SharedValue<Point>;
  viewport: RoomViewport;
}

/** The prop follows the finger on the UI thread. React renders only when the target changes. */
export function DragOverlay({ drag, pointer, viewport }: DragOverlayProps) {
  const { scale, roomLeft, roomTop } = viewport;
  const { propId, handleOffset } = drag;
  const target = drag.targets[useTargetIndex({ drag, pointer, viewport })];
  const isBlocked = target?.isValid === false;
  const rotation = target?.placedProp.rotation ?? drag.rotation;
  const origin = projectCell(0, 0);
  const handle = getDragHandle({ propId, x: 0, y: 0, rotation });

  const handleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x + handleOffset.x * scale },
      { translateY: pointer.get().y + handleOffset.y * scale },
    ],
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={{ left: roomLeft, top: roomTop }}>
        {target && (
          <PlacementOutline
            placedProp={target.placedProp}
            status={isBlocked ? 'blocked' : 'valid'}
            scale={scale}
          />
        )}
      </View>
      <Animated.View style={[styles.handle, handleStyle]}>
        <SpriteImage
          sprite={getPropSprite(propId, rotation)}
          scale={scale}
          anchor={{ x: origin.x - handle.x, y: origin.y - handle.y }}
        />
        {isBlocked && (
          <View style={styles.blockedBadge}>
            <Ban size={16} color="white" />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

function useTargetIndex({ drag, pointer, viewport }: DragOverlayProps): number {
  const { haptics } = useServices();
  const [targetIndex, setTargetIndex] = useState(-1);

  function handleTargetChange(nextIndex: number): void {
    haptics.playSelection();
    setTargetIndex(nextIndex);
  }

  useAnimatedReaction(
    () => findTargetIndex(drag, viewport, pointer.get()),
    (nextIndex, previousIndex) => {
      if (nextIndex !== previousIndex) scheduleOnRN(handleTargetChange, nextIndex);
    },
  );
  return targetIndex;
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  // The negative `top` lifts the prop off its target, so that the outline shows under it.
  handle: { position: 'absolute', left: 0, top: -8 },
  blockedBadge: {
    position: 'absolute',
    left: 10,
    top: -36,
    width: 24,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: OUTLINE_COLORS.blocked,
  },
});
