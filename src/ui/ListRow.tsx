import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  /** Replaces `title` for screen readers. */
  accessibilityLabel?: string;
  titleColor?: TextColor;
  subtitle?: string;
  /** The current value, shown before `trailing`. */
  value?: string;
  leading?: ReactNode;
  /** Defaults to a chevron. Pass `null` for none. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  accessibilityLabel = title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing = <Icon icon={ChevronRight} size={18} color="secondary" />,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  return (
    <Touchable
      label={value ? `${accessibilityLabel}, ${value}` : accessibilityLabel}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      style={styles.row}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      {leading}
      <View style={styles.titles}>
        <Text weight="semibold" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="secondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  titles: { flex: 1, gap: 1 },
  value: { maxWidth: '55%' },
});
