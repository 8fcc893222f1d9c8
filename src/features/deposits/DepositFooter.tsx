import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';

import { DifferenceNotice } from './DifferenceNotice';
import type { DepositAllocations } from './useDepositAllocations';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { MarkReceivedButton } from '../payments/MarkReceivedButton';

interface DepositFooterProps {
  hasAmount: boolean;
  depositAllocations: DepositAllocations;
  onPaste: () => void;
  onConfirm: () => void;
}

/** The next step: paste a message, or confirm. */
export function DepositFooter({ hasAmount, depositAllocations, onPaste, onConfirm }: DepositFooterProps) {
  const { t } = useLocalization();
  const { allocations, manual } = depositAllocations;

  if (!hasAmount) return <Button label={t('deposits.paste')} icon={ClipboardPaste} onPress={onPaste} />;
  return (
    <>
      <DifferenceNotice manual={manual} />
      <MarkReceivedButton paymentCount={allocations.length} onPress={onConfirm} />
    </>
  );
}
