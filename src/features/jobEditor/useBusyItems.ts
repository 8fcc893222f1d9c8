import { useJobColor } from './useJobColor';
import { useScheduleTypeLookup } from './useScheduleTypeLookup';
import { listWorkItemsInRange } from '../../database/queries/workItems';
import type { DateRange } from '../../domain/dates';
import type { Job } from '../../domain/job';
import type { PaletteColor } from '../../domain/paletteColor';
import type { WorkItem } from '../../domain/workItem';
import { useQuery } from '../../store/useQuery';

interface BusyItem extends WorkItem {
  /** Another job's title, or the type's name for an item of the job that is being edited. */
  title: string;
  color: PaletteColor;
}

/** Returns the work items in the range: those of `job` as it is being edited, and the stored ones of other jobs. */
export function useBusyItems(job: Job, { startDate, endDate }: DateRange): BusyItem[] {
  const color = useJobColor(job);
  const getScheduleType = useScheduleTypeLookup();
  const otherItems = useQuery(listWorkItemsInRange, { startDate, endDate })
    .filter((item) => item.job.id !== job.id)
    .map((item) => ({ ...item, title: item.job.title, color: item.job.color }));
  const ownItems = job.workItems
    .filter((item) => item.startDate <= endDate && item.endDate >= startDate)
    .map((item) => ({ ...item, title: getScheduleType(item.typeId).name, color }));
  return [...otherItems, ...ownItems];
}
