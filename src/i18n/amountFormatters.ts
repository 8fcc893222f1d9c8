import type { TFunction } from 'i18next';

import { groupDigits } from '../domain/amount';
import type { Language } from '../domain/language';

/** From the largest unit to the smallest. Hermes on iOS has no compact notation in `Intl.NumberFormat`. */
const COMPACT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1_000_000_000, suffix: 'B' },
    { size: 1_000_000, suffix: 'M' },
    { size: 1_000, suffix: 'K' },
  ],
  ko: [
    { size: 100_000_000, suffix: '억' },
    { size: 10_000, suffix: '만' },
  ],
};

function getSign(amount: number): string {
  return amount < 0 ? '−' : '';
}

export function createAmountFormatters(language: Language, t: TFunction) {
  /** `1,067,000` */
  function formatNumber(amount: number): string {
    return getSign(amount) + groupDigits(Math.abs(amount));
  }

  /** `₩1,067,000`, `1,067,000원` */
  function formatAmount(amount: number): string {
    return getSign(amount) + t('common.money.amount', { digits: groupDigits(Math.abs(amount)) });
  }

  /** `2.3M`, `230만`. It keeps one decimal below ten units and has no currency sign. */
  function formatCompactAmount(amount: number): string {
    const magnitude = Math.abs(amount);
    // Rounding first moves 999,600 up to 1M, where it would otherwise be 1,000K.
    const unit = COMPACT_UNITS[language].find(({ size }) => Number(magnitude.toPrecision(3)) >= size);
    if (!unit) return formatNumber(amount);
    const unitCount = magnitude / unit.size;
    const roundedCount = unitCount < 10 ? Math.round(unitCount * 10) / 10 : Math.round(unitCount);
    return `${getSign(amount)}${roundedCount}${unit.suffix}`;
  }

  return { formatNumber, formatAmount, formatCompactAmount };
}
