import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { DayKind } from '../domain/holidays';
import type { Colors, ToneName } from './theme/colors';
import { FONT_FAMILY, FONT_WEIGHTS, MAX_FONT_SCALE, TYPOGRAPHY } from './theme/tokens';
import { useColors } from './theme/useColors';

export type TextColor = 'primary' | 'secondary' | 'inverse' | 'saturday' | ToneName;

export const DAY_TEXT_COLORS: Record<DayKind, TextColor> = {
  holiday: 'overdue',
  saturday: 'saturday',
  weekday: 'primary',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONT_WEIGHTS;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Uses figures of equal width, so that amounts line up. */
  isTabular?: boolean;
  /** TalkBack reads each change. React Native's `Text` does not implement this prop; its `View` does. */
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  weight,
  color = 'primary',
  align,
  isTabular,
  'aria-live': liveRegion,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLiveRegion={liveRegion}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: getTextColor(colors, color), textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

export function getTextColor(colors: Colors, color: TextColor): string {
  switch (color) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.secondaryText;
    case 'inverse':
      return colors.background;
    case 'saturday':
      return colors.saturday;
    default:
      return colors.tones[color].text;
  }
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
