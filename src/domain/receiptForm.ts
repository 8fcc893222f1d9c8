import { z } from 'zod';

import type { IsoDate } from './dates';
import { DIFFERENCE_RESOLUTIONS } from './receipts';
import { amountTextSchema } from './validation';

const RECEIPT_ERRORS = ['amountZero', 'refundTooLarge', 'dateInFuture'] as const;
type ReceiptError = (typeof RECEIPT_ERRORS)[number];

export function isReceiptError(message: string): message is ReceiptError {
  return RECEIPT_ERRORS.some((error) => error === message);
}

export const positiveAmountSchema = amountTextSchema.refine(
  (amount) => amount > 0,
  'amountZero' satisfies ReceiptError,
);

/** `amount` is positive for a refund too, which cannot exceed `refundableAmount`. */
export function createReceiptFormSchema(currentDate: IsoDate, refundableAmount = Infinity) {
  return z.object({
    amount: positiveAmountSchema.refine(
      (amount) => amount <= refundableAmount,
      'refundTooLarge' satisfies ReceiptError,
    ),
    date: z.string().refine((date) => date <= currentDate, 'dateInFuture' satisfies ReceiptError),
    resolution: z.enum(DIFFERENCE_RESOLUTIONS),
  });
}
