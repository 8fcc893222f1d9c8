import { numberToHangul } from 'es-hangul';

/**
 * Writes `amount` as Korean documents do: `일금 일백만원정`. Every unit keeps its 일, which speech omits,
 * so that no digit can be inserted before it.
 */
export function formatKoreanAmountWords(amount: number): string {
  const words = numberToHangul(amount)
    .replace(/(?<![일이삼사오육칠팔구])[십백천]/g, '일$&')
    .replace(/^만/, '일만');
  return `일금 ${words}원정`;
}
