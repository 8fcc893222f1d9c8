import { useState } from 'react';

import type { IsoDate } from '../../../domain/dates';
import type { Job } from '../../../domain/job';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Button } from '../../../ui/Button';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { BusyDatePicker } from '../BusyDatePicker';

interface DuplicatePanelProps {
  job: Job;
  onConfirm: (startDate: IsoDate) => void;
  onBack: () => void;
}

export function DuplicatePanel({ job, onConfirm, onBack }: DuplicatePanelProps) {
  const { t, formatDate } = useLocalization();
  const { currentDate } = useStoreState();
  const [startDate, setStartDate] = useState(currentDate);
  const confirmLabel = t('jobEditor.actions.duplicateConfirm', { date: formatDate(startDate, currentDate) });

  return (
    <SheetPanel
      title={t('jobEditor.actions.duplicateTitle')}
      footer={<Button label={confirmLabel} onPress={() => onConfirm(startDate)} />}
      onBack={onBack}
    >
      <BusyDatePicker job={job} selectedDate={startDate} onSelect={setStartDate} />
    </SheetPanel>
  );
}
