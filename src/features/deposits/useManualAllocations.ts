import { useState } from 'react';

import { allocateDeposit } from '../../domain/depositMatching';
import type { PaymentEntry } from '../../domain/entries';
import { sumOutstandingAmounts } from '../../domain/payment';
import { usePaymentSelection } from '../payments/usePaymentSelection';

export type ManualAllocations = ReturnType<typeof useManualAllocations>;

/** Divides `depositAmount` between the payments that the user selects. */
export function useManualAllocations(depositAmount: number, unpaidPayments: PaymentEntry[]) {
  const selection = usePaymentSelection(unpaidPayments);
  // The consent names its amount, so that it cannot carry over to a larger shortfall.
  const [writtenOffDifference, setWrittenOffDifference] = useState<number | null>(null);

  const { selectedPayments } = selection;
  const difference = depositAmount - sumOutstandingAmounts(selectedPayments);
  const isWrittenOff = difference === writtenOffDifference;
  const allocations = allocateDeposit(depositAmount, selectedPayments, isWrittenOff ? 'writeOff' : 'keep');

  return {
    selection,
    allocations,
    /** Negative for a shortfall. */
    difference,
    isWrittenOff,
    /** A write-off is stored with a receipt, so the deposit must reach every selected payment. */
    canWriteOff: allocations.length === selectedPayments.length,
    toggleWriteOff: () => setWrittenOffDifference(isWrittenOff ? null : difference),
  };
}
