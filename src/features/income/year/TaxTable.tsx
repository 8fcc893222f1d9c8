import { StyleSheet, View } from 'react-native';

import type { TaxAmounts } from '../../../domain/tax';
import { useLocalization } from '../../../i18n/useLocalization';
import { Divider } from '../../../ui/Divider';
import { TotalRow } from '../TotalRow';

/** The sum from gross to net. Each tax has the sign of its effect on the net, which a refund reverses. */
export function TaxTable({ amounts }: { amounts: TaxAmounts }) {
  const { t, formatAmount } = useLocalization();
  const formatChange = (amount: number) => (amount > 0 ? '+' : '') + formatAmount(amount);
  const rows = [
    { label: t('common.money.grossAmount'), value: formatAmount(amounts.grossAmount) },
    { label: t('common.money.vatAmount'), value: formatChange(amounts.vatAmount) },
    { label: t('common.money.incomeTax'), value: formatChange(-amounts.incomeTax) },
    { label: t('common.money.localTax'), value: formatChange(-amounts.localTax) },
  ];

  return (
    <View style={styles.table}>
      <View>
        {rows.map((row) => (
          <TotalRow key={row.label} {...row} labelColor="secondary" />
        ))}
      </View>
      <Divider />
      <TotalRow
        label={t('common.money.netAmount')}
        value={formatAmount(amounts.netAmount)}
        valueColor="received"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
});
