import { range } from 'es-toolkit';
import { useState } from 'react';

import { getJobPage, type JobPageRequest } from '../../database/queries/jobList';
import { useQuery } from '../../store/useQuery';
import { useStore } from '../../store/useStore';

/** Returns the jobs of every loaded page. Each page is cached by itself, so `loadNextPage` reads only one. */
export function useJobPages(request: Omit<JobPageRequest, 'pageIndex'>) {
  const store = useStore();
  const [pageCount, setPageCount] = useState(1);
  // `useQuery` renders again after a commit, which also refreshes the later pages.
  const firstPage = useQuery(getJobPage, request);
  const laterPages = range(1, pageCount).map((pageIndex) =>
    store.runQuery(getJobPage, { ...request, pageIndex }),
  );
  const lastPage = laterPages.at(-1) ?? firstPage;

  return {
    jobs: [firstPage, ...laterPages].flatMap((page) => page.jobs),
    loadNextPage() {
      if (lastPage.hasNextPage) setPageCount(pageCount + 1);
    },
  };
}
