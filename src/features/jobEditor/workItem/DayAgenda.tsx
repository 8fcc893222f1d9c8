import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Job } from '../../../domain/job';
import { findOverlappingItem, type WorkItem } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { Notice } from '../../../ui/Notice';
import { describeItemTimes } from '../schedule/describeWorkItem';
import { useBusyItems } from '../useBusyItems';

/** Says what else is on the days of `item`, and warns when the times overlap. The warning blocks nothing. */
export function DayAgenda({ job, item }: { job: Job; item: WorkItem }) {
  const localization = useLocalization();
  const { t } = localization;
  const otherItems = useBusyItems(job, item).filter(({ id }) => id !== item.id);

  const overlappingItem = findOverlappingItem(item, otherItems);
  if (overlappingItem) {
    const time = describeItemTimes(overlappingItem, localization);
    return (
      <Notice
        icon={TriangleAlert}
        tone="expected"
        message={t('jobEditor.item.overlap', { title: overlappingItem.title, time })}
      />
    );
  }

  const [firstItem, ...laterItems] = otherItems;
  if (!firstItem) {
    return <Notice icon={CalendarCheck} tone="received" message={t('jobEditor.item.freeDay')} />;
  }
  const items = laterItems.length > 0 ? `${firstItem.title} +${laterItems.length}` : firstItem.title;
  return <Notice icon={CalendarClock} tone="neutral" message={t('jobEditor.item.busyDay', { items })} />;
}
