import type { ComponentProps } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { FONT_FAMILY, MAX_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';

/** `maxLength` is left out because it breaks Hangul composition. Lengths are validated on save. */
export interface TextInputProps extends Omit<ComponentProps<typeof NativeTextInput>, 'maxLength'> {
  label: string;
  variant?: keyof typeof TYPOGRAPHY;
}

/** An input with the app's type and no frame. */
export function TextInput({ label, variant = 'body', style, ...inputProps }: TextInputProps) {
  const colors = useColors();
  const { t } = useLocalization();
  // iOS misaligns a single-line input that has a `lineHeight`.
  const { fontSize, fontWeight, letterSpacing } = TYPOGRAPHY[variant];
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.text}
      // An iOS number pad has no return key, so React Native adds this button above it.
      inputAccessoryViewButtonLabel={t('common.done')}
      {...inputProps}
      style={[styles.input, { fontSize, fontWeight, letterSpacing, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILY,
    includeFontPadding: false,
  },
});
