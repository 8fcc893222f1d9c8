import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';

import { DepositMatchList } from './DepositMatchList';
import { ManualPaymentList } from './ManualPaymentList';
import type { DepositAllocations } from './useDepositAllocations';
import type { DepositForm } from './useDepositForm';
import type { PaymentEntry } from '../../domain/entries';
import { useLocalization } from '../../i18n/useLocalization';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';

interface DepositResultsProps {
  form: DepositForm;
  depositAllocations: DepositAllocations;
  unpaidPayments: PaymentEntry[];
}

/** What follows the fields: an introduction, the matches, or the payments to choose from. */
export function DepositResults({ form, depositAllocations, unpaidPayments }: DepositResultsProps) {
  const { t } = useLocalization();
  const { amount, senderName } = form;
  const { matches, isManual, manual } = depositAllocations;

  if (form.messageError) return null;
  if (amount === null) return <EmptyState title={t('deposits.intro')} message={t('deposits.introHint')} />;
  if (!isManual) {
    return <DepositMatchList depositAllocations={depositAllocations} hasSender={senderName !== null} />;
  }
  return (
    <>
      {matches.length === 0 ? (
        <Notice icon={SearchX} tone="neutral" message={t('deposits.noMatch')} />
      ) : (
        <Notice
          icon={Check}
          tone="received"
          message={t('deposits.manual.showMatches')}
          onPress={manual.selection.endSelection}
        />
      )}
      <ManualPaymentList payments={unpaidPayments} senderName={senderName} selection={manual.selection} />
    </>
  );
}
