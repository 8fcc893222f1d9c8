import type { LucideIcon } from 'lucide-react-native';

import { getTextColor, type TextColor } from './Text';
import { useColors } from './theme/useColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
}

export function Icon({ icon: LucideComponent, size = 20, color = 'primary' }: IconProps) {
  return (
    <LucideComponent
      aria-hidden
      size={size}
      color={getTextColor(useColors(), color)}
      style={{ flexShrink: 0 }}
    />
  );
}
