import { createContext, use } from 'react';

import { getLocalization, type Localization } from './localization';
import type { Language } from '../domain/language';

export const LanguageContext = createContext<Language>('en');

export function useLocalization(): Localization {
  return getLocalization(use(LanguageContext));
}
