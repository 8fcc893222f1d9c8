import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { TextColor } from './Text';
import { MIN_TOUCH_SIZE } from './theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({ label, icon, size = 24, color, isDisabled, onPress }: IconButtonProps) {
  return (
    <Touchable label={label} disabled={isDisabled} style={styles.button} onPress={() => onPress()}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
