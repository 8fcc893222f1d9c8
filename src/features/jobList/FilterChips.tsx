import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { STATUS_FILTERS, type JobListCriteria, type StatusFilter } from './useJobListCriteria';
import { countUnpaidPayments } from '../../database/queries/jobList';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

export function FilterChips({ criteria, onPressTag }: { criteria: JobListCriteria; onPressTag: () => void }) {
  const { t } = useLocalization();
  const { tags } = useStoreState();
  const unpaidCount = useQuery(countUnpaidPayments);
  const { tag } = criteria;
  const tagLabel = t('jobList.tagFilter.label');

  function formatLabel(status: StatusFilter): string {
    const name = t(`jobList.filters.${status}`);
    return status === 'unpaid' && unpaidCount > 0 ? `${name} ${unpaidCount}` : name;
  }

  const tagChip = (
    <Chip
      label={tag?.name ?? tagLabel}
      accessibilityLabel={tag ? `${tagLabel}, ${tag.name}` : tagLabel}
      trailingIcon={ChevronDown}
      isSelected={tag !== undefined}
      tone={tag?.color}
      onPress={onPressTag}
    />
  );

  // An active tag comes first in a row that is scrolled to its start, so that it is never off screen.
  return (
    <ChipRow key={tag?.id}>
      {tag && tagChip}
      {STATUS_FILTERS.map((status) => (
        <Chip
          key={status}
          role="radio"
          label={formatLabel(status)}
          isSelected={status === criteria.status}
          onPress={() => criteria.setStatus(status)}
        />
      ))}
      {!tag && tags.length > 0 && tagChip}
    </ChipRow>
  );
}
