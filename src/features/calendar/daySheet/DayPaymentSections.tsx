import type { DayPayment } from '../../../domain/dayPayments';
import type { PaymentEntry } from '../../../domain/entries';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { Checkbox } from '../../../ui/Checkbox';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { PaymentRow } from '../../payments/PaymentRow';
import { useUncheckPayment } from '../../payments/useUncheckPayment';

const PRECISIONS = ['exact', 'fuzzy'] as const;

interface DayPaymentSectionsProps {
  dayPayments: DayPayment[];
  onOpenPayment: (paymentId: string) => void;
}

export function DayPaymentSections({ dayPayments, onOpenPayment }: DayPaymentSectionsProps) {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const uncheckPayment = useUncheckPayment();

  function changeCheckedState(payment: PaymentEntry, isChecked: boolean) {
    haptics.playSelection();
    if (isChecked) onOpenPayment(payment.id);
    else uncheckPayment(payment);
  }

  return PRECISIONS.map((precision) => {
    const sectionPayments = dayPayments.filter((dayPayment) => dayPayment.precision === precision);
    if (sectionPayments.length === 0) return null;
    return (
      <Section key={precision} title={t(`calendar.day.${precision}Payments`)}>
        <ListCard>
          {sectionPayments.map(({ payment, receivedAmount }) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              amount={receivedAmount}
              leading={
                <Checkbox
                  label={t('calendar.day.markReceived', { title: payment.job.title })}
                  tone={payment.job.color}
                  isChecked={payment.outstandingAmount === 0}
                  onChange={(isChecked) => changeCheckedState(payment, isChecked)}
                />
              }
              onPress={() => onOpenPayment(payment.id)}
            />
          ))}
        </ListCard>
      </Section>
    );
  });
}
