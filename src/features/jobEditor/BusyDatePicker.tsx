import { useState } from 'react';

import { useBusyItems } from './useBusyItems';
import { getMonthRange, getYearMonth, isDateInRange } from '../../domain/dates';
import { getOccupiedRange } from '../../domain/deviceEvent';
import type { Job } from '../../domain/job';
import { useStoreState } from '../../store/useStore';
import { DatePicker, type DatePickerProps } from '../../ui/calendar/DatePicker';

interface BusyDatePickerProps extends Pick<
  DatePickerProps,
  'selectedDate' | 'minDate' | 'maxDate' | 'onSelect'
> {
  job: Job;
}

/** A `DatePicker` with a dot for each device event and work item, including the unsaved items of `job`. */
export function BusyDatePicker({ job, ...pickerProps }: BusyDatePickerProps) {
  const { currentDate, settings } = useStoreState();
  const [visibleMonth, setVisibleMonth] = useState(getYearMonth(pickerProps.selectedDate));
  const busyItems = useBusyItems(job, getMonthRange(visibleMonth));
  return (
    <DatePicker
      {...pickerProps}
      currentDate={currentDate}
      firstWeekday={settings.firstWeekday}
      getBusyTones={(date) =>
        busyItems.filter((item) => isDateInRange(date, getOccupiedRange(item))).map((item) => item.tone)
      }
      onVisibleMonthChange={setVisibleMonth}
    />
  );
}
