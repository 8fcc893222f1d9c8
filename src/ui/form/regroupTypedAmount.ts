import { groupDigits } from '../../domain/amount';

/**
 * Keeps commas between groups of three while the user types and deletes digits. Text in which the user
 * has typed or pasted anything else is returned unchanged, so that validation sees it as entered.
 */
export function regroupTypedAmount(previousText: string, nextText: string): string {
  const wasGrouped = previousText === regroupDigits(previousText);
  const hasAddedComma = countCommas(nextText) > countCommas(previousText);
  const isKeystroke = Math.abs(nextText.length - previousText.length) <= 1 && wasGrouped && !hasAddedComma;
  const canRegroup = /^\d*$/.test(nextText) || (/^[\d,]*$/.test(nextText) && isKeystroke);
  return canRegroup ? regroupDigits(nextText) : nextText;
}

function regroupDigits(text: string): string {
  return groupDigits(text.replaceAll(',', ''));
}

function countCommas(text: string): number {
  return text.split(',').length - 1;
}
