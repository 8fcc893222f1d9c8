import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { SenderScreen } from './SenderScreen';
import { findInvoiceSender } from '../../database/queries/invoices';
import { listPaymentsByIds } from '../../database/queries/payments';
import type { PaymentEntry } from '../../domain/entries';
import type { InvoiceSender } from '../../domain/invoiceSender';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { EmptyState } from '../../ui/EmptyState';
import { closeScreen } from '../../ui/screen/closeScreen';
import { StackScreen } from '../../ui/screen/StackScreen';

export interface PaymentRequest {
  payment: PaymentEntry;
  sender: InvoiceSender;
}

interface PaymentRequestLoaderProps {
  title: string;
  Editor: ComponentType<PaymentRequest>;
}

/** Shows `Editor` for the route's unpaid `paymentId`, after asking for the sender's details if none are stored. */
export function PaymentRequestLoader({ title, Editor }: PaymentRequestLoaderProps) {
  const { t } = useLocalization();
  const { paymentId } = useLocalSearchParams();
  const [payment] = useQuery(listPaymentsByIds, [String(paymentId)]);
  const sender = useQuery(findInvoiceSender);

  if (!payment || payment.outstandingAmount === 0) {
    return (
      <StackScreen title={title}>
        <EmptyState
          title={t('invoices.nothingOwed.title')}
          message={t('invoices.nothingOwed.message')}
          action={{ label: t('common.close'), onPress: closeScreen }}
        />
      </StackScreen>
    );
  }
  return sender ? (
    <Editor key={payment.id} payment={payment} sender={sender} />
  ) : (
    <SenderScreen afterSave="continue" />
  );
}
