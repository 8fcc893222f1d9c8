import { useState } from 'react';

import { validateAmount } from '../../../domain/amount';
import type { IsoDate } from '../../../domain/dates';
import { getJobFee, upsertWorkItem } from '../../../domain/job';
import { formatAmountText } from '../../../domain/jobDraft';
import { changeWorkItems, listItemsInScope, removeWorkItems, type SeriesScope } from '../../../domain/series';
import { lowerSettlements } from '../../../domain/settlements';
import { createWorkItem, hasValidTimes, locationSchema, type WorkItem } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import type { DraftController } from '../useJobDraft';

export type WorkItemForm = ReturnType<typeof useWorkItemForm>;

/** Edits `item`, or a new item of `defaults` when there is none. The draft changes only in `applyItem` and `removeItem`. */
export function useWorkItemForm(
  draft: DraftController,
  item: WorkItem | undefined,
  defaults: { typeId: string; date: IsoDate },
) {
  const { t, formatAmount } = useLocalization();
  const { dialogs, generateId } = useServices();
  const [values, setValues] = useState(
    () => item ?? createWorkItem(generateId(), defaults.typeId, defaults.date),
  );
  const [scope, setScope] = useState<SeriesScope>('single');
  const [feeText, setFeeText] = useState(formatAmountText(values.occurrenceAmount ?? 0));
  const fee = values.occurrenceAmount === null ? null : validateAmount(feeText);
  const location = locationSchema.safeParse(values.location);
  const nextItem = {
    ...values,
    location: location.data ?? '',
    occurrenceAmount: fee?.amount ?? values.occurrenceAmount,
  };

  function applyItem() {
    draft.changeJob((job) =>
      item ? changeWorkItems(job, { item, nextItem, scope }, generateId) : upsertWorkItem(job, nextItem),
    );
  }

  async function removeItem(removedItem: WorkItem) {
    const removedItems = listItemsInScope(draft.job, removedItem, scope);
    const nextJob = removeWorkItems(draft.job, removedItems);
    draft.setFields(nextJob);

    const amount = getJobFee(nextJob) - getJobFee(lowerSettlements(nextJob, removedItems));
    if (amount === 0) return;
    const choice = await dialogs.showDialog({
      title: t('jobEditor.repeat.lowerTitle', { amount: formatAmount(amount) }),
      message: t('jobEditor.repeat.lowerMessage'),
      actions: [
        { id: 'keep', label: t('jobEditor.repeat.keepAmount'), style: 'cancel' },
        { id: 'lower', label: t('jobEditor.repeat.lower') },
      ],
    });
    if (choice === 'lower') draft.changeJob((job) => lowerSettlements(job, removedItems));
  }

  return {
    /** As typed. */
    values,
    /** `values` with the location trimmed and normalised, and the amount of `feeText`. */
    nextItem,
    scope,
    hasFollowingItems: item !== undefined && listItemsInScope(draft.job, item, 'following').length > 1,
    locationError: location.error?.issues[0]?.message,
    timeError: hasValidTimes(values) ? null : t('jobEditor.item.endBeforeStart'),
    feeText,
    feeError: fee?.amount === 0 ? 'amountRequired' : fee?.error,
    setFeeText,
    setFields: (fields: Partial<WorkItem>) => setValues((currentValues) => ({ ...currentValues, ...fields })),
    setScope,
    applyItem,
    removeItem,
  };
}
