import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { DragController } from './arrange/useDragController';
import { useDragGesture } from './arrange/useDragGesture';
import { getRoomSize } from './scene/RoomSvg';
import type { Point } from '../../domain/room/roomGeometry';

interface RoomTouchSurfaceProps {
  scale: number;
  dragController: DragController;
  isDragEnabled: boolean;
  /** `point` is in art pixels. */
  onTap: (point: Point) => void;
}

/** One surface under the whole scene, because the props' rectangular images overlap each other. */
export function RoomTouchSurface({ scale, dragController, isDragEnabled, onTap }: RoomTouchSurfaceProps) {
  const { gesture: dragGesture } = useDragGesture(dragController, dragController.startRoomDrag, {
    enabled: isDragEnabled,
    minDistance: 6,
  });
  const tapGesture = useTapGesture({
    onActivate: (event) => {
      'worklet';
      scheduleOnRN(onTap, { x: event.x / scale, y: event.y / scale });
    },
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={getRoomSize(scale)} />
      </GestureDetector>
    </View>
  );
}
