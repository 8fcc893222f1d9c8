import { useMemo, useState } from 'react';

import type { DepositForm } from './useDepositForm';
import { allocateDeposit, findDepositMatches } from '../../domain/depositMatching';
import type { PaymentEntry } from '../../domain/entries';
import { usePaymentSelection } from '../payments/usePaymentSelection';

export type DepositAllocations = ReturnType<typeof useDepositAllocations>;

/** Returns what the deposit would record: the selected match, or the payments that the user has selected. */
export function useDepositAllocations({ amount, senderName }: DepositForm, unpaidPayments: PaymentEntry[]) {
  const [selectedMatchId, selectMatch] = useState<string | null>(null);
  const manualSelection = usePaymentSelection(unpaidPayments);
  const matches = useMemo(
    () => (amount === null ? [] : findDepositMatches({ amount, senderName }, unpaidPayments)),
    [amount, senderName, unpaidPayments],
  );

  const selectedMatch = matches.find((match) => match.id === selectedMatchId) ?? matches[0];
  const allocations = manualSelection.isSelecting
    ? allocateDeposit(amount ?? 0, manualSelection.selectedPayments)
    : (selectedMatch?.allocations ?? []);

  function resetSelection() {
    selectMatch(null);
    manualSelection.endSelection();
  }

  return { allocations, matches, selectedMatch, selectMatch, manualSelection, resetSelection };
}
