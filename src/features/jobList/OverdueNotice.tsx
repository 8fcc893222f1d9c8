import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { getMonthTotals } from '../../database/queries/monthTotals';
import { getYearMonth } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';
import { Notice } from '../../ui/Notice';

/** The overdue total. An overdue job is usually old, so its row can be far down the list. */
export function OverdueNotice({ onPress }: { onPress: () => void }) {
  const { t, formatAmount } = useLocalization();
  const { currentDate } = useStoreState();
  const totals = useQuery(getMonthTotals, getYearMonth(currentDate), currentDate);
  const overdueAmount = totals.overdueAmount + totals.earlierOverdueAmount;
  if (overdueAmount === 0) return null;

  return (
    <View style={styles.container}>
      <Notice
        icon={CircleAlert}
        tone="overdue"
        message={t('common.money.overdue')}
        value={formatAmount(overdueAmount)}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 10 },
});
