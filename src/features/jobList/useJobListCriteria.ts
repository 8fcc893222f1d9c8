import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import type { JobSearch } from '../../database/queries/jobList';
import { useStoreState } from '../../store/useStore';

export const STATUS_FILTERS = ['all', 'open', 'unpaid', 'paid'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export type JobListCriteria = ReturnType<typeof useJobListCriteria>;

interface Choices {
  status: StatusFilter;
  typedText: string;
  tagId: string | null;
}

const DEFAULT_CHOICES: Choices = { status: 'all', typedText: '', tagId: null };

export function useJobListCriteria() {
  const { tags } = useStoreState();
  const [{ status, typedText, tagId }, changeChoices] = useChoices();
  // The field updates before the query runs.
  const searchText = useDeferredValue(typedText).trim();
  // A tag that has since been deleted filters nothing.
  const tag = tags.find(({ id }) => id === tagId);
  const search: JobSearch = { searchText, tagId: tag?.id };

  return {
    status,
    typedText,
    tag,
    search,
    isSearching: searchText !== '' || tag !== undefined,
    /** A React key that resets a list's scroll position and pages when the criteria change. */
    listKey: JSON.stringify([status, search]),
    setStatus: (nextStatus: StatusFilter) => changeChoices({ status: nextStatus }),
    setTypedText: (nextText: string) => changeChoices({ typedText: nextText }),
    setTagId: (nextTagId: string | null) => changeChoices({ tagId: nextTagId }),
    resetCriteria: () => changeChoices(DEFAULT_CHOICES),
  };
}

/** A link with `?filter=` also clears the search and the tag, so that the list matches the total that linked to it. */
function useChoices() {
  const { filter } = useLocalSearchParams();
  const linkedStatus = STATUS_FILTERS.find((candidate) => candidate === filter);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [appliedStatus, setAppliedStatus] = useState<StatusFilter>();
  if (linkedStatus !== appliedStatus) {
    setAppliedStatus(linkedStatus);
    if (linkedStatus) setChoices({ ...DEFAULT_CHOICES, status: linkedStatus });
  }

  function changeChoices(changes: Partial<Choices>) {
    setChoices((previousChoices) => ({ ...previousChoices, ...changes }));
    // Without the parameter, the same link applies a second time.
    if (linkedStatus) router.setParams({ filter: undefined });
  }

  return [choices, changeChoices] as const;
}
