import { omit } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { FuzzyPaydayPicker } from './FuzzyPaydayPicker';
import type { IsoDate } from '../../../domain/dates';
import type { Job } from '../../../domain/job';
import { createDefaultPayday, resolvePayday, type Payday } from '../../../domain/payday';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { TimeField } from '../../../ui/form/TimeField';
import { ListCard } from '../../../ui/ListCard';
import { Notice } from '../../../ui/Notice';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { BusyDatePicker } from '../BusyDatePicker';

const PRECISIONS = ['fuzzy', 'exact'] as const;

interface PaydayPickerProps {
  job: Job;
  payday: Payday;
  /** The date of the work that is paid, from which the offered months count. */
  workDate: IsoDate;
  /** The date that the first switch to an exact payday selects. Defaults to the estimate date of `payday`. */
  defaultExactDate?: IsoDate;
  onChange: (payday: Payday) => void;
}

export function PaydayPicker({ job, payday, workDate, defaultExactDate, onChange }: PaydayPickerProps) {
  const { t, formatDate } = useLocalization();
  const { currentDate } = useStoreState();
  const { typeId } = payday;
  const precision = payday.kind === 'exact' ? 'exact' : 'fuzzy';
  const { estimateDate } = resolvePayday(payday);
  const [otherPayday, setOtherPayday] = useState<Payday | null>(null);

  /** Each precision keeps its choice, so that a look at the other one loses nothing. */
  function changePrecision(nextPrecision: typeof precision) {
    if (nextPrecision === precision) return;
    const defaultPayday: Payday =
      nextPrecision === 'exact'
        ? { typeId, kind: 'exact', date: defaultExactDate ?? estimateDate }
        : createDefaultPayday(typeId, workDate);
    setOtherPayday(payday);
    onChange({ ...(otherPayday ?? defaultPayday), typeId });
  }

  return (
    <>
      <SegmentedControl
        label={t('jobEditor.payday.precision')}
        options={PRECISIONS.map((value) => ({ value, label: t(`jobEditor.payday.${value}`) }))}
        value={precision}
        onChange={changePrecision}
      />
      {payday.kind === 'exact' ? (
        <>
          <BusyDatePicker
            job={job}
            selectedDate={payday.date}
            onSelect={(date) => onChange({ ...payday, date })}
          />
          <ListCard>
            <TimeField
              label={t('jobEditor.item.time')}
              time={payday.time ?? null}
              onChange={(time) => onChange({ ...payday, time })}
              onClear={() => onChange(omit(payday, ['time']))}
            />
          </ListCard>
        </>
      ) : (
        <>
          <FuzzyPaydayPicker
            payday={payday}
            workDate={workDate}
            onChange={(timing) => onChange({ ...timing, typeId })}
          />
          <Notice
            icon={Clock}
            tone="expected"
            message={t('jobEditor.payday.overdueHint', {
              date: formatDate(estimateDate, currentDate),
            })}
          />
        </>
      )}
    </>
  );
}
