import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { getMonthTotals } from '../../database/queries/monthTotals';
import type { YearMonth } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

/** Three amounts of nine digits do not fit on one line. */
const MIN_COMPACT_AMOUNT = 100_000_000;

export function MonthTotalsBar({ yearMonth }: { yearMonth: YearMonth }) {
  const { t } = useLocalization();
  const { currentDate } = useStoreState();
  const totals = useQuery(getMonthTotals, yearMonth, currentDate);
  const overdueTotals = [
    { label: t('common.money.ofWhichOverdue'), amount: totals.overdueAmount },
    { label: t('common.money.earlierOverdue'), amount: totals.earlierOverdueAmount },
  ].filter(({ amount }) => amount > 0);

  const openIncome = () => router.navigate({ pathname: '/income', params: { month: yearMonth } });
  const openUnpaidJobs = () => router.navigate({ pathname: '/jobs', params: { filter: 'unpaid' } });

  return (
    <View style={styles.bar}>
      <Total
        label={t('common.money.received')}
        amount={totals.receivedAmount}
        color="received"
        onPress={openIncome}
      />
      <Total
        label={t('common.money.expected')}
        amount={totals.expectedAmount}
        color="primary"
        onPress={openIncome}
      />
      {overdueTotals.map((total) => (
        <Total key={total.label} {...total} color="overdue" onPress={openUnpaidJobs} />
      ))}
      {overdueTotals.length === 0 && <View style={styles.total} />}
    </View>
  );
}

interface TotalProps {
  label: string;
  amount: number;
  color: 'received' | 'primary' | 'overdue';
  onPress: () => void;
}

function Total({ label, amount, color, onPress }: TotalProps) {
  const { formatAmount, formatCompactAmount, formatNumber } = useLocalization();
  return (
    <Touchable label={`${label}, ${formatAmount(amount)}`} style={styles.total} onPress={onPress}>
      <View style={styles.labelRow}>
        <Text
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {color === 'overdue' && <Icon icon={ChevronRight} size={13} color="secondary" />}
      </View>
      <Text
        variant="subheading"
        weight="bold"
        color={amount === 0 ? 'secondary' : color}
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.amount}
      >
        {Math.abs(amount) < MIN_COMPACT_AMOUNT ? formatNumber(amount) : formatCompactAmount(amount)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, paddingHorizontal: SCREEN_MARGIN + 4 },
  total: { flexGrow: 1, minWidth: 76, minHeight: MIN_TOUCH_SIZE },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
  label: { fontSize: 12, lineHeight: 16 },
  amount: { fontSize: 16, lineHeight: 22 },
});
