import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII, SHADOWS } from '../../ui/theme/tokens';

/** Looks like a sheet, but is an ordinary view: a native sheet is its own window, which a drag cannot leave. */
export function BottomPanel({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().panel, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: SHADOWS.floating,
  },
}));
