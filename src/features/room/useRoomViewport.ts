import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitRoomScale } from './scene/fitRoomScale';
import { ROOM_HEIGHT, ROOM_WIDTH, type Point } from '../../domain/room/roomGeometry';

export const ROOM_HEADER_HEIGHT = 74;
const MIN_PANEL_HEIGHT = 244;
const MAX_PANEL_HEIGHT = 352;
const MIN_ROOM_MARGIN = 6;

/** In points from the top left of the window, which is where gestures report `absoluteX` and `absoluteY` from. */
export interface RoomViewport {
  /** Points per art pixel. */
  scale: number;
  roomLeft: number;
  roomTop: number;
  /** The space above and below the room. */
  roomMargin: number;
  panelTop: number;
  /** Without the bottom safe area. */
  panelHeight: number;
}

/** Divides the window between the room and the panel, with no measuring, so that the first frame is final. */
export function useRoomViewport(): RoomViewport {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const headerBottom = insets.top + ROOM_HEADER_HEIGHT;
  const sharedHeight = height - headerBottom - insets.bottom;
  const maxHeight = sharedHeight - MIN_PANEL_HEIGHT;
  const scale = fitRoomScale(
    Math.min((width - 2 * MIN_ROOM_MARGIN) / ROOM_WIDTH, (maxHeight - 2 * MIN_ROOM_MARGIN) / ROOM_HEIGHT),
  );
  const roomMargin = Math.max(
    MIN_ROOM_MARGIN,
    Math.floor((sharedHeight - MAX_PANEL_HEIGHT - ROOM_HEIGHT * scale) / 2),
  );
  const panelTop = headerBottom + ROOM_HEIGHT * scale + 2 * roomMargin;
  return {
    scale,
    roomLeft: (width - ROOM_WIDTH * scale) / 2,
    roomTop: headerBottom + roomMargin,
    roomMargin,
    panelTop,
    panelHeight: height - panelTop - insets.bottom,
  };
}

/** Converts `windowPoint` to art pixels on the room's canvas. */
export function convertToRoomPoint(viewport: RoomViewport, windowPoint: Point): Point {
  'worklet';
  return {
    x: (windowPoint.x - viewport.roomLeft) / viewport.scale,
    y: (windowPoint.y - viewport.roomTop) / viewport.scale,
  };
}
