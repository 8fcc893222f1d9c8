import type { JobListCriteria } from './useJobListCriteria';
import { useLocalization } from '../../i18n/useLocalization';
import { EmptyState } from '../../ui/EmptyState';

export function NoResults({ criteria }: { criteria: JobListCriteria }) {
  const { t } = useLocalization();
  const { status, isSearching, resetCriteria } = criteria;
  const action = { label: t('jobList.empty.showAll'), variant: 'secondary', onPress: resetCriteria } as const;

  if (isSearching || status === 'all') {
    return (
      <EmptyState
        title={t('jobList.empty.noResults')}
        message={t('jobList.empty.noResultsHint')}
        action={action}
      />
    );
  }
  return <EmptyState title={t(`jobList.empty.${status}`)} action={action} />;
}
