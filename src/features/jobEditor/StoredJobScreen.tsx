import { useLocalSearchParams } from 'expo-router';

import { JobEditor } from './JobEditor';
import { MissingJobScreen } from './MissingJobScreen';
import { findJob } from '../../database/queries/jobs';
import { useQuery } from '../../store/useQuery';

export function StoredJobScreen() {
  const job = useQuery(findJob, String(useLocalSearchParams().id));
  return job ? <JobEditor key={job.id} job={job} mode="stored" /> : <MissingJobScreen />;
}
