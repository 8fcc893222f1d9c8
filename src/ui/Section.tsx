import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextColor } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A total, shown at the end of the line. */
  value?: string;
  color?: TextColor;
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

export function SectionHeader({ title, value, color = 'secondary' }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="caption" weight="semibold" color={color} style={styles.title}>
        {title}
      </Text>
      {value ? (
        <Text variant="caption" weight="semibold" color={color} isTabular>
          {value}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { flexDirection: 'row', gap: 12, paddingTop: 6, paddingHorizontal: 4 },
  title: { flex: 1 },
});
