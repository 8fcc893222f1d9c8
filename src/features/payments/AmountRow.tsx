import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobMarker } from './JobMarker';
import type { JobSummary } from '../../domain/entries';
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
  /** Drawn inside the touch target. Defaults to a `JobMarker`; pass `null` for none. */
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
  icon = <JobMarker job={job} />,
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
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text weight="semibold" numberOfLines={2} style={styles.leadingText}>
            {job.title}
          </Text>
          <Text weight="semibold" isTabular style={styles.trailingText}>
            {amountText}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondary" numberOfLines={2} style={styles.leadingText}>
            {details}
          </Text>
          <Text
            variant="caption"
            weight="semibold"
            color={statusColor}
            align="right"
            style={styles.trailingText}
          >
            {statusText}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  lines: { flex: 1 },
  // `trailingText` moves to its own line when it would leave `leadingText` less than its `flexBasis`.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  leadingText: { flexGrow: 1, flexShrink: 1, flexBasis: '32%' },
  trailingText: { marginLeft: 'auto' },
});
