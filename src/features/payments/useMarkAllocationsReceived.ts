import { useRef, useState } from 'react';

import { usePaymentUpdates } from './usePaymentUpdates';
import type { PaymentUpdate } from '../../database/commands/receipts';
import type { IsoDate } from '../../domain/dates';
import type { Allocation } from '../../domain/depositMatching';
import { useServices } from '../../services/services';

/** Records one receipt per allocation in one transaction. It commits once per mount, so a double tap is ignored. */
export function useMarkAllocationsReceived() {
  const { generateId } = useServices();
  const { markReceived } = usePaymentUpdates();
  const [committedUpdates, setCommittedUpdates] = useState<PaymentUpdate[] | null>(null);
  // A second tap can arrive before `committedUpdates` has rendered.
  const hasCommittedRef = useRef(false);

  function markAllocationsReceived(allocations: Allocation[], date: IsoDate): void {
    if (hasCommittedRef.current) return;
    const updates = allocations.map(({ payment, amount, resolution }): PaymentUpdate => ({
      payment,
      change: { kind: 'saveReceipt', receipt: { id: generateId(), date, amount }, resolution },
    }));
    if (!markReceived(updates)) return;
    hasCommittedRef.current = true;
    setCommittedUpdates(updates);
  }

  return { committedUpdates, markAllocationsReceived };
}
