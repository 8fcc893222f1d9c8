import { useWindowDimensions } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 80;

export interface PhotoGestureHandlers {
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onStep: (step: number) => void;
  onDismiss: () => void;
}

/** Pinch or double-tap to zoom, and drag a zoomed photo. Otherwise swipe sideways to step, or down to dismiss. */
export function usePhotoGestures({ onStep, onDismiss }: PhotoGestureHandlers) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateToScale(targetScale: number) {
    'worklet';
    const overflowRatio = (targetScale - 1) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflowRatio, width * overflowRatio)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflowRatio, height * overflowRatio)));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(scale.get() * scaleChange),
    onDeactivate: () => animateToScale(clamp(scale.get(), 1, MAX_SCALE)),
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MIN_SWIPE_DISTANCE / 2,
    onActivate: () => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE),
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    },
    onDeactivate: ({ translationX, translationY }) => {
      const isZoomed = scale.get() !== 1;
      const distanceX = Math.abs(translationX);
      animateToScale(clamp(scale.get(), 1, MAX_SCALE));
      if (isZoomed || Math.max(distanceX, translationY) < MIN_SWIPE_DISTANCE) return;
      if (translationY > distanceX) scheduleOnRN(onDismiss);
      else scheduleOnRN(onStep, -Math.sign(translationX));
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), animatedStyle };
}
