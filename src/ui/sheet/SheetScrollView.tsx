import { useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { FOCUSED_FIELD_MARGIN, SCREEN_MARGIN } from '../theme/tokens';

/** The scrolling part of a `SheetPanel`. When the keyboard shortens it, the focused input stays in view. */
export function SheetScrollView({
  isKeyboardVisible,
  children,
}: PropsWithChildren<{ isKeyboardVisible: boolean }>) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    const visibleHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top + height + FOCUSED_FIELD_MARGIN - visibleHeight),
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingVertical: 8, paddingHorizontal: SCREEN_MARGIN },
});
