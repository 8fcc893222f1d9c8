import { useState } from 'react';

import { addSeries } from '../../../domain/series';
import {
  createSeriesOptions,
  validateSeriesOptions,
  type SeriesOptions,
} from '../../../domain/seriesOptions';
import type { WorkItem } from '../../../domain/workItem';
import { useServices } from '../../../services/services';
import type { DraftController } from '../useJobDraft';

export type SeriesForm = ReturnType<typeof useSeriesForm>;

/** An option follows `item` until the user sets it, so going back to change the date loses nothing. */
export function useSeriesForm(draft: DraftController, item: WorkItem) {
  const { generateId } = useServices();
  const [overrides, setOverrides] = useState<Partial<SeriesOptions>>({});
  const options = { ...createSeriesOptions(draft.job, item, draft.prefillSource), ...overrides };
  const validation = validateSeriesOptions(item, options);

  return {
    ...validation,
    options,
    setOptions: (changes: Partial<SeriesOptions>) => setOverrides((current) => ({ ...current, ...changes })),
    applySeries: () => draft.setFields(addSeries(draft.job, validation.plan, generateId)),
  };
}
