import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import type { MonthTotals } from '../../../domain/monthTotals';
import { useLocalization } from '../../../i18n/useLocalization';
import { Notice } from '../../../ui/Notice';
import { useColors } from '../../../ui/theme/useColors';
import { TotalRow } from '../TotalRow';

/** The selected month's totals, which are also the chart's legend. */
export function MonthTotalRows({ totals }: { totals: MonthTotals }) {
  const { t, formatAmount } = useLocalization();
  const colors = useColors();
  const overdueLabel = t('common.money.ofWhichOverdue');
  const overdueText = formatAmount(totals.overdueAmount);

  return (
    <View style={styles.rows}>
      <TotalRow
        label={t('common.money.received')}
        value={formatAmount(totals.receivedAmount)}
        swatchColor={colors.receivedBar}
      />
      <TotalRow
        label={t('common.money.expected')}
        value={formatAmount(totals.expectedAmount)}
        swatchColor={colors.expectedBar}
      />
      {totals.overdueAmount > 0 ? (
        <View accessible aria-label={`${overdueLabel}, ${overdueText}`} style={styles.notice}>
          <Notice icon={CircleAlert} tone="overdue" message={overdueLabel} value={overdueText} />
        </View>
      ) : (
        <TotalRow
          label={overdueLabel}
          value={overdueText}
          swatchColor="transparent"
          labelColor="secondary"
          valueColor="secondary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: 8, paddingHorizontal: 12 },
  notice: { paddingTop: 6, paddingBottom: 4 },
});
