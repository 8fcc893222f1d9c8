import Repeat from 'lucide-react-native/icons/repeat';

import { describeItemDates, describeItemTimes } from './describeWorkItem';
import { ScheduleRow } from './ScheduleRow';
import { upsertWorkItem } from '../../../domain/job';
import type { WorkItem } from '../../../domain/workItem';
import { joinDetails } from '../../../i18n/joinDetails';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useStoreState } from '../../../store/useStore';
import { Icon } from '../../../ui/Icon';
import type { EditorPanel } from '../useEditorPanel';
import type { DraftController } from '../useJobDraft';
import { useScheduleTypeLookup } from '../useScheduleTypeLookup';

interface WorkItemRowProps {
  draft: DraftController;
  item: WorkItem;
  onOpenPanel: (panel: EditorPanel) => void;
}

export function WorkItemRow({ draft, item, onOpenPanel }: WorkItemRowProps) {
  const localization = useLocalization();
  const { clock, haptics } = useServices();
  const { currentDate } = useStoreState();
  const getScheduleType = useScheduleTypeLookup();
  const { t } = localization;
  const { name, tone } = getScheduleType(item.typeId);
  const dateText = describeItemDates(item, currentDate, localization);
  const isRepeating = item.seriesId !== null;

  function setDone(isDone: boolean) {
    if (isDone) haptics.playSuccess();
    const doneAt = isDone ? clock.getNow().toMillis() : null;
    draft.changeJob((job) => upsertWorkItem(job, { ...item, doneAt }));
  }

  return (
    <ScheduleRow
      title={name}
      subtitle={joinDetails(dateText, describeItemTimes(item, localization), item.location)}
      trailingLabel={isRepeating ? t('jobEditor.schedule.repeats') : undefined}
      checkbox={{
        label: t('jobEditor.schedule.markDone', { item: `${name}, ${dateText}` }),
        tone,
        isChecked: item.doneAt !== null,
        onChange: setDone,
      }}
      onPress={() => onOpenPanel({ kind: 'workItem', itemId: item.id })}
    >
      {isRepeating && <Icon icon={Repeat} size={16} color="secondary" />}
    </ScheduleRow>
  );
}
