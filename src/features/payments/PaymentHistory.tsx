import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { PaymentEntry } from '../../domain/entries';
import type { Receipt } from '../../domain/payment';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface PaymentHistoryProps {
  payment: PaymentEntry;
  onPressReceipt: (receipt: Receipt) => void;
  onClearWriteOff: () => void;
}

/** The receipts, refunds and write-off of `payment`. */
export function PaymentHistory({ payment, onPressReceipt, onClearWriteOff }: PaymentHistoryProps) {
  const { t, formatAmount } = useLocalization();
  if (payment.receipts.length === 0 && !payment.isWrittenOff) return null;

  return (
    <Section
      title={t('payments.history.title')}
      value={t('payments.history.netAmount', { amount: formatAmount(payment.netAmount) })}
    >
      <ListCard>
        {payment.receipts.map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} onPress={() => onPressReceipt(receipt)} />
        ))}
        {payment.isWrittenOff && (
          <View style={styles.row}>
            <RowTitles
              title={t('payments.status.writtenOff')}
              subtitle={formatAmount(Math.max(0, payment.netAmount - payment.paidAmount))}
            />
            <Button
              label={t('payments.history.clearWriteOff')}
              variant="secondary"
              size="small"
              style={styles.button}
              onPress={onClearWriteOff}
            />
          </View>
        )}
      </ListCard>
    </Section>
  );
}

function ReceiptRow({ receipt, onPress }: { receipt: Receipt; onPress: () => void }) {
  const { t, formatAmount, formatDate } = useLocalization();
  const { currentDate } = useStoreState();
  const isRefund = receipt.amount < 0;
  const title = t(isRefund ? 'payments.history.refund' : 'payments.history.receipt');
  const dateText = formatDate(receipt.date, currentDate);
  const amountText = formatAmount(receipt.amount);

  return (
    <Touchable label={`${title}, ${dateText}, ${amountText}`} style={styles.row} onPress={onPress}>
      <RowTitles title={title} subtitle={dateText} />
      <View style={styles.amount}>
        <Text weight="semibold" color={isRefund ? 'overdue' : 'received'} isTabular>
          {amountText}
        </Text>
        <Icon icon={ChevronRight} size={18} color="secondary" />
      </View>
    </Touchable>
  );
}

function RowTitles({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View>
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" color="secondary">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingVertical: 10 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: 8, marginLeft: 'auto' },
  button: { marginLeft: 'auto' },
});
