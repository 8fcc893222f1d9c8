import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import type { JobSearch } from '../../database/queries/jobList';
import { useStoreState } from '../../store/useStore';

export const STATUS_FILTERS = ['all', 'open', 'unpaid', 'paid'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export type JobListCriteria = ReturnType<typeof useJobListCriteria>;

/** The status filter is the route parameter `filter`, so that other screens and widgets can link to Unpaid. */
export function useJobListCriteria() {
  const { filter } = useLocalSearchParams();
  const { tags } = useStoreState();
  const [typedText, setTypedText] = useState('');
  const [tagId, setTagId] = useState<string | null>(null);
  // The field updates before the query runs.
  const searchText = useDeferredValue(typedText).trim();

  // A tag that has since been deleted filters nothing.
  const tag = tags.find(({ id }) => id === tagId);
  const search: JobSearch = { searchText, tagId: tag?.id };
  const status = STATUS_FILTERS.find((candidate) => candidate === filter) ?? 'all';
  const setStatus = (nextStatus: StatusFilter) => router.setParams({ filter: nextStatus });

  function resetCriteria() {
    setTypedText('');
    setTagId(null);
    setStatus('all');
  }

  return {
    status,
    typedText,
    tag,
    search,
    isSearching: searchText !== '' || tag !== undefined,
    /** A React key that resets a list's scroll position and pages when the criteria change. */
    listKey: JSON.stringify([status, search]),
    setStatus,
    setTypedText,
    setTagId,
    resetCriteria,
  };
}
