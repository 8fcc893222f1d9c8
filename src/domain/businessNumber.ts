import { sum } from 'es-toolkit';

const CHECK_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/**
 * Returns `text` as a business registration number (사업자등록번호) in the form `123-45-67891`, or `null`
 * when it does not have ten digits or its check digit is wrong.
 */
export function parseBusinessNumber(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s.\-‐–—−]/g, '');
  if (!/^\d{10}$/.test(digits) || calculateCheckDigit(digits) !== Number(digits[9])) return null;
  return `${digits.slice(0, 3)}-${digits.slice(3, 5)}-${digits.slice(5)}`;
}

function calculateCheckDigit(digits: string): number {
  const weightedSum = sum(CHECK_WEIGHTS.map((weight, index) => weight * Number(digits[index])));
  const ninthDigitCarry = Math.floor((Number(digits[8]) * 5) / 10);
  return (10 - ((weightedSum + ninthDigitCarry) % 10)) % 10;
}
