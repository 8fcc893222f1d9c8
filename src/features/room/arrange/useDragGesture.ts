import { usePanGesture, type PanGestureConfig, type PanGestureEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DragController } from './useDragController';
import type { Point } from '../../../domain/room/roomGeometry';

/** Tracks the finger on the UI thread. `onStart` gets the window point that the finger first touched. */
export function useDragGesture(
  { pointer, finishDrag }: DragController,
  onStart: (windowPoint: Point) => void,
  activationConfig: PanGestureConfig,
) {
  const hasTouchDragged = useSharedValue(false);

  function trackPointer(event: PanGestureEvent): void {
    'worklet';
    pointer.set({ x: event.absoluteX, y: event.absoluteY });
  }

  function beginTouch(event: PanGestureEvent): void {
    'worklet';
    hasTouchDragged.set(false);
    trackPointer(event);
  }

  function activateDrag(event: PanGestureEvent): void {
    'worklet';
    hasTouchDragged.set(true);
    scheduleOnRN(onStart, pointer.get());
    trackPointer(event);
  }

  function deactivateDrag({ canceled }: { canceled: boolean }): void {
    'worklet';
    scheduleOnRN(finishDrag, canceled ? null : pointer.get());
  }

  /** A function, because the Worklets Babel plugin rejects a spread in an object passed to a gesture hook. */
  function createConfig(): PanGestureConfig {
    return {
      ...activationConfig,
      maxPointers: 1,
      onBegin: beginTouch,
      onActivate: activateDrag,
      onUpdate: trackPointer,
      onDeactivate: deactivateDrag,
    };
  }

  return { gesture: usePanGesture(createConfig()), hasTouchDragged };
}
