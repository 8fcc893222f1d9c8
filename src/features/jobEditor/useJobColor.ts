import { getJobColor, type Job } from '../../domain/job';
import type { PaletteColor } from '../../domain/paletteColor';
import { useStoreState } from '../../store/useStore';

export function useJobColor(job: Job): PaletteColor {
  const tag = useStoreState().tags.find(({ id }) => id === job.tagId);
  return getJobColor(job, tag);
}
