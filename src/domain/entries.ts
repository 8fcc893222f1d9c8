import type { PaletteColor } from './paletteColor';
import type { Payment, PaymentBalance } from './payment';
import type { VatMode } from './tax';
import type { WorkItem, WorkStatus } from './workItem';

/** What a row or chip shows of a job, with `color` and `client` resolved from its tag. */
export interface JobSummary {
  id: string;
  title: string;
  tagId: string | null;
  color: PaletteColor;
  /** Empty when the job has neither a client name nor a tag. */
  client: string;
  vatMode: VatMode;
  status: WorkStatus;
}

/** A work item as range queries return it. */
export interface WorkItemEntry extends WorkItem {
  job: JobSummary;
}

/** A payment as range queries return it. */
export interface PaymentEntry extends Payment, PaymentBalance {
  job: JobSummary;
}
