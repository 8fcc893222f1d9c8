import { AgendaRow } from './AgendaRow';
import { setWorkItemDone } from '../../../database/commands/jobs';
import type { IsoDate } from '../../../domain/dates';
import type { WorkItemEntry } from '../../../domain/entries';
import { joinDetails } from '../../../i18n/joinDetails';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { useScheduleTypeLookup } from '../../jobEditor/useScheduleTypeLookup';

interface WorkItemRowProps {
  item: WorkItemEntry;
  date: IsoDate;
  onOpenJob: (jobId: string) => void;
}

export function WorkItemRow({ item, date, onOpenJob }: WorkItemRowProps) {
  const executeCommand = useExecuteCommand();
  const getScheduleType = useScheduleTypeLookup();
  const { job } = item;

  return (
    <AgendaRow
      title={job.title}
      details={joinDetails(getScheduleType(item.typeId).name, job.client, item.location)}
      timing={item}
      date={date}
      tone={job.color}
      isDone={item.doneAt !== null}
      onDoneChange={(isDone) => executeCommand(setWorkItemDone, { jobId: job.id, itemId: item.id, isDone })}
      onPress={() => onOpenJob(job.id)}
    />
  );
}
