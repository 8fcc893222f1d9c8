export const MAX_AMOUNT = 99_999_999_999;

export type AmountError =
  | 'amountRequired'
  | 'amountNegative'
  | 'amountFractional'
  | 'amountSeparator'
  | 'amountUnitMissing'
  | 'amountUnreadable'
  | 'amountTooLarge';

export type AmountResult = { amount: number; error: null } | { amount: null; error: AmountError };

// A Korean keyboard types the won sign as a backslash.
const CURRENCY_PATTERN = /^(?:₩|\\|krw)\s*|\s*(?:원정?|won|krw|₩)$/gi;
const MISPLACED_SEPARATOR_PATTERN = /\d{4}[, ]\d|\d[, ](?!\d{3}(?!\d))\d|,(?!\d)|(?:^|\D),/;
const LARGE_UNIT_PATTERN = /^(?:([^억만]+)억)?(?:([^억만]*)만)?([^억만]*)$/;
const SMALL_UNIT_PATTERN = /^(?:(\d?)천)?(?:(\d?)백)?(?:(\d?)십)?(\d*)$/;
const DECIMAL_PATTERN = /^(\d+)\.(\d+)$/;

/** Returns the whole won in `text`, or `null` when `text` is invalid or ambiguous. */
export function parseAmount(text: string): number | null {
  return validateAmount(text).amount;
}

/** Reads `text` as people type it (`1,500,000원`, `₩1500000.00`, `150만`), or names the cause of failure. */
export function validateAmount(text: string): AmountResult {
  const numberText = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_PATTERN, '')
    .replace(/(\d)\.00?$/, '$1');

  if (numberText === '') return createFailure('amountRequired');
  if (/^[-−–(]/.test(numberText)) return createFailure('amountNegative');
  if (MISPLACED_SEPARATOR_PATTERN.test(numberText)) return createFailure('amountSeparator');

  const compactText = numberText.replace(/[, ]/g, '');
  if (/\.\d+$/.test(compactText)) return createFailure('amountFractional');
  // In speech `1억5천` is 150,000,000 and `3만5` is 35,000, which differs from their literal values.
  if (/억(?!\d{5})[^만]+$|만\d$/.test(compactText)) return createFailure('amountUnitMissing');

  const amount = parseUnits(compactText);
  if (Number.isNaN(amount)) return createFailure('amountUnreadable');
  if (amount > MAX_AMOUNT) return createFailure('amountTooLarge');
  if (!Number.isInteger(amount)) return createFailure('amountFractional');
  return { amount, error: null };
}

/** Inserts a comma between each group of three digits. */
export function groupDigits(value: number | string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

function createFailure(error: AmountError): AmountResult {
  return { amount: null, error };
}

function parseUnits(text: string): number {
  const match = LARGE_UNIT_PATTERN.exec(text);
  if (!match) return NaN;
  const [, hundredMillions = '0', tenThousands = '0', ones] = match;
  return (
    parseCoefficient(hundredMillions, 100_000_000) +
    parseCoefficient(tenThousands || '1', 10_000) +
    parseCoefficient(ones || '0', 1)
  );
}

/** Returns `text` (`150`, `1.5` or `2천5백`) times `unit`. */
function parseCoefficient(text: string, unit: number): number {
  const decimalMatch = DECIMAL_PATTERN.exec(text);
  if (decimalMatch) {
    const [, integerDigits = '', fractionDigits = ''] = decimalMatch;
    return (Number(integerDigits + fractionDigits) * unit) / 10 ** fractionDigits.length;
  }

  const match = SMALL_UNIT_PATTERN.exec(text);
  if (!match) return NaN;
  const [, thousands = '0', hundreds = '0', tens = '0', ones] = match;
  return (
    (Number(thousands || 1) * 1000 + Number(hundreds || 1) * 100 + Number(tens || 1) * 10 + Number(ones)) *
    unit
  );
}
