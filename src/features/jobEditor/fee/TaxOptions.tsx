import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { describeRefusal } from './describeFeeError';
import { setVatMode, setWithholdingRate, type JobChange } from '../../../domain/jobFee';
import { NONZERO_WITHHOLDING_RATES, type WithholdingRate } from '../../../domain/tax';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { FieldError } from '../../../ui/form/FieldError';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SwitchRow } from '../../../ui/SwitchRow';
import type { DraftController } from '../useJobDraft';

export function TaxOptions({ draft }: { draft: DraftController }) {
  const localization = useLocalization();
  const { defaultWithholdingRate } = useStoreState().settings;
  const [lastChange, setLastChange] = useState<JobChange | null>(null);
  const { t } = localization;
  const { job } = draft;
  const refusal = isEqual(lastChange?.job, job) ? lastChange?.refusal : null;
  const refusalMessage = refusal && <FieldError message={describeRefusal(refusal, localization)} />;

  function applyChange(change: JobChange) {
    setLastChange(change);
    draft.setFields(change.job);
  }

  const changeRate = (rate: WithholdingRate) => applyChange(setWithholdingRate(job, rate));

  return (
    <>
      <SwitchRow
        title={t('jobEditor.fee.withholding')}
        isOn={job.withholdingRate !== 'none'}
        onChange={(isOn) => changeRate(isOn ? defaultWithholdingRate : 'none')}
      />
      {job.withholdingRate !== 'none' && (
        <SegmentedControl
          label={t('jobEditor.fee.withholdingRate')}
          options={NONZERO_WITHHOLDING_RATES.map((value) => ({
            value,
            label: t(`common.withholdingRates.${value}`),
          }))}
          value={job.withholdingRate}
          onChange={changeRate}
        />
      )}
      {refusal?.reason === 'belowReceipts' && refusalMessage}
      <SwitchRow
        title={t(job.vatMode === 'included' ? 'jobEditor.fee.includeVat' : 'jobEditor.fee.addVat')}
        isOn={job.vatMode !== 'none'}
        onChange={(isOn) => applyChange(setVatMode(job, isOn ? 'added' : 'none'))}
      />
      {refusal?.reason === 'vatLocked' && refusalMessage}
    </>
  );
}
