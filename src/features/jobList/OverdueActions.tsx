import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';

import type { PaymentEntry } from '../../domain/entries';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { PaymentRequestDates } from '../payments/PaymentRequestDates';
import { useIsRowNarrow } from '../payments/useIsRowNarrow';

export function OverdueActions({
  payment,
  onMarkReceived,
}: {
  payment: PaymentEntry;
  onMarkReceived: () => void;
}) {
  const { t } = useLocalization();
  const isRowNarrow = useIsRowNarrow();
  const { title } = payment.job;
  return (
    <View style={[styles.container, !isRowNarrow && styles.indentedContainer]}>
      <PaymentRequestDates payment={payment} />
      <View style={styles.buttons}>
        <Button
          label={t('payments.remind')}
          accessibilityLabel={t('payments.actionOnJob', { action: t('payments.remind'), title })}
          icon={Send}
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={() => router.navigate({ pathname: '/remind', params: { paymentId: payment.id } })}
        />
        <Button
          label={t('payments.markReceived')}
          accessibilityLabel={t('payments.actionOnJob', { action: t('payments.markReceived'), title })}
          icon={Check}
          size="small"
          style={styles.button}
          onPress={onMarkReceived}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, marginTop: -8, paddingBottom: 14 },
  // Aligns the buttons with the title, after the avatar.
  indentedContainer: { paddingLeft: 52 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
  button: { flexGrow: 1 },
});
