import { DepositMatchList } from './DepositMatchList';
import { ManualPaymentList } from './ManualPaymentList';
import type { DepositAllocations } from './useDepositAllocations';
import type { DepositForm } from './useDepositForm';
import type { PaymentEntry } from '../../domain/entries';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface DepositResultsProps {
  form: DepositForm;
  depositAllocations: DepositAllocations;
  unpaidPayments: PaymentEntry[];
}

/** What follows the fields: an introduction, the matches, or the payments to choose from. */
export function DepositResults({ form, depositAllocations, unpaidPayments }: DepositResultsProps) {
  const { t, formatAmount } = useLocalization();
  const { amount, senderName } = form;
  const { matches, manualSelection } = depositAllocations;

  if (form.messageError) return null;
  if (amount === null) return <EmptyState title={t('deposits.intro')} message={t('deposits.introHint')} />;
  if (manualSelection.isSelecting) {
    return (
      <>
        <ManualPaymentList payments={unpaidPayments} senderName={senderName} selection={manualSelection} />
        {matches.length > 0 && (
          <Button
            label={t('deposits.manual.showMatches')}
            variant="plain"
            size="small"
            onPress={manualSelection.endSelection}
          />
        )}
      </>
    );
  }
  if (matches.length === 0) {
    return (
      <EmptyState
        title={t('deposits.noMatch', { amount: formatAmount(amount) })}
        message={t('deposits.noMatchHint')}
      />
    );
  }
  return <DepositMatchList depositAllocations={depositAllocations} hasSender={senderName !== null} />;
}
