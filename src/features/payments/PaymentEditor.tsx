import { compact } from 'es-toolkit';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { PaymentActions, type PaymentAction } from './PaymentActions';
import { PaymentHistory } from './PaymentHistory';
import { PaymentOverviewPanel } from './PaymentOverviewPanel';
import { PaymentRequestDates } from './PaymentRequestDates';
import { ReceiptFormPanel } from './ReceiptFormPanel';
import type { ReceiptFormTarget } from './useReceiptForm';
import type { PaymentEntry } from '../../domain/entries';
import { sumReceipts } from '../../domain/payment';
import type { PaymentChange } from '../../domain/receipts';
import { useLocalization } from '../../i18n/useLocalization';
import { Notice } from '../../ui/Notice';

interface PaymentEditorProps {
  payment: PaymentEntry;
  /** Links to other screens, shown before Write off and Refund. */
  links?: PaymentAction[];
  /** Receives the new receipt from the Mark received form. */
  onMarkReceived: (change: PaymentChange) => void;
  /** Receives every other change. */
  onChange: (change: PaymentChange) => void;
  onBack?: () => void;
}

/** The panels of one payment, whether it is stored or belongs to a draft. */
export function PaymentEditor({ payment, links = [], onMarkReceived, onChange, onBack }: PaymentEditorProps) {
  const { t } = useLocalization();
  const [formTarget, setFormTarget] = useState<ReceiptFormTarget | null>(null);

  if (formTarget) {
    const { kind, receipt } = formTarget;
    return (
      <ReceiptFormPanel
        {...formTarget}
        payment={payment}
        title={t(receipt ? `payments.form.${kind}.editTitle` : 'payments.form.newRefundTitle')}
        subtitle={payment.job.title}
        onSubmit={onChange}
        onRemove={receipt && (() => onChange({ kind: 'removeReceipt', receiptId: receipt.id }))}
        onBack={() => setFormTarget(null)}
      >
        {kind === 'refund' && <Notice icon={Info} tone="neutral" message={t('payments.form.refundHint')} />}
      </ReceiptFormPanel>
    );
  }

  const actions = compact([
    ...links,
    payment.outstandingAmount > 0 && {
      label: t('payments.actions.writeOff'),
      icon: CircleSlash,
      onPress: () => onChange({ kind: 'writeOff' }),
    },
    sumReceipts(payment.receipts) > 0 && {
      label: t('payments.actions.refund'),
      icon: Undo2,
      onPress: () => setFormTarget({ kind: 'refund' }),
    },
  ]);

  return (
    <PaymentOverviewPanel payment={payment} onMarkReceived={onMarkReceived} onBack={onBack}>
      <PaymentHistory
        payment={payment}
        onPressReceipt={(receipt) =>
          setFormTarget({ kind: receipt.amount < 0 ? 'refund' : 'receipt', receipt })
        }
        onClearWriteOff={() => onChange({ kind: 'clearWriteOff' })}
      />
      <PaymentActions actions={actions} />
      <PaymentRequestDates payment={payment} align="center" />
    </PaymentOverviewPanel>
  );
}
