import { View } from 'react-native';

import { sumOutstandingAmounts } from '../../domain/payment';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { useAndroidBack } from '../../ui/screen/useAndroidBack';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';
import { MarkReceivedButton } from '../payments/MarkReceivedButton';
import type { PaymentSelection } from '../payments/usePaymentSelection';

/** The total and the actions of the selection mode. Android's back button ends the mode. */
export function SelectionBar({
  selection,
  onMarkReceived,
}: {
  selection: PaymentSelection;
  onMarkReceived: () => void;
}) {
  const styles = useStyles();
  const { t, formatAmount } = useLocalization();
  const { selectedPayments, endSelection } = selection;
  useAndroidBack(endSelection);

  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.total}>
        <Text color="secondary">{t('jobList.selection.total')}</Text>
        <Text variant="subheading" weight="bold" isTabular>
          {formatAmount(sumOutstandingAmounts(selectedPayments))}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          style={styles.cancelButton}
          onPress={endSelection}
        />
        <View style={styles.mainButton}>
          <MarkReceivedButton paymentCount={selectedPayments.length} onPress={onMarkReceived} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  buttons: { flexDirection: 'row', gap: 8 },
  cancelButton: { minWidth: 96 },
  mainButton: { flex: 1 },
}));
