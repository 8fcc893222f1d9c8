import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from './AmountRow';
import { describePaymentRow } from './describePayment';
import type { PaymentEntry } from '../../domain/entries';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';

interface PaymentRowProps {
  payment: PaymentEntry;
  /** A control, such as a `Checkbox`, that replaces the job's avatar. */
  leading?: ReactNode;
  /** Defaults to the payment's net. */
  amount?: number;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PaymentRow({ payment, leading, amount, ...pressProps }: PaymentRowProps) {
  const localization = useLocalization();
  const { currentDate } = useStoreState();
  const texts = describePaymentRow(payment, currentDate, localization, { amount });

  if (!leading) return <AmountRow job={payment.job} {...texts} {...pressProps} />;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <AmountRow job={payment.job} icon={null} {...texts} {...pressProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1 },
});
