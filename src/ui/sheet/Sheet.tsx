import { BottomSheet, RNHostView } from '@expo/ui';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useColors } from '../theme/useColors';
import { createToastRestorer } from '../toast/showToast';
import { ToastHost } from '../toast/ToastHost';

interface SheetProps {
  /** A `SheetPanel`, or a falsy value to close the sheet. */
  children: ReactNode;
  onClose: () => void;
}

/**
 * The platform's bottom sheet. A screen renders one and swaps its panel, because iOS cannot present a
 * sheet while another is closing. The sheet is its own window, so it has its own gesture root and toasts.
 */
export function Sheet({ children, onClose }: SheetProps) {
  const colors = useColors();
  const windowWidth = useWindowDimensions().width;
  const isScreenFocused = useIsFocused();
  const isPresented = Boolean(children);
  const { panel, presentationCount } = useLatestPanel(children);

  useEffect(() => {
    if (isPresented && !isScreenFocused) onClose();
  }, [isPresented, isScreenFocused, onClose]);

  return (
    <BottomSheet
      // Android's sheet stays hidden when it is presented again during its closing animation.
      key={Platform.OS === 'android' ? presentationCount : undefined}
      isPresented={isPresented}
      contentPadding={0}
      containerColor={colors.background}
      onDismiss={onClose}
    >
      <RNHostView matchContents={{ vertical: true }}>
        {/* The first layout runs before the native sheet reports its width, so `maxWidth` bounds it. */}
        <GestureHandlerRootView key={presentationCount} style={{ maxWidth: windowWidth }}>
          <View style={isPresented ? undefined : styles.closingPanel} collapsable={false}>
            {panel}
          </View>
          {isPresented && <SheetToastHost />}
        </GestureHandlerRootView>
      </RNHostView>
    </BottomSheet>
  );
}

/** Hands its toast to the screen's host when the sheet closes, so that a confirmation or Undo is not lost. */
function SheetToastHost() {
  useEffect(() => createToastRestorer(), []);
  return <ToastHost topOffset={8} />;
}

/** Keeps the last panel during the closing animation. `presentationCount` resets its state at each opening. */
function useLatestPanel(children: ReactNode) {
  const [latest, setLatest] = useState({ children, panel: children, presentationCount: 0 });
  if (children !== latest.children) {
    const isOpening = Boolean(children) && !latest.children;
    setLatest({
      children,
      panel: children || latest.panel,
      presentationCount: latest.presentationCount + Number(isOpening),
    });
  }
  return latest;
}

const styles = StyleSheet.create({
  // A second tap during the closing animation would repeat the panel's action.
  closingPanel: { pointerEvents: 'none' },
});
