import { useState } from 'react';

import { AddItemChips } from './AddItemChips';
import { PaymentItemRow } from './PaymentItemRow';
import { WorkItemRow } from './WorkItemRow';
import { listScheduleEntries, selectEntriesFromDate } from '../../../domain/jobSchedule';
import type { ScheduleType } from '../../../domain/scheduleType';
import { useLocalization } from '../../../i18n/useLocalization';
import { Button } from '../../../ui/Button';
import { ListCard } from '../../../ui/ListCard';
import type { EditorPanel } from '../useEditorPanel';
import type { DraftController } from '../useJobDraft';
import { useReferenceDate } from '../useReferenceDate';

const MAX_UNCOLLAPSED_ROW_COUNT = 8;
const COLLAPSED_ROW_COUNT = 5;

interface ScheduleCardProps {
  draft: DraftController;
  onOpenPanel: (panel: EditorPanel) => void;
}

export function ScheduleCard({ draft, onOpenPanel }: ScheduleCardProps) {
  const { t } = useLocalization();
  const referenceDate = useReferenceDate();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = listScheduleEntries(draft.job);
  const isCollapsible = entries.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleEntries =
    isCollapsible && !isExpanded
      ? selectEntriesFromDate(entries, referenceDate, COLLAPSED_ROW_COUNT)
      : entries;

  /** A collapsed list could hide the new item. */
  function addItem(type: ScheduleType) {
    setIsExpanded(entries.length >= MAX_UNCOLLAPSED_ROW_COUNT);
    onOpenPanel({ kind: 'newItem', type });
  }

  return (
    <ListCard>
      {visibleEntries.map((entry) =>
        entry.kind === 'workItem' ? (
          <WorkItemRow key={entry.item.id} draft={draft} item={entry.item} onOpenPanel={onOpenPanel} />
        ) : (
          <PaymentItemRow
            key={entry.payment.id}
            draft={draft}
            payment={entry.payment}
            onOpenPanel={onOpenPanel}
          />
        ),
      )}
      {isCollapsible && (
        <Button
          label={
            isExpanded
              ? t('jobEditor.schedule.showFewer')
              : t('jobEditor.schedule.showAll', { entryCount: entries.length })
          }
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <AddItemChips isScheduleEmpty={entries.length === 0} onAdd={addItem} />
    </ListCard>
  );
}
