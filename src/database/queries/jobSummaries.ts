import type { JobSummary } from '../../domain/entries';
import { getJobClient, getJobColor, type Job } from '../../domain/job';
import type { Tag } from '../../domain/tag';
import { jobs, tags } from '../schema';

/** The columns that `convertRowToJobSummary` reads. The query joins `jobs` and left-joins `tags`. */
export const jobSummaryColumns = {
  job: {
    id: jobs.id,
    title: jobs.title,
    tagId: jobs.tagId,
    color: jobs.color,
    clientName: jobs.clientName,
    vatMode: jobs.vatMode,
    status: jobs.status,
  },
  tag: { name: tags.name, color: tags.color },
};

interface JobSummaryRow {
  job: Pick<Job, keyof typeof jobSummaryColumns.job>;
  tag: Pick<Tag, 'name' | 'color'> | null;
}

export function convertRowToJobSummary({ job, tag }: JobSummaryRow): JobSummary {
  const { id, title, tagId, vatMode, status } = job;
  return { id, title, tagId, vatMode, status, color: getJobColor(job, tag), client: getJobClient(job, tag) };
}
