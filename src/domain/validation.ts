import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { validateAmount, type AmountError } from './amount';

export type ValidationCode = AmountError | 'required' | 'tooLong' | 'businessNumberInvalid';

/** Encodes an error as a zod message, which `formatValidationError` translates. */
function createMessage(code: ValidationCode, limit?: number): string {
  return limit === undefined ? code : `${code}:${limit}`;
}

/** Trims and normalises to NFC. `maxLength` counts grapheme clusters, as the user sees characters. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => countGraphemes(text) <= maxLength, createMessage('tooLong', maxLength));
}

export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, createMessage('required'));
}

/** Converts typed text to whole won. */
export const amountTextSchema = z.string().transform((text, context) => {
  const { amount, error } = validateAmount(text);
  if (error === null) return amount;
  context.addIssue({ code: 'custom', message: createMessage(error) });
  return z.NEVER;
});
