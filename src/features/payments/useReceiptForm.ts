import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { translateReceiptError } from './translateReceiptError';
import { groupDigits, parseAmount } from '../../domain/amount';
import type { PaymentEntry } from '../../domain/entries';
import { sumReceipts, type Receipt } from '../../domain/payment';
import { createReceiptFormSchema } from '../../domain/receiptForm';
import { getReceiptDifference, type DifferenceResolution, type PaymentChange } from '../../domain/receipts';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useStoreState } from '../../store/useStore';

export interface ReceiptFormTarget {
  kind: 'receipt' | 'refund';
  /** The receipt or refund to edit. Without it, the form adds one. */
  receipt?: Receipt;
}

export interface ReceiptFormOptions extends ReceiptFormTarget {
  payment: PaymentEntry;
  onSubmit: (change: PaymentChange) => void;
}

export function useReceiptForm({ payment, kind, receipt, onSubmit }: ReceiptFormOptions) {
  const { generateId, haptics } = useServices();
  const { t } = useLocalization();
  const { currentDate } = useStoreState();
  // A second submit saves the same `id` again, so a double tap cannot add two receipts.
  const [id] = useState(() => receipt?.id ?? generateId());

  const otherReceipts = payment.receipts.filter((existing) => existing.id !== id);
  const refundableAmount = kind === 'refund' ? sumReceipts(otherReceipts) : undefined;
  const initialResolution: DifferenceResolution = payment.isWrittenOff ? 'writeOff' : 'keep';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReceiptFormSchema(currentDate, refundableAmount)),
    defaultValues: {
      amount: getInitialAmountText(payment, { kind, receipt }),
      date: receipt?.date ?? currentDate,
      resolution: initialResolution,
    },
  });
  const amountField = useController({ control, name: 'amount' }).field;
  const dateField = useController({ control, name: 'date' }).field;
  const resolutionField = useController({ control, name: 'resolution' }).field;

  const typedAmount = parseAmount(amountField.value);
  const difference =
    kind === 'receipt' && typedAmount && payment.job.status !== 'cancelled'
      ? getReceiptDifference(payment, payment.job.vatMode, { id, date: dateField.value, amount: typedAmount })
      : null;

  const submitForm = handleSubmit(
    ({ amount, date, resolution }) => {
      if (kind === 'refund') onSubmit({ kind: 'saveRefund', receipt: { id, date, amount: -amount } });
      else onSubmit({ kind: 'saveReceipt', receipt: { id, date, amount }, resolution });
    },
    () => haptics.playError(),
  );

  return {
    amountText: amountField.value,
    amountError: translateReceiptError(t, formState.errors.amount?.message),
    date: dateField.value,
    dateError: translateReceiptError(t, formState.errors.date?.message),
    resolution: resolutionField.value,
    difference,
    setAmountText: amountField.onChange,
    setDate: dateField.onChange,
    setResolution: resolutionField.onChange,
    submitForm,
  };
}

function getInitialAmountText(payment: PaymentEntry, { kind, receipt }: ReceiptFormTarget): string {
  if (receipt) return groupDigits(Math.abs(receipt.amount));
  return kind === 'receipt' ? groupDigits(payment.outstandingAmount) : '';
}
