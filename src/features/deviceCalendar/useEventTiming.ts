import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { EventDetails } from '../../domain/deviceEvent';
import { applyTimingChanges, type DraftTiming, type EventDraft } from '../../domain/eventDraft';

const TIMING_FIELDS = ['isAllDay', 'startDate', 'startTime', 'endDate', 'endTime'] as const;

/** Binds the timing fields of `form` as one value, because a change to the start also moves the end. */
export function useEventTiming(form: UseFormReturn<EventDraft, unknown, EventDetails>) {
  const [isAllDay, startDate, startTime, endDate, endTime] = useWatch({
    control: form.control,
    name: TIMING_FIELDS,
  });
  const timing: DraftTiming = { isAllDay, startDate, startTime, endDate, endTime };

  function changeTiming(changes: Partial<DraftTiming>) {
    const nextTiming = applyTimingChanges(timing, changes);
    for (const name of TIMING_FIELDS) form.setValue(name, nextTiming[name], { shouldDirty: true });
    void form.trigger('endDate');
  }

  return { timing, changeTiming };
}
