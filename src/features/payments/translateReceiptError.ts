import type { TFunction } from 'i18next';

import { isReceiptError } from '../../domain/receiptForm';

/** Translates a message from `domain/receiptForm`, and leaves any other `message` for `FieldError`. */
export function translateReceiptError(t: TFunction, message: string | undefined): string | undefined {
  return message && isReceiptError(message) ? t(`payments.errors.${message}`) : message;
}
