import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Info from 'lucide-react-native/icons/info';

import type { DepositAllocations } from './useDepositAllocations';
import type { DepositForm } from './useDepositForm';
import { sumOutstandingAmounts } from '../../domain/payment';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { MarkReceivedButton } from '../payments/MarkReceivedButton';

interface DepositFooterProps {
  form: DepositForm;
  depositAllocations: DepositAllocations;
  onPaste: () => void;
  onConfirm: () => void;
}

/** The next step: paste a message, choose payments, or confirm. */
export function DepositFooter({ form, depositAllocations, onPaste, onConfirm }: DepositFooterProps) {
  const { t } = useLocalization();
  const { allocations, matches, manualSelection } = depositAllocations;
  const { selectedPayments } = manualSelection;

  if (form.amount === null) {
    return <Button label={t('deposits.paste')} icon={ClipboardPaste} onPress={onPaste} />;
  }
  if (matches.length === 0 && !manualSelection.isSelecting) {
    return <Button label={t('deposits.manual.start')} onPress={manualSelection.startSelection} />;
  }
  return (
    <>
      {selectedPayments.length > 0 && (
        <DifferenceNotice difference={form.amount - sumOutstandingAmounts(selectedPayments)} />
      )}
      <MarkReceivedButton paymentCount={allocations.length} onPress={onConfirm} />
    </>
  );
}

function DifferenceNotice({ difference }: { difference: number }) {
  const { t, formatAmount } = useLocalization();
  const amount = formatAmount(Math.abs(difference));
  if (difference === 0) return null;
  if (difference < 0) {
    return <Notice icon={Info} tone="expected" message={t('deposits.manual.shortfall', { amount })} />;
  }
  return <Notice icon={Info} tone="received" message={t('payments.difference.surplusCounted', { amount })} />;
}
