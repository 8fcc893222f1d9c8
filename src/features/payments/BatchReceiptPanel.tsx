import { useState } from 'react';

import { AllocationRow } from './AllocationRow';
import { AmountCard, LargeAmount } from './AmountCard';
import { MarkReceivedButton } from './MarkReceivedButton';
import { ReceiptDatePanel } from './ReceiptDatePanel';
import { ReceiptDateRow } from './ReceiptDateRow';
import { ReceivedConfirmation } from './ReceivedConfirmation';
import { useMarkAllocationsReceived } from './useMarkAllocationsReceived';
import { allocateOutstandingAmount } from '../../domain/depositMatching';
import type { PaymentEntry } from '../../domain/entries';
import { sumOutstandingAmounts } from '../../domain/payment';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { ListCard } from '../../ui/ListCard';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

interface BatchReceiptPanelProps {
  /** Each has something outstanding. */
  payments: PaymentEntry[];
  onFinish: () => void;
}

/** Marks several payments received in full, on one date. */
export function BatchReceiptPanel({ payments, onFinish }: BatchReceiptPanelProps) {
  const { t } = useLocalization();
  const [date, setDate] = useState(useStoreState().currentDate);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { committedUpdates, markAllocationsReceived } = useMarkAllocationsReceived();
  const allocations = payments.map(allocateOutstandingAmount);
  const dateLabel = t('payments.form.receipt.date');

  if (committedUpdates) return <ReceivedConfirmation updates={committedUpdates} onFinish={onFinish} />;
  if (isPickingDate) {
    return (
      <ReceiptDatePanel
        title={dateLabel}
        date={date}
        onChange={setDate}
        onClose={() => setIsPickingDate(false)}
      />
    );
  }

  return (
    <SheetPanel
      title={t('payments.batchTitle')}
      footer={
        <MarkReceivedButton
          paymentCount={payments.length}
          onPress={() => markAllocationsReceived(allocations, date)}
        />
      }
    >
      <AmountCard
        label={t('payments.total')}
        footer={<ReceiptDateRow label={dateLabel} date={date} onPress={() => setIsPickingDate(true)} />}
      >
        <LargeAmount amount={sumOutstandingAmounts(payments)} />
      </AmountCard>
      <ListCard>
        {allocations.map((allocation) => (
          <AllocationRow key={allocation.payment.id} allocation={allocation} />
        ))}
      </ListCard>
    </SheetPanel>
  );
}
