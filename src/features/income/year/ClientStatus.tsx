import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { formatUsualDelay } from './formatUsualDelay';
import type { ClientIncome, PaymentDelay } from '../../../domain/income/clientIncome';
import { useLocalization } from '../../../i18n/useLocalization';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { PaymentRow } from '../../payments/PaymentRow';
import { TotalRow } from '../TotalRow';

interface ClientStatusProps {
  client: ClientIncome;
  onOpenPayment: (paymentId: string) => void;
}

/** How promptly `client` pays, and what it owes today. */
export function ClientStatus({ client, onOpenPayment }: ClientStatusProps) {
  const { t, formatAmount } = useLocalization();
  const payment = client.oldestUnpaidPayment;
  return (
    <>
      <DelayNotice delay={client.usualDelay} />
      <Card style={styles.card}>
        <TotalRow
          label={t('income.client.outstanding')}
          value={formatAmount(client.outstandingAmount)}
          valueColor={payment ? 'expected' : 'secondary'}
        />
        {payment && (
          <>
            <Divider />
            <View style={styles.oldestPayment}>
              <Text variant="caption" color="secondary">
                {t('income.client.oldestUnpaid')}
              </Text>
              <PaymentRow
                payment={payment}
                amount={payment.outstandingAmount}
                onPress={() => onOpenPayment(payment.id)}
              />
            </View>
          </>
        )}
      </Card>
    </>
  );
}

function DelayNotice({ delay }: { delay: PaymentDelay | null }) {
  const { t } = useLocalization();
  if (!delay) return <Notice icon={Clock} tone="neutral" message={t('income.client.unknownDelay')} />;
  return (
    <Notice
      icon={Clock}
      tone={delay.dayCount > 0 ? 'expected' : 'received'}
      message={`${formatUsualDelay(delay, t)} (${t('income.client.delaySample', { count: delay.paymentCount })})`}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 10 },
  oldestPayment: { marginTop: 2, marginBottom: -8 },
});
