import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';

import { DepositFields } from './DepositFields';
import { DepositFooter } from './DepositFooter';
import { DepositResults } from './DepositResults';
import { DuplicateDepositNotice } from './DuplicateDepositNotice';
import { useDepositAllocations } from './useDepositAllocations';
import { useDepositForm } from './useDepositForm';
import { listUnpaidPayments } from '../../database/queries/payments';
import type { IsoDate } from '../../domain/dates';
import type { Allocation } from '../../domain/depositMatching';
import type { PaymentEntry } from '../../domain/entries';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { closeScreen } from '../../ui/screen/closeScreen';
import { Screen } from '../../ui/screen/Screen';
import { StackScreen } from '../../ui/screen/StackScreen';
import { useDiscardConfirmation } from '../../ui/screen/useDiscardConfirmation';
import { Sheet } from '../../ui/sheet/Sheet';
import { ReceiptDatePanel } from '../payments/ReceiptDatePanel';
import { ReceivedConfirmation } from '../payments/ReceivedConfirmation';
import { useMarkAllocationsReceived } from '../payments/useMarkAllocationsReceived';

export function DepositScreen() {
  const { t } = useLocalization();
  const unpaidPayments = useQuery(listUnpaidPayments);
  const { committedUpdates, markAllocationsReceived } = useMarkAllocationsReceived();

  if (committedUpdates) {
    return (
      <Screen>
        <ReceivedConfirmation updates={committedUpdates} onFinish={closeScreen} />
      </Screen>
    );
  }
  if (unpaidPayments.length === 0) {
    return (
      <StackScreen title={t('deposits.title')}>
        <EmptyState
          title={t('deposits.nothingOwed')}
          action={{ label: t('common.close'), variant: 'secondary', onPress: closeScreen }}
        />
      </StackScreen>
    );
  }
  return <DepositEditor unpaidPayments={unpaidPayments} onConfirm={markAllocationsReceived} />;
}

interface DepositEditorProps {
  unpaidPayments: PaymentEntry[];
  onConfirm: (allocations: Allocation[], date: IsoDate) => void;
}

function DepositEditor({ unpaidPayments, onConfirm }: DepositEditorProps) {
  const { t } = useLocalization();
  const form = useDepositForm();
  const depositAllocations = useDepositAllocations(form, unpaidPayments);
  const { allocations } = depositAllocations;
  const [isPickingDate, setIsPickingDate] = useState(false);
  const closeDatePicker = () => setIsPickingDate(false);
  useDiscardConfirmation(allocations.length > 0);

  async function pasteMessage() {
    if (await form.pasteMessage()) depositAllocations.resetSelection();
  }

  return (
    <>
      <StackScreen
        title={t('deposits.title')}
        accessory={
          form.amount !== null && (
            <IconButton label={t('deposits.paste')} icon={ClipboardPaste} size={22} onPress={pasteMessage} />
          )
        }
        footer={
          <DepositFooter
            hasAmount={form.amount !== null}
            depositAllocations={depositAllocations}
            onPaste={pasteMessage}
            onConfirm={() => onConfirm(allocations, form.date)}
          />
        }
      >
        <DepositFields form={form} onPressDate={() => setIsPickingDate(true)} />
        {form.amount !== null && <DuplicateDepositNotice amount={form.amount} date={form.date} />}
        <DepositResults form={form} depositAllocations={depositAllocations} unpaidPayments={unpaidPayments} />
      </StackScreen>
      <Sheet onClose={closeDatePicker}>
        {isPickingDate && (
          <ReceiptDatePanel
            title={t('payments.form.receipt.date')}
            date={form.date}
            onChange={form.setDate}
            onClose={closeDatePicker}
          />
        )}
      </Sheet>
    </>
  );
}
