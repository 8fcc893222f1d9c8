// Replaces the native side of third-party libraries. The app's own modules are never mocked.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import type { PropsWithChildren } from 'react';

// echarts reads `navigator` when it loads, and Node 20 does not define it.
globalThis.navigator ??= { product: 'ReactNative' } as Navigator;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The native sheet drops presses under the Jest presets.
jest.mock('@expo/ui', () => {
  const { View } = jest.requireActual('react-native');
  return {
    BottomSheet: ({ isPresented, children }: PropsWithChildren<{ isPresented: boolean }>) =>
      isPresented ? <View testID="bottom-sheet">{children}</View> : null,
    RNHostView: ({ children }: PropsWithChildren) => children,
  };
});
