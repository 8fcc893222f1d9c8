import { useState } from 'react';

import { validateAmount } from '../../../domain/amount';
import { calculatePercent, calculateShare, parsePercent } from '../../../domain/instalments';
import { formatAmountText } from '../../../domain/jobDraft';
import { useLocalization } from '../../../i18n/useLocalization';

export const AMOUNT_UNITS = ['won', 'percent'] as const;
type AmountUnit = (typeof AMOUNT_UNITS)[number];

export type InstalmentAmount = ReturnType<typeof useInstalmentAmount>;

/** An amount typed in won or as a percentage of `fee`. `amount` is 0 while the text is empty or invalid. */
export function useInstalmentAmount(initialAmount: number, fee: number) {
  const { t } = useLocalization();
  const [unit, setUnit] = useState<AmountUnit>('won');
  const [text, setText] = useState(formatAmountText(initialAmount));
  // It is not derived from `text`, because showing it as a rounded percentage must not change it.
  const [amount, setAmount] = useState(initialAmount);

  function changeText(nextText: string) {
    setText(nextText);
    setAmount(
      unit === 'won'
        ? (validateAmount(nextText).amount ?? 0)
        : calculateShare(fee, parsePercent(nextText) ?? 0),
    );
  }

  function changeUnit(nextUnit: AmountUnit) {
    setUnit(nextUnit);
    setText(
      nextUnit === 'won' || amount === 0 ? formatAmountText(amount) : String(calculatePercent(amount, fee)),
    );
  }

  function getError(): string | null {
    if (amount > 0) return null;
    return unit === 'percent'
      ? t('jobEditor.payday.percentInvalid')
      : (validateAmount(text).error ?? 'amountRequired');
  }

  return { unit, text, amount, error: getError(), changeText, changeUnit };
}
