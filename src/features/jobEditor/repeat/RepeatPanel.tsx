import { useState } from 'react';

import { RecurrenceFields } from './RecurrenceFields';
import { SeriesFeeFields } from './SeriesFeeFields';
import { SeriesFooter } from './SeriesFooter';
import type { SeriesForm } from './useSeriesForm';
import type { IsoDate } from '../../../domain/dates';
import type { Job } from '../../../domain/job';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Button } from '../../../ui/Button';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { BusyDatePicker } from '../BusyDatePicker';
import { PaydayPicker } from '../payday/PaydayPicker';
import { usePaydayConfirmLabel } from '../payday/usePaydayConfirmLabel';
import { useRequiredInput } from '../useRequiredInput';

interface RepeatPanelProps {
  job: Job;
  form: SeriesForm;
  onBack: () => void;
  onClose: () => void;
}

/** Asks for the dates and then for the fee. The fee has its own step, which keeps its input above the keyboard. */
export function RepeatPanel({ job, form, onBack, onClose }: RepeatPanelProps) {
  const { t, formatDateWithWeekday, formatMonth } = useLocalization();
  const { currentDate } = useStoreState();
  const [step, setStep] = useState<'dates' | 'untilDate' | 'fee' | 'payday'>('dates');
  const { options, plan, setOptions } = form;
  const { startDate } = plan.item;
  const { inputRef, visibleError, revealError } = useRequiredInput(options.amountText, form.amountError);
  const paydayLabel = usePaydayConfirmLabel(options.payday);

  function selectUntilDate(untilDate: IsoDate) {
    setOptions({ untilDate });
    setStep('dates');
  }

  function confirmSeries() {
    if (form.amountError) return revealError();
    form.applySeries();
    onClose();
  }

  switch (step) {
    case 'dates':
      return (
        <SheetPanel
          key={step}
          title={t('jobEditor.repeat.from', { date: formatDateWithWeekday(startDate, currentDate) })}
          footer={<SeriesFooter form={form} step={step} onPress={() => setStep('fee')} />}
          onBack={onBack}
        >
          <RecurrenceFields form={form} onChooseUntilDate={() => setStep('untilDate')} />
        </SheetPanel>
      );
    case 'untilDate':
      return (
        <SheetPanel key={step} title={t('jobEditor.repeat.until')} onBack={() => setStep('dates')}>
          <BusyDatePicker
            job={job}
            selectedDate={options.untilDate}
            minDate={startDate}
            onSelect={selectUntilDate}
          />
        </SheetPanel>
      );
    case 'fee':
      return (
        <SheetPanel
          key={step}
          title={t('jobEditor.repeat.feeBasis')}
          footer={<SeriesFooter form={form} step={step} onPress={confirmSeries} />}
          onBack={() => setStep('dates')}
        >
          <SeriesFeeFields
            job={job}
            form={form}
            error={visibleError}
            inputRef={inputRef}
            onChoosePayday={() => setStep('payday')}
          />
        </SheetPanel>
      );
    case 'payday':
      return (
        <SheetPanel
          key={step}
          title={t('jobEditor.repeat.payday', { month: formatMonth(startDate) })}
          footer={<Button label={paydayLabel} onPress={() => setStep('fee')} />}
          onBack={() => setStep('fee')}
        >
          <PaydayPicker
            job={job}
            payday={options.payday}
            workDate={startDate}
            onChange={(payday) => setOptions({ payday })}
          />
        </SheetPanel>
      );
  }
}
