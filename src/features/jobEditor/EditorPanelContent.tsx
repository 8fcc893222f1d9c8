import { JobActionsPanel } from './actions/JobActionsPanel';
import { ColorPanel } from './details/ColorPanel';
import { EntryModePanel } from './fee/EntryModePanel';
import { PaydayPanel } from './payday/PaydayPanel';
import { PaymentShortcuts } from './payday/PaymentShortcuts';
import { ReceiptsPanel } from './payday/ReceiptsPanel';
import { NewItemPanel } from './schedule/NewItemPanel';
import type { EditorPanel } from './useEditorPanel';
import type { DraftController } from './useJobDraft';
import { WorkItemPanel } from './workItem/WorkItemPanel';
import type { Job } from '../../domain/job';
import { MissingPaymentPanel } from '../payments/MissingPaymentPanel';
import { TagPanel } from '../tags/TagPanel';

interface EditorPanelContentProps {
  panel: EditorPanel;
  draft: DraftController;
  hasChanges: boolean;
  onOpenPanel: (panel: EditorPanel) => void;
  onClose: () => void;
  onJobDeleted: () => void;
}

export function EditorPanelContent({
  panel,
  draft,
  hasChanges,
  onOpenPanel,
  onClose,
  onJobDeleted,
}: EditorPanelContentProps) {
  const { job } = draft;

  function setFieldsAndClose(fields: Partial<Job>) {
    draft.setFields(fields);
    onClose();
  }

  switch (panel.kind) {
    case 'tag':
      return <TagPanel onSaved={(tag) => setFieldsAndClose({ tagId: tag.id })} />;
    case 'color':
      return <ColorPanel color={job.color} onSelect={(color) => setFieldsAndClose({ color })} />;
    case 'entryMode':
      return <EntryModePanel draft={draft} onClose={onClose} />;
    case 'actions':
      return (
        <JobActionsPanel
          job={draft.baseJob}
          hasChanges={hasChanges}
          onClose={onClose}
          onDeleted={onJobDeleted}
        />
      );
    case 'newItem':
      return <NewItemPanel draft={draft} type={panel.type} date={panel.date} onClose={onClose} />;
    case 'workItem':
      return (
        <WorkItemPanel
          draft={draft}
          item={job.workItems.find(({ id }) => id === panel.itemId)}
          onClose={onClose}
        />
      );
    case 'receipts':
      return <ReceiptsPanel draft={draft} paymentId={panel.paymentId} onClose={onClose} />;
    case 'payday': {
      const payment = job.payments.find(({ id }) => id === panel.paymentId);
      if (!payment) return <MissingPaymentPanel onClose={onClose} />;
      return (
        <PaydayPanel draft={draft} payment={payment} onClose={onClose}>
          <PaymentShortcuts
            draft={draft}
            payment={payment}
            onOpenReceipts={() => onOpenPanel({ kind: 'receipts', paymentId: payment.id })}
            onClose={onClose}
          />
        </PaydayPanel>
      );
    }
  }
}
