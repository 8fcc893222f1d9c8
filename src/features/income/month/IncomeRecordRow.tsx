import type { IncomeRecord } from '../../../domain/income/incomeRecords';
import { useLocalization } from '../../../i18n/useLocalization';
import { AmountRow } from '../../payments/AmountRow';

export function IncomeRecordRow({ record, onPress }: { record: IncomeRecord; onPress: () => void }) {
  const { t, formatAmount, formatDate } = useLocalization();
  const { job } = record.payment;
  const isRefund = record.netAmount < 0;
  // The section's title names the year.
  const date = formatDate(record.date, record.date);
  return (
    <AmountRow
      job={job}
      details={job.client}
      amountText={formatAmount(record.netAmount)}
      statusText={t(isRefund ? 'income.month.refundedOn' : 'payments.status.receivedOn', { date })}
      statusColor={isRefund ? 'neutral' : 'received'}
      onPress={onPress}
    />
  );
}
