import { useState } from 'react';

import type { IsoDate } from '../../../domain/dates';
import type { ScheduleType } from '../../../domain/scheduleType';
import { useStoreState } from '../../../store/useStore';
import { PaydayPanel } from '../payday/PaydayPanel';
import type { DraftController } from '../useJobDraft';
import { WorkItemPanel } from '../workItem/WorkItemPanel';

interface NewItemPanelProps {
  draft: DraftController;
  /** Without it, the panel starts at the first work type and offers the types of both kinds. */
  type?: ScheduleType;
  date?: IsoDate;
  onClose: () => void;
}

export function NewItemPanel({ draft, type: initialType, date, onClose }: NewItemPanelProps) {
  const { scheduleTypes } = useStoreState();
  const [type, setType] = useState(initialType ?? scheduleTypes.find(({ isPayment }) => !isPayment));
  const Panel = type?.isPayment ? PaydayPanel : WorkItemPanel;
  return (
    <Panel
      draft={draft}
      typeId={type?.id}
      date={date}
      onChangeKind={initialType ? undefined : setType}
      onClose={onClose}
    />
  );
}
