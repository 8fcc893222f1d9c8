import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT } from '../../ui/theme/tokens';

const VERTICAL_PADDING = 10;
export const PANEL_FOOTER_HEIGHT = BUTTON_HEIGHT + 2 * VERTICAL_PADDING;

/** Holds a panel's main action above the home indicator. */
export function PanelFooter({ children }: PropsWithChildren) {
  return (
    <View style={{ paddingVertical: VERTICAL_PADDING, marginBottom: useSafeAreaInsets().bottom }}>
      {children}
    </View>
  );
}
