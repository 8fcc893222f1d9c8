import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { getTextColor, Text, type TextColor } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'inverse',
  secondary: 'primary',
  destructive: 'overdue',
  plain: 'secondary',
} satisfies Record<string, TextColor>;

const SMALL_BUTTON_HEIGHT = 38;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons show the same text. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled,
  isLoading,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isLarge ? 0 : (MIN_TOUCH_SIZE - SMALL_BUTTON_HEIGHT) / 2}
      style={[styles.button, styles[size], styles[variant], style]}
      onPress={() => onPress()}
    >
      {isLoading && <ActivityIndicator color={getTextColor(colors, color)} />}
      {icon && !isLoading && <Icon icon={icon} size={isLarge ? 18 : 16} color={color} />}
      <Text
        variant={isLarge ? 'subheading' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 12,
  },
  large: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.button },
  small: { minHeight: SMALL_BUTTON_HEIGHT, borderRadius: SMALL_BUTTON_HEIGHT / 2 },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.fill },
  destructive: { backgroundColor: colors.tones.overdue.fill },
  plain: { backgroundColor: 'transparent' },
  label: { flexShrink: 1 },
}));
