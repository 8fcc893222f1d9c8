import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobSummary } from '../../domain/entries';
import { Avatar } from '../../ui/Avatar';
import { Text, type TextColor } from '../../ui/Text';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

export interface AmountRowTexts {
  details: string;
  amountText: string;
  statusText: string;
  statusColor: TextColor;
}

interface AmountRowProps extends AmountRowTexts, Pick<TouchableProps, 'role' | 'aria-checked'> {
  job: JobSummary;
  /** Drawn inside the touch target. Defaults to the job's avatar; pass `null` for none. */
  icon?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A job's title and details, with an amount and its status at the end. */
export function AmountRow({
  job,
  details,
  amountText,
  statusText,
  statusColor,
  icon = <Avatar content={job.client || job.title} tone={job.color} />,
  onPress,
  ...touchableProps
}: AmountRowProps) {
  return (
    <Touchable
      label={[job.title, details, amountText, statusText].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onPress()}
      {...touchableProps}
    >
      {icon}
      <View style={styles.columns}>
        <View style={styles.titleColumn}>
          <Text weight="semibold" numberOfLines={2}>
            {job.title}
          </Text>
          {details ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {details}
            </Text>
          ) : null}
        </View>
        <View style={styles.amountColumn}>
          {amountText ? (
            <Text weight="semibold" align="right" isTabular>
              {amountText}
            </Text>
          ) : null}
          <Text variant="caption" weight="semibold" color={statusColor} align="right">
            {statusText}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  // The amount moves below the title when it would leave the title less than its `flexBasis`.
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  titleColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  amountColumn: { maxWidth: '100%', marginLeft: 'auto' },
});
