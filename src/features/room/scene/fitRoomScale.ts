import { PixelRatio } from 'react-native';

/** The smallest fraction of the available size that the room may shrink to for the sake of whole pixels. */
const MIN_FILL_RATIO = 0.85;

/** Returns the points per art pixel, at most `maxScale`, as a whole number of device pixels where possible. */
export function fitRoomScale(maxScale: number): number {
  const wholePixelScale = Math.floor(maxScale * PixelRatio.get()) / PixelRatio.get();
  return wholePixelScale >= maxScale * MIN_FILL_RATIO ? wholePixelScale : maxScale;
}
