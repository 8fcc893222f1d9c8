import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CAT_CLIPS } from './catClips';
import { useConfirmedPaymentCount } from './useConfirmedPaymentCount';
import { Anchor } from '../scene/Anchor';
import { Particles } from '../scene/Particles';
import { SpriteAnimation } from '../scene/SpriteAnimation';

const SCALE = 2;
const FLOOR_POINT = { x: 10, y: 17 };
const HEAD_POINT = { x: 10, y: 10 };
const CELEBRATION_DURATION_MS = 3600;

/** The cat in the calendar header. It uses CSS animations only, so it sets no timer. */
export function HeaderCat() {
  const { paymentCount, isCelebrating } = useCelebration();
  return (
    <View key={paymentCount} style={styles.cat}>
      <Animated.View style={[StyleSheet.absoluteFill, isCelebrating && createOpacityOverride(0)]}>
        <Anchor point={FLOOR_POINT} scale={SCALE}>
          <SpriteAnimation clip={CAT_CLIPS.idle} scale={SCALE} />
        </Anchor>
      </Animated.View>
      {isCelebrating && (
        <Animated.View
          testID="cat-celebration"
          style={[StyleSheet.absoluteFill, styles.transparent, createOpacityOverride(1)]}
        >
          <Anchor point={HEAD_POINT} scale={SCALE}>
            <Particles effect="coin" scale={SCALE * 0.75} />
          </Anchor>
          <Anchor point={FLOOR_POINT} scale={SCALE}>
            <SpriteAnimation clip={CAT_CLIPS.celebrate} scale={SCALE} />
          </Anchor>
        </Animated.View>
      )}
    </View>
  );
}

/** A payment that is confirmed on another screen is celebrated once, when this screen is focused again. */
function useCelebration() {
  const paymentCount = useConfirmedPaymentCount();
  const isFocused = useIsFocused();
  const [celebration, setCelebration] = useState({ paymentCount, isCelebrating: false });
  if (isFocused && paymentCount !== celebration.paymentCount) {
    setCelebration({ paymentCount, isCelebrating: paymentCount > celebration.paymentCount });
  } else if (!isFocused && celebration.isCelebrating) {
    setCelebration({ ...celebration, isCelebrating: false });
  }
  return celebration;
}

/** Holds a view at `opacity` for the length of a celebration. */
function createOpacityOverride(opacity: number) {
  return {
    animationName: { from: { opacity }, to: { opacity } },
    animationDuration: CELEBRATION_DURATION_MS,
  };
}

const styles = StyleSheet.create({
  cat: { width: 24 * SCALE, height: 20 * SCALE },
  transparent: { opacity: 0 },
});
