import { OverdueActions } from './OverdueActions';
import type { PaymentEntry } from '../../domain/entries';
import { PaymentRow } from '../payments/PaymentRow';
import { SelectablePaymentRow } from '../payments/SelectablePaymentRow';
import type { PaymentSelection } from '../payments/usePaymentSelection';

interface UnpaidRowProps {
  payment: PaymentEntry;
  isOverdue: boolean;
  selection: PaymentSelection;
  onOpen: () => void;
}

export function UnpaidRow({ payment, isOverdue, selection, onOpen }: UnpaidRowProps) {
  const togglePayment = () => selection.togglePayment(payment);
  if (selection.isSelecting) {
    return (
      <SelectablePaymentRow
        payment={payment}
        isSelected={selection.isSelected(payment)}
        onToggle={togglePayment}
      />
    );
  }
  return (
    <>
      <PaymentRow payment={payment} onPress={onOpen} onLongPress={togglePayment} />
      {isOverdue && <OverdueActions payment={payment} onMarkReceived={onOpen} />}
    </>
  );
}
