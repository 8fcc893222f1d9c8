import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { JobEditor } from './JobEditor';
import { MissingJobScreen } from './MissingJobScreen';
import { findJob } from '../../database/queries/jobs';
import type { Job } from '../../domain/job';
import { useQuery } from '../../store/useQuery';

export function StoredJobScreen() {
  // A job that this editor deletes stays on screen during the closing transition.
  const [deletedJob, setDeletedJob] = useState<Job | null>(null);
  const job = useQuery(findJob, String(useLocalSearchParams().id)) ?? deletedJob;
  if (!job) return <MissingJobScreen />;
  return <JobEditor key={job.id} job={job} mode="stored" onDeleted={() => setDeletedJob(job)} />;
}
