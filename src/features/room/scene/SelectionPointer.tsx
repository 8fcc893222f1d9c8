import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Anchor } from './Anchor';
import { OUTLINE_COLORS } from './PlacementOutline';
import { getSpriteCenter } from './propGeometry';
import { useFloatAnimation } from './useFloatAnimation';
import type { PlacedProp } from '../../../domain/room/placement';
import { getPropSprite } from '../sprites/sprites';

const POINTER_SIZE = 20;

/** An arrowhead above `placedProp`, which shows the selection even when furniture hides the prop. */
export function SelectionPointer({ placedProp, scale }: { placedProp: PlacedProp; scale: number }) {
  const floatAnimation = useFloatAnimation({ x: 0, y: -5 }, 550);
  const { x, y } = getSpriteCenter(placedProp);
  const { height } = getPropSprite(placedProp.propId, placedProp.rotation);
  return (
    <Anchor point={{ x, y: y - height / 2 }} scale={scale}>
      <Animated.View style={[styles.pointer, floatAnimation]}>
        <Svg width={POINTER_SIZE} height={POINTER_SIZE}>
          <Path
            d="M2 6h16l-8 12z"
            fill={OUTLINE_COLORS.selected}
            stroke="white"
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </Anchor>
  );
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute', left: -POINTER_SIZE / 2, top: -POINTER_SIZE },
});
