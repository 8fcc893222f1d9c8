import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ToneName } from './theme/colors';
import { RADII } from './theme/tokens';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  /** The colours while selected. Without it, a selected chip is filled with the text colour. */
  tone?: ToneName;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role = 'button',
  icon,
  trailingIcon,
  isSelected = false,
  tone,
  onPress,
}: ChipProps) {
  const colors = useColors();
  const selectedFill = tone ? colors.tones[tone].fill : colors.text;
  const color = isSelected ? (tone ?? 'inverse') : 'primary';
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? selectedFill : colors.fill }]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text weight="semibold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: 260, paddingVertical: 4 },
  chip: {
    minWidth: 44,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
