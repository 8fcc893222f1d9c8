import type { Payment } from '../../domain/payment';
import { joinDetails } from '../../i18n/joinDetails';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Text } from '../../ui/Text';

/** When `payment` was last invoiced and last reminded. */
export function PaymentRequestDates({ payment, align }: { payment: Payment; align?: 'center' }) {
  const { t, formatDate } = useLocalization();
  const { currentDate } = useStoreState();
  const { lastInvoicedDate, lastRemindedDate } = payment;
  const text = joinDetails(
    lastInvoicedDate && t('payments.history.invoicedOn', { date: formatDate(lastInvoicedDate, currentDate) }),
    lastRemindedDate && t('payments.history.remindedOn', { date: formatDate(lastRemindedDate, currentDate) }),
  );

  if (!text) return null;
  return (
    <Text variant="caption" color="secondary" align={align}>
      {text}
    </Text>
  );
}
