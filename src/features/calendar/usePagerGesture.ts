import { useLayoutEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
/** A release turns the page when its velocity would carry it past a third of a page in this time. */
const PROJECTION_SECONDS = 0.25;
const SETTLE_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

interface PagerGestureOptions {
  pageIndex: number;
  pageWidth: number;
  onPageChange: (pageIndex: number) => void;
}

/** Moves a row of pages with the finger on the UI thread. `isSwiping` is true until the row has settled. */
export function usePagerGesture({ pageIndex, pageWidth, onPageChange }: PagerGestureOptions) {
  const [isSwiping, setIsSwiping] = useState(false);
  /** The fractional index of the page at the left edge. */
  const position = useSharedValue(pageIndex);
  const targetIndex = useSharedValue(pageIndex);

  useLayoutEffect(() => {
    if (isSwiping) return;
    position.set(pageIndex);
    targetIndex.set(pageIndex);
  }, [isSwiping, pageIndex, position, targetIndex]);

  const gesture = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({ changeX }) => {
      position.set(position.get() - changeX / pageWidth);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const projectedDistance = translationX + velocityX * PROJECTION_SECONDS;
      if (!canceled && Math.abs(projectedDistance) > pageWidth / 3) {
        targetIndex.set(targetIndex.get() - Math.sign(projectedDistance));
        scheduleOnRN(onPageChange, targetIndex.get());
      }
      position.set(
        withTiming(targetIndex.get(), SETTLE_ANIMATION, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    },
  });

  return { gesture, position, isSwiping };
}
