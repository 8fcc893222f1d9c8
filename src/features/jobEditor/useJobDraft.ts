import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { findJob } from '../../database/queries/jobs';
import { findTemplateJob } from '../../database/queries/jobSuggestions';
import type { Job } from '../../domain/job';
import { createDraft, editDraft, rebaseDraft, resolveDraft } from '../../domain/jobDraft';
import type { PrefillPart } from '../../domain/jobPrefill';
import { useServices } from '../../services/services';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';

export type DraftController = ReturnType<typeof useJobDraft>;

/** Holds the unsaved edits of `initialJob`, and merges in every commit that changes the stored job meanwhile. */
export function useJobDraft(initialJob: Job, prefillParts: readonly PrefillPart[], clientName: string) {
  const { generateId } = useServices();
  const { currentDate } = useStoreState();
  const [draft, setDraft] = useState(() => createDraft(initialJob, prefillParts, generateId()));

  const storedJob = useQuery(findJob, initialJob.id);
  if (storedJob && !isEqual(storedJob, draft.baseJob)) setDraft(rebaseDraft(draft, storedJob));

  const latestJob = useQuery(findTemplateJob, clientName.trim().normalize('NFC'), draft.editedJob.tagId);
  const prefillSource = { template: draft.prefillParts.length > 0 ? latestJob : null, currentDate };
  const { job, feeError } = resolveDraft(draft, prefillSource);

  /** `transformJob` receives the latest job, so a dialog or an Undo button can call it after other edits. */
  function changeJob(transformJob: (currentJob: Job) => Job) {
    const nextPaymentId = generateId();
    setDraft((currentDraft) => {
      const currentJob = resolveDraft(currentDraft, prefillSource).job;
      return editDraft(currentDraft, currentJob, transformJob(currentJob), nextPaymentId);
    });
  }

  return {
    job,
    baseJob: draft.baseJob,
    storedJob,
    prefillSource,
    feeText: draft.feeText,
    feeError,
    hasChanges: feeError !== null || !isEqual(job, draft.baseJob),
    changeJob,
    setFields: (fields: Partial<Job>) => changeJob((currentJob) => ({ ...currentJob, ...fields })),
    setFeeText: (feeText: string) => setDraft((currentDraft) => ({ ...currentDraft, feeText })),
  };
}
