import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme/useColors';

/** Fills the window with the background colour and keeps its children below the status bar. */
export function Screen({ style, ...viewProps }: ViewProps) {
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = useColors().background;
  return <View {...viewProps} style={[{ flex: 1, paddingTop, backgroundColor }, style]} />;
}
