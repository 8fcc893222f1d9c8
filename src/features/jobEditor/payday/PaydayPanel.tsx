import Split from 'lucide-react-native/icons/split';
import { useState, type PropsWithChildren } from 'react';

import { describeSplit } from './describeSplit';
import { InstalmentField } from './InstalmentField';
import { PaydayPicker } from './PaydayPicker';
import { usePaydayConfirmLabel } from './usePaydayConfirmLabel';
import { usePaydayForm } from './usePaydayForm';
import { setPayday } from '../../../domain/instalments';
import { getJobFee, type Job } from '../../../domain/job';
import type { Payment } from '../../../domain/payment';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { FormActions } from '../../../ui/form/FormActions';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { PanelHeaderButton } from '../PanelHeaderButton';
import type { ItemPanelProps } from '../schedule/itemPanelProps';
import { TypeChips } from '../schedule/TypeChips';
import { useRequiredInput } from '../useRequiredInput';

interface PaydayPanelProps extends ItemPanelProps {
  payment?: Payment;
}

export function PaydayPanel({
  draft,
  payment,
  typeId = 'payment',
  date,
  onChangeKind,
  onClose,
  children,
}: PropsWithChildren<PaydayPanelProps>) {
  const localization = useLocalization();
  const { currentDate } = useStoreState();
  const { t } = localization;
  const { job } = draft;
  const fee = getJobFee(job);
  const form = usePaydayForm(job, { payment, typeId, date });
  const { inputRef, visibleError, revealError } = useRequiredInput(form.amountField.text, form.error);
  const [startsWithAmount] = useState(fee === 0 || form.amountField.amount !== fee);
  const [isSplitting, setIsSplitting] = useState(false);
  const isAmountVisible = startsWithAmount || isSplitting;
  const confirmLabel = usePaydayConfirmLabel(form.payday);

  function applyJob(nextJob: Job) {
    draft.setFields(nextJob);
    onClose();
  }

  return (
    <SheetPanel
      title={t('jobEditor.payday.title')}
      accessory={
        !isAmountVisible && (
          <PanelHeaderButton
            label={t('jobEditor.payday.split')}
            icon={Split}
            onPress={() => setIsSplitting(true)}
          />
        )
      }
      footer={
        <FormActions
          saveLabel={confirmLabel}
          onSave={() => (form.error ? revealError() : applyJob(form.nextJob))}
          onDelete={payment?.payday ? () => applyJob(setPayday(job, payment, null)) : undefined}
        />
      }
    >
      <TypeChips
        typeId={form.payday.typeId}
        onChange={(nextTypeId) => form.setPayday({ ...form.payday, typeId: nextTypeId })}
        onChangeKind={onChangeKind}
      />
      {isAmountVisible && (
        <InstalmentField
          field={form.amountField}
          isWholeFee={fee === 0}
          autoFocus={isSplitting}
          summary={form.error ? '' : describeSplit({ ...form, job }, currentDate, localization)}
          error={visibleError}
          inputRef={inputRef}
        />
      )}
      <PaydayPicker
        job={job}
        payday={form.payday}
        workDate={form.workDate}
        defaultExactDate={payment?.payday ? undefined : currentDate}
        onChange={form.setPayday}
      />
      {children}
    </SheetPanel>
  );
}
