import { useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FOCUSED_FIELD_MARGIN, SCREEN_MARGIN } from '../theme/tokens';

interface StackScreenProps extends StackHeaderProps {
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  scrollViewRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
}

/** A pushed screen: a header, content that scrolls the focused field clear of the keyboard, and a footer. */
export function StackScreen({
  footer,
  scrollViewRef,
  children,
  ...headerProps
}: PropsWithChildren<StackScreenProps>) {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <StackHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: 12 + bottomInset }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: 8, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN, backgroundColor: colors.background },
}));
