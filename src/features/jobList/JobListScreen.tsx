import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { openNewJob } from './AddJobButton';
import { JobListHeader } from './JobListHeader';
import { PagedJobList } from './PagedJobList';
import { TagFilterPanel } from './TagFilterPanel';
import { UnpaidList } from './UnpaidList';
import { useJobListCriteria } from './useJobListCriteria';
import { hasAnyJob } from '../../database/queries/jobs';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';
import { Sheet } from '../../ui/sheet/Sheet';
import { BatchReceiptPanel } from '../payments/BatchReceiptPanel';
import { PaymentPanel } from '../payments/PaymentPanel';
import type { PaymentSelection } from '../payments/usePaymentSelection';

type Panel =
  | { kind: 'tagFilter' }
  | { kind: 'payment'; paymentId: string }
  | { kind: 'batchReceipt'; selection: PaymentSelection };

export function JobListScreen() {
  const hasJobs = useQuery(hasAnyJob);
  return <Screen>{hasJobs ? <JobBrowser /> : <FirstJobPrompt />}</Screen>;
}

function FirstJobPrompt() {
  const { t } = useLocalization();
  return (
    <>
      <TabHeader title={t('shell.tabs.jobs')} />
      <EmptyState
        title={t('calendar.emptyPrompt')}
        action={{ label: t('common.addJob'), icon: Plus, onPress: openNewJob }}
      />
    </>
  );
}

function JobBrowser() {
  const criteria = useJobListCriteria();
  const [panel, setPanel] = useState<Panel | null>(null);
  const closePanel = () => setPanel(null);
  const openPanel = useCallback((nextPanel: Panel) => {
    Keyboard.dismiss();
    setPanel(nextPanel);
  }, []);
  const openPayment = useCallback(
    (paymentId: string) => openPanel({ kind: 'payment', paymentId }),
    [openPanel],
  );

  function selectTag(tagId: string | null) {
    criteria.setTagId(tagId);
    closePanel();
  }

  function finishBatchReceipt(selection: PaymentSelection) {
    selection.endSelection();
    closePanel();
  }

  return (
    <>
      <JobListHeader criteria={criteria} onPressTag={() => openPanel({ kind: 'tagFilter' })} />
      {criteria.status === 'unpaid' ? (
        <UnpaidList
          criteria={criteria}
          onOpenPayment={openPayment}
          onMarkSelectionReceived={(selection) => openPanel({ kind: 'batchReceipt', selection })}
        />
      ) : (
        <PagedJobList
          key={criteria.listKey}
          status={criteria.status}
          criteria={criteria}
          onOpenPayment={openPayment}
        />
      )}
      <Sheet onClose={closePanel}>
        {panel && (
          <>
            {panel.kind === 'tagFilter' && (
              <TagFilterPanel selectedTagId={criteria.tag?.id ?? null} onSelect={selectTag} />
            )}
            {panel.kind === 'payment' && <PaymentPanel paymentId={panel.paymentId} onClose={closePanel} />}
            {panel.kind === 'batchReceipt' && (
              <BatchReceiptPanel
                payments={panel.selection.selectedPayments}
                onFinish={() => finishBatchReceipt(panel.selection)}
              />
            )}
          </>
        )}
      </Sheet>
    </>
  );
}
