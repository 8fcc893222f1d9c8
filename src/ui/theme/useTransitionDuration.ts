import { useReducedMotion } from 'react-native-reanimated';

/** Returns the milliseconds of a short CSS transition, and 0 when the user prefers reduced motion. */
export function useTransitionDuration(): number {
  return useReducedMotion() ? 0 : 180;
}
