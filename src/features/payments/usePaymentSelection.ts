import { xor } from 'es-toolkit';
import { useState } from 'react';

import type { PaymentEntry } from '../../domain/entries';
import { useServices } from '../../services/services';

export type PaymentSelection = ReturnType<typeof usePaymentSelection>;

/** A selection mode over `payments`. A payment that leaves `payments` also leaves `selectedPayments`. */
export function usePaymentSelection(payments: PaymentEntry[]) {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelected = (payment: PaymentEntry) => selectedIds?.includes(payment.id) ?? false;

  return {
    isSelecting: selectedIds !== null,
    selectedPayments: payments.filter(isSelected),
    isSelected,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    /** Also starts the selection mode. */
    togglePayment(payment: PaymentEntry) {
      haptics.playSelection();
      setSelectedIds((ids) => xor(ids ?? [], [payment.id]));
    },
  };
}
