import type { WorkItemForm } from './useWorkItemForm';
import { addDays, type IsoDate } from '../../../domain/dates';
import type { Job } from '../../../domain/job';
import { MAX_ITEM_DURATION_DAYS } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { Button } from '../../../ui/Button';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { BusyDatePicker } from '../BusyDatePicker';

interface EndDatePanelProps {
  job: Job;
  form: WorkItemForm;
  onBack: () => void;
}

export function EndDatePanel({ job, form, onBack }: EndDatePanelProps) {
  const { t } = useLocalization();
  const { startDate, endDate } = form.values;

  function selectEndDate(date: IsoDate) {
    form.setFields({ endDate: date });
    onBack();
  }

  return (
    <SheetPanel
      title={t('jobEditor.item.endDate')}
      footer={
        endDate > startDate && (
          <Button
            label={t('jobEditor.item.oneDay')}
            variant="secondary"
            onPress={() => selectEndDate(startDate)}
          />
        )
      }
      onBack={onBack}
    >
      <BusyDatePicker
        job={job}
        selectedDate={endDate}
        minDate={startDate}
        maxDate={addDays(startDate, MAX_ITEM_DURATION_DAYS)}
        onSelect={selectEndDate}
      />
    </SheetPanel>
  );
}
