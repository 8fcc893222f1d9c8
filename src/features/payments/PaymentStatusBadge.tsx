import { describePaymentStatus } from './describePayment';
import type { PaymentEntry } from '../../domain/entries';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Badge } from '../../ui/Badge';

export function PaymentStatusBadge({ payment }: { payment: PaymentEntry }) {
  const { text, tone } = describePaymentStatus(payment, useStoreState().currentDate, useLocalization());
  return <Badge label={text} tone={tone} />;
}
