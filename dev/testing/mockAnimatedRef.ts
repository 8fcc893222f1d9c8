import { useState } from 'react';

/**
 * Reanimated's `useAnimatedRef` returns a function, which react-native-reorderable-list calls. The mock that
 * `renderRouter` installs returns a plain object.
 */
export function mockAnimatedRef(): void {
  jest.requireMock('react-native-reanimated').useAnimatedRef = function useAnimatedRef() {
    return useState(() => Object.assign(jest.fn(), { current: null }))[0];
  };
}
