import { partition } from 'es-toolkit';

import { isSenderOfClient } from '../../domain/depositSender';
import type { PaymentEntry } from '../../domain/entries';
import { useLocalization } from '../../i18n/useLocalization';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { SelectablePaymentRow } from '../payments/SelectablePaymentRow';
import type { PaymentSelection } from '../payments/usePaymentSelection';

interface ManualPaymentListProps {
  payments: PaymentEntry[];
  senderName: string | null;
  selection: PaymentSelection;
}

/** Every unpaid payment as a checkbox, with the sender's payments first. */
export function ManualPaymentList({ payments, senderName, selection }: ManualPaymentListProps) {
  const { t } = useLocalization();
  const [senderPayments, otherPayments] = partition(payments, ({ job }) =>
    isSenderOfClient(senderName, job.client),
  );
  return (
    <Section title={t('deposits.manual.title')}>
      <ListCard>
        {[...senderPayments, ...otherPayments].map((payment) => (
          <SelectablePaymentRow
            key={payment.id}
            payment={payment}
            isSelected={selection.isSelected(payment)}
            onToggle={() => selection.togglePayment(payment)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
