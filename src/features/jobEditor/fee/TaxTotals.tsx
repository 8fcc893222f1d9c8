import { StyleSheet, View } from 'react-native';

import type { TaxAmounts, VatMode } from '../../../domain/tax';
import { useLocalization } from '../../../i18n/useLocalization';
import { Divider } from '../../../ui/Divider';
import { Text } from '../../../ui/Text';

export function TaxTotals({ amounts, vatMode }: { amounts: TaxAmounts; vatMode: VatMode }) {
  const { t, formatAmount } = useLocalization();
  const lines = [
    { name: 'grossAmount', sign: '', isVisible: vatMode === 'included' },
    { name: 'vatAmount', sign: '+', isVisible: amounts.vatAmount > 0 },
    { name: 'incomeTax', sign: '−', isVisible: amounts.incomeTax > 0 },
    { name: 'localTax', sign: '−', isVisible: amounts.localTax > 0 },
  ] as const;
  const netText = formatAmount(amounts.netAmount);

  return (
    <View style={styles.container}>
      <Divider />
      <View style={styles.lines}>
        {lines
          .filter((line) => line.isVisible)
          .map(({ name, sign }) => (
            <View key={name} accessible style={styles.line}>
              <Text variant="caption" color="secondary">
                {t(`common.money.${name}`)}
              </Text>
              <Text variant="caption" color="secondary" isTabular>
                {sign + formatAmount(amounts[name])}
              </Text>
            </View>
          ))}
        <View accessible aria-label={`${t('common.money.netAmount')}, ${netText}`} style={styles.line}>
          <Text weight="semibold">{t('common.money.netAmount')}</Text>
          <Text variant="heading" color="received" isTabular>
            {netText}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingTop: 4, paddingBottom: 10 },
  lines: { gap: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
