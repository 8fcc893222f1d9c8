import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { ROOM_HEIGHT, ROOM_WIDTH } from '../../../domain/room/roomGeometry';

export function getRoomSize(scale: number) {
  return { width: ROOM_WIDTH * scale, height: ROOM_HEIGHT * scale };
}

/** A vector layer over the whole room, whose units are art pixels. */
export function RoomSvg({ scale, children }: PropsWithChildren<{ scale: number }>) {
  return (
    <Svg {...getRoomSize(scale)} viewBox={`0 0 ${ROOM_WIDTH} ${ROOM_HEIGHT}`} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
