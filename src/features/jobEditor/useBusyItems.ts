import { useJobColor } from './useJobColor';
import { useScheduleTypeLookup } from './useScheduleTypeLookup';
import { listWorkItemsInRange } from '../../database/queries/workItems';
import type { DateRange } from '../../domain/dates';
import { getOccupiedRange, isHolidayDuplicate, type EventTiming } from '../../domain/deviceEvent';
import type { Job } from '../../domain/job';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import type { ToneName } from '../../ui/theme/colors';
import { useDeviceCalendar } from '../deviceCalendar/useDeviceCalendar';

interface BusyItem extends EventTiming {
  id: string;
  /** The title of another job or of an event, or the type's name for an item of the job that is being edited. */
  title: string;
  tone: ToneName;
}

/** Returns what is in the range: the stored work items of other jobs, those of `job` as edited, and device events. */
export function useBusyItems(job: Job, { startDate, endDate }: DateRange): BusyItem[] {
  const { t } = useLocalization();
  const jobColor = useJobColor(job);
  const getScheduleType = useScheduleTypeLookup();
  const storedItems = useQuery(listWorkItemsInRange, { startDate, endDate });
  const { events } = useDeviceCalendar({ startDate, endDate });

  const otherItems = storedItems
    .filter((item) => item.job.id !== job.id)
    .map((item): BusyItem => ({ ...item, title: item.job.title, tone: item.job.color }));
  const ownItems = job.workItems.map((item): BusyItem => ({
    ...item,
    title: getScheduleType(item.typeId).name,
    tone: jobColor,
  }));
  const eventItems = events
    .filter((event) => !isHolidayDuplicate(event))
    .map((event): BusyItem => ({
      ...event,
      id: event.key,
      title: event.title || t('deviceCalendar.untitled'),
      tone: 'neutral',
    }));

  return [...otherItems, ...ownItems, ...eventItems].filter(
    (item) => item.startDate <= endDate && getOccupiedRange(item).endDate >= startDate,
  );
}
