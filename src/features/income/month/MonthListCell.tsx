import { StyleSheet, View } from 'react-native';

import { IncomeRecordRow } from './IncomeRecordRow';
import type { MonthListItem } from './monthListItems';
import type { MonthTotals } from '../../../domain/monthTotals';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListCardCell } from '../../../ui/ListCardCell';
import { SectionHeader } from '../../../ui/Section';
import { PaymentRow } from '../../payments/PaymentRow';

const SECTIONS = {
  expected: { titleKey: 'income.month.expectedIn', totalName: 'expectedAmount' },
  received: { titleKey: 'income.receivedIn', totalName: 'receivedAmount' },
} as const;

interface MonthListCellProps {
  item: MonthListItem;
  monthName: string;
  totals: MonthTotals;
  onOpenPayment: (paymentId: string) => void;
}

export function MonthListCell({ item, monthName, totals, onOpenPayment }: MonthListCellProps) {
  const { t, formatAmount } = useLocalization();

  if (item.type === 'header') {
    const { titleKey, totalName } = SECTIONS[item.rowType];
    return (
      <View style={styles.header}>
        <SectionHeader title={t(titleKey, { period: monthName })} value={formatAmount(totals[totalName])} />
      </View>
    );
  }
  return (
    <ListCardCell isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'expected' ? (
        <PaymentRow
          payment={item.payment}
          amount={item.payment.outstandingAmount}
          onPress={() => onOpenPayment(item.payment.id)}
        />
      ) : (
        <IncomeRecordRow record={item.record} onPress={() => onOpenPayment(item.record.payment.id)} />
      )}
    </ListCardCell>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 16, paddingBottom: 8 },
});
