import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Text, type TextColor } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/tokens';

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

/** A read-only amount at the size of `AmountInput`. */
export function LargeAmount({ amount, color }: { amount: number; color?: TextColor }) {
  const { formatAmount } = useLocalization();
  return (
    <Text variant="amount" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {formatAmount(amount)}
    </Text>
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
