import { compact } from 'es-toolkit';
import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../../ui/Checkbox';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

interface ScheduleRowProps {
  title: string;
  subtitle: string;
  /** What a screen reader announces for `children`, which end the row. */
  trailingLabel?: string;
  checkbox: ComponentProps<typeof Checkbox>;
  onPress: () => void;
}

export function ScheduleRow({
  title,
  subtitle,
  trailingLabel,
  checkbox,
  onPress,
  children,
}: PropsWithChildren<ScheduleRowProps>) {
  return (
    <View style={styles.row}>
      <Checkbox {...checkbox} />
      <Touchable
        label={compact([title, subtitle, trailingLabel]).join(', ')}
        style={styles.button}
        onPress={onPress}
      >
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
        <View style={styles.trailing}>{children}</View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  button: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 10,
  },
  texts: { flexGrow: 1, flexBasis: 100 },
  trailing: { alignItems: 'flex-end', marginLeft: 'auto' },
});
