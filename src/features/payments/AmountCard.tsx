import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';

interface AmountCardProps {
  label: string;
  /** Shown after `label`. */
  badge?: ReactNode;
  /** Shown below a divider. */
  footer?: ReactNode;
}

/** A card around one large amount, which is its child. */
export function AmountCard({ label, badge, footer, children }: PropsWithChildren<AmountCardProps>) {
  return (
    <Card style={styles.card}>
      <View style={styles.amount}>
        <View style={styles.header}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          {badge}
        </View>
        {children}
      </View>
      {footer ? <Divider /> : null}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  amount: { gap: 2, paddingTop: 14, paddingBottom: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
