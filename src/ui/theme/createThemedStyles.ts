import { memoize } from 'es-toolkit';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { useColors } from './useColors';

/** Returns a hook that gives the styles for the current colour scheme, built once per scheme. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(defineStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
