import type { IsoDate } from '../../../domain/dates';
import type { ScheduleType } from '../../../domain/scheduleType';
import type { DraftController } from '../useJobDraft';

/** What the panels for a work item and for a payday share. */
export interface ItemPanelProps {
  draft: DraftController;
  /** The type that a new item starts with. */
  typeId?: string;
  /** The date that a new item starts with. */
  date?: IsoDate;
  onChangeKind?: (type: ScheduleType) => void;
  onClose: () => void;
}
