import { useMemo, useState } from 'react';

import type { DepositForm } from './useDepositForm';
import { useManualAllocations } from './useManualAllocations';
import { findDepositMatches } from '../../domain/depositMatching';
import type { PaymentEntry } from '../../domain/entries';

export type DepositAllocations = ReturnType<typeof useDepositAllocations>;

/** Returns what the deposit would record: the selected match, or the payments that the user has selected. */
export function useDepositAllocations({ amount, senderName }: DepositForm, unpaidPayments: PaymentEntry[]) {
  const [selectedMatchId, selectMatch] = useState<string | null>(null);
  const manual = useManualAllocations(amount ?? 0, unpaidPayments);
  const matches = useMemo(
    () => (amount === null ? [] : findDepositMatches({ amount, senderName }, unpaidPayments)),
    [amount, senderName, unpaidPayments],
  );

  const selectedMatch = matches.find((match) => match.id === selectedMatchId) ?? matches[0];
  const isManual = manual.selection.isSelecting || selectedMatch === undefined;

  function resetSelection() {
    selectMatch(null);
    manual.selection.endSelection();
  }

  return {
    allocations: isManual ? manual.allocations : selectedMatch.allocations,
    matches,
    selectedMatch,
    isManual,
    manual,
    selectMatch,
    resetSelection,
  };
}
