import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Text, type TextColor } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/tokens';

const MIN_TEN_DIGIT_AMOUNT = 1_000_000_000;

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

/** A read-only amount at the size of `AmountInput`, and smaller from ten digits so that it stays on one line. */
export function LargeAmount({ amount, color }: { amount: number; color?: TextColor }) {
  const { formatAmount } = useLocalization();
  return (
    <Text
      variant={Math.abs(amount) < MIN_TEN_DIGIT_AMOUNT ? 'amount' : 'title'}
      color={color}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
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
