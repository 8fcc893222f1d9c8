import Lock from 'lucide-react-native/icons/lock';

import { hasReceipt, setVatMode } from '../../../domain/jobFee';
import type { VatMode } from '../../../domain/tax';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListCard } from '../../../ui/ListCard';
import { Notice } from '../../../ui/Notice';
import { RadioRow } from '../../../ui/RadioRow';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import type { DraftController } from '../useJobDraft';

export function EntryModePanel({ draft, onClose }: { draft: DraftController; onClose: () => void }) {
  const { t } = useLocalization();
  const isIncluded = draft.job.vatMode === 'included';
  const isLocked = hasReceipt(draft.job);

  function selectVatMode(vatMode: VatMode) {
    draft.changeJob((job) => setVatMode(job, vatMode).job);
    onClose();
  }

  return (
    <SheetPanel title={t('jobEditor.fee.entryModeTitle')}>
      <ListCard>
        <RadioRow
          title={t('jobEditor.fee.beforeTax')}
          subtitle={t('jobEditor.fee.beforeTaxHint')}
          isSelected={!isIncluded}
          isDisabled={isLocked && isIncluded}
          onPress={() => selectVatMode(isIncluded ? 'added' : draft.job.vatMode)}
        />
        <RadioRow
          title={t('jobEditor.fee.vatIncluded')}
          subtitle={t('jobEditor.fee.vatIncludedHint')}
          isSelected={isIncluded}
          isDisabled={isLocked && !isIncluded}
          onPress={() => selectVatMode('included')}
        />
      </ListCard>
      {isLocked && <Notice icon={Lock} tone="neutral" message={t('jobEditor.fee.vatLocked')} />}
    </SheetPanel>
  );
}
