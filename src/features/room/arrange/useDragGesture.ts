import { usePanGesture, type PanGestureConfig, type PanGestureEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DragController } from './useDragController';
import type { Point } from '../../../domain/room/roomGeometry';

/** Tracks the finger on the UI thread. `onStart` gets the window point that the finger first touched. */
export function useDragGesture(
  { pointer, finishDrag }: DragController,
  onStart: (windowPoint: Point) => void,
  config: PanGestureConfig,
) {
  const hasTouchDragged = useSharedValue(false);

  function trackPointer(event: PanGestureEvent): void {
    'worklet';
    pointer.set({ x: event.absoluteX, y: event.absoluteY });
  }

  const dragConfig: PanGestureConfig = {
    maxPointers: 1,
    onBegin: (event) => {
      'worklet';
      hasTouchDragged.set(false);
      trackPointer(event);
    },
    onActivate: (event) => {
      'worklet';
      hasTouchDragged.set(true);
      scheduleOnRN(onStart, pointer.get());
      trackPointer(event);
    },
    onUpdate: trackPointer,
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(finishDrag, event.canceled ? null : pointer.get());
    },
  };

  // The Worklets Babel plugin rejects a spread in a gesture hook's argument.
  const gesture = usePanGesture(Object.assign(dragConfig, config));
  return { gesture, hasTouchDragged };
}
