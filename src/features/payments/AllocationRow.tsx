import { StyleSheet, View } from 'react-native';

import { describePaymentStatus } from './describePayment';
import type { Allocation } from '../../domain/depositMatching';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Text } from '../../ui/Text';

/** A payment and the amount that is about to be recorded on it. */
export function AllocationRow({ allocation: { payment, amount } }: { allocation: Allocation }) {
  const localization = useLocalization();
  const status = describePaymentStatus(payment, useStoreState().currentDate, localization);
  return (
    <View accessible style={styles.row}>
      <View style={styles.titles}>
        <Text weight="semibold" numberOfLines={2}>
          {payment.job.title}
        </Text>
        <Text variant="caption" color={status.tone === 'overdue' ? 'overdue' : 'secondary'}>
          {status.text}
        </Text>
      </View>
      <Text weight="semibold" isTabular style={styles.amount}>
        {localization.formatAmount(amount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, paddingVertical: 8 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  amount: { marginLeft: 'auto' },
});
