import type { PropsWithChildren } from 'react';

import { AmountCard, LargeAmount } from './AmountCard';
import { PaymentStatusBadge } from './PaymentStatusBadge';
import { ReceiptFormPanel } from './ReceiptFormPanel';
import type { PaymentEntry } from '../../domain/entries';
import { getPaymentState, sumReceipts } from '../../domain/payment';
import type { PaymentChange } from '../../domain/receipts';
import { joinDetails } from '../../i18n/joinDetails';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

interface PaymentOverviewPanelProps {
  payment: PaymentEntry;
  onMarkReceived: (change: PaymentChange) => void;
  onBack?: () => void;
}

/** The Mark received form while something is outstanding, and otherwise the amount received. `children` follow it. */
export function PaymentOverviewPanel({
  payment,
  onMarkReceived,
  onBack,
  children,
}: PropsWithChildren<PaymentOverviewPanelProps>) {
  const { t, formatPayday } = useLocalization();
  const { currentDate } = useStoreState();
  const state = getPaymentState(payment, currentDate);
  const headerProps = {
    title: payment.job.title,
    subtitle: joinDetails(payment.job.client, formatPayday(payment.payday, currentDate)),
    onBack,
  };
  // The status of an expected payment is its payday, which the subtitle already shows.
  const badge = state !== 'expected' && <PaymentStatusBadge payment={payment} />;

  if (payment.outstandingAmount > 0) {
    return (
      <ReceiptFormPanel
        {...headerProps}
        kind="receipt"
        payment={payment}
        badge={badge}
        onSubmit={onMarkReceived}
      >
        {children}
      </ReceiptFormPanel>
    );
  }

  return (
    <SheetPanel {...headerProps}>
      <AmountCard label={t('payments.form.receipt.amount')} badge={badge}>
        <LargeAmount amount={sumReceipts(payment.receipts)} />
      </AmountCard>
      {children}
    </SheetPanel>
  );
}
