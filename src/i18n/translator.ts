import { createInstance, type TFunction } from 'i18next';

import { englishStrings } from './en';
import { koreanStrings } from './ko';
import type { Language } from '../domain/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

const i18next = createInstance();

// Hermes has no Intl.PluralRules, so i18next applies the English rule to both languages there.
// Korean strings therefore define `_one` as well as `_other`.
void i18next.init({
  resources: { en: { translation: englishStrings }, ko: { translation: koreanStrings } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18next.getFixedT(language);
}
