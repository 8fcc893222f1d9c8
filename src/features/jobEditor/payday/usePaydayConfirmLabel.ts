import { josa } from 'es-hangul';

import type { Payday } from '../../../domain/payday';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';

/** `Set to End of Mar`, `3월 말로 정하기` */
export function usePaydayConfirmLabel(payday: Payday): string {
  const { t, language, formatPayday } = useLocalization();
  const text = formatPayday(payday, useStoreState().currentDate);
  return t('jobEditor.payday.confirm', { payday: language === 'ko' ? josa(text, '으로/로') : text });
}
