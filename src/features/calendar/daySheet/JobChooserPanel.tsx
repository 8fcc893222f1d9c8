import { unionBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';

import { getJobPage } from '../../../database/queries/jobList';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/form/SearchField';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { Text } from '../../../ui/Text';

interface JobChooserPanelProps {
  onSelectJob: (jobId: string) => void;
  onSelectNewJob: () => void;
  onBack: () => void;
}

/** Lists open jobs first, then the most recent others. A cancelled job is left out: its new item would not show. */
export function JobChooserPanel({ onSelectJob, onSelectNewJob, onBack }: JobChooserPanelProps) {
  const { t } = useLocalization();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const openPage = useQuery(getJobPage, { searchText, status: 'open' });
  const recentPage = useQuery(getJobPage, { searchText });
  const jobs = unionBy(openPage.jobs, recentPage.jobs, (job) => job.id).filter(
    (job) => job.status !== 'cancelled',
  );

  return (
    <SheetPanel
      title={t('calendar.jobChooser.title')}
      footer={<Button label={t('calendar.jobChooser.newJob')} icon={Plus} onPress={onSelectNewJob} />}
      onBack={onBack}
    >
      <SearchField label={t('calendar.jobChooser.search')} value={typedText} onChangeText={setTypedText} />
      {jobs.length === 0 ? (
        <EmptyState title={t('calendar.jobChooser.noResults')} />
      ) : (
        <ListCard>
          {jobs.map((job) => (
            <ListRow
              key={job.id}
              title={job.title}
              subtitle={job.client}
              leading={<Avatar content={job.client || job.title} tone={job.color} />}
              onPress={() => onSelectJob(job.id)}
            />
          ))}
        </ListCard>
      )}
      {recentPage.hasNextPage && (
        <Text variant="caption" color="secondary" align="center">
          {t('calendar.jobChooser.olderJobsHint')}
        </Text>
      )}
    </SheetPanel>
  );
}
