import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_AVATAR = 380;

/** Returns true when the window, at the user's text size, has no room for an avatar beside a title and an amount. */
export function useIsRowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_AVATAR;
}
