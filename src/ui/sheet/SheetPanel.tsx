import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/useLocalization';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SheetScrollView } from './SheetScrollView';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../theme/tokens';
import { useKeyboardHeight } from '../useKeyboardHeight';

/** The share of the window that a sheet can cover, so that the backdrop stays within reach. */
const MAX_HEIGHT_RATIO = 0.875;
const DRAG_HANDLE_HEIGHT = 48;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Shown after the title, such as a `Badge`. */
  accessory?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Shows a back button, for a panel that another panel opened. */
  onBack?: () => void;
}

/** The content of a `Sheet`. It is as tall as its children, and scrolls when they do not fit above the keyboard. */
export function SheetPanel({
  title,
  subtitle,
  accessory,
  footer,
  onBack,
  children,
}: PropsWithChildren<SheetPanelProps>) {
  const { t } = useLocalization();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const heightAboveKeyboard = windowHeight - insets.top - keyboardHeight;
  const maxSheetHeight = Math.min(windowHeight * MAX_HEIGHT_RATIO - insets.bottom, heightAboveKeyboard);

  return (
    <View style={[styles.panel, { maxHeight: maxSheetHeight - DRAG_HANDLE_HEIGHT }]}>
      <View style={[styles.header, onBack && styles.headerWithBackButton]}>
        {onBack && <IconButton label={t('common.back')} icon={ChevronLeft} onPress={onBack} />}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text color="secondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      <SheetScrollView isKeyboardVisible={keyboardHeight > 0}>{children}</SheetScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS draws the drag handle over the content; Android reserves space for it.
  panel: { paddingTop: Platform.OS === 'ios' ? 20 : 0, paddingBottom: 12 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN + 4,
  },
  headerWithBackButton: { paddingLeft: 4 },
  titles: { flexShrink: 1, marginRight: 8 },
  footer: { gap: 8, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
});
