import { z } from 'zod';

import { parseBusinessNumber } from './businessNumber';
import { createOptionalTextSchema, createRequiredTextSchema, type ValidationCode } from './validation';

const businessNumberSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? '' : parseBusinessNumber(text)))
  .pipe(z.string('businessNumberInvalid' satisfies ValidationCode));

export const invoiceSenderSchema = z.object({
  name: createRequiredTextSchema(40),
  bankName: createRequiredTextSchema(20),
  accountNumber: createRequiredTextSchema(30),
  /** Empty when the account is held under `name`. */
  accountHolder: createOptionalTextSchema(40),
  contact: createOptionalTextSchema(80),
  businessNumber: businessNumberSchema,
});

/** The user's own details, as invoices and reminder messages show them. */
export type InvoiceSender = z.output<typeof invoiceSenderSchema>;

export function getAccountHolder(sender: InvoiceSender): string {
  return sender.accountHolder || sender.name;
}
