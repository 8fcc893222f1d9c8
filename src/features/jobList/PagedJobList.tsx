import { AddJobButton } from './AddJobButton';
import { JobRow } from './JobRow';
import { OverdueNotice } from './OverdueNotice';
import { ResultList } from './ResultList';
import type { JobListCriteria } from './useJobListCriteria';
import { useJobPages } from './useJobPages';
import type { JobPageRequest } from '../../database/queries/jobList';
import { ListCardCell } from '../../ui/ListCardCell';

interface PagedJobListProps {
  status: JobPageRequest['status'];
  criteria: JobListCriteria;
  onOpenPayment: (paymentId: string) => void;
}

export function PagedJobList({ status, criteria, onOpenPayment }: PagedJobListProps) {
  const { jobs, loadNextPage } = useJobPages({ ...criteria.search, status });
  const isUnfiltered = status === 'all' && !criteria.isSearching;
  return (
    <>
      <ResultList
        criteria={criteria}
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === jobs.length - 1}>
            <JobRow job={item} onOpenPayment={onOpenPayment} />
          </ListCardCell>
        )}
        ListHeaderComponent={
          isUnfiltered ? <OverdueNotice onPress={() => criteria.setStatus('unpaid')} /> : null
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
      />
      <AddJobButton />
    </>
  );
}
