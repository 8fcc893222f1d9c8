import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { JobEditor } from './JobEditor';
import { MissingJobScreen } from './MissingJobScreen';
import { findJob } from '../../database/queries/jobs';
import { isIsoDate } from '../../domain/dates';
import { createJob } from '../../domain/job';
import { copyJob } from '../../domain/jobCopy';
import { useServices } from '../../services/services';
import { useStore } from '../../store/useStore';

/** `/job/new`, or `/job/new?copyOf=<id>&startDate=<date>` for a duplicate. */
export function NewJobScreen() {
  const { copyOf, startDate } = useLocalSearchParams();
  const { generateId } = useServices();
  const store = useStore();
  const isCopy = typeof copyOf === 'string';

  const [job] = useState(() => {
    if (!isCopy) return createJob(generateId());
    const original = store.runQuery(findJob, copyOf);
    return (
      original && copyJob(original, isIsoDate(startDate) ? startDate : store.state.currentDate, generateId)
    );
  });

  return job ? <JobEditor job={job} mode={isCopy ? 'copy' : 'new'} /> : <MissingJobScreen />;
}
