import { useIsFocused } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** False while another screen is on top, and when the user prefers reduced motion. */
export function useIsMotionEnabled(): boolean {
  const isMotionReduced = useReducedMotion();
  return useIsFocused() && !isMotionReduced;
}
