import { memoize } from 'es-toolkit';

import { createAmountFormatters } from './amountFormatters';
import { createDateFormatters } from './dateFormatters';
import type { Language } from '../domain/language';
import { isPresetTypeId, type ScheduleType } from '../domain/scheduleType';
import type { ValidationCode } from '../domain/validation';
import { common } from './en/common';
import { getTranslator } from './translator';

export type Localization = ReturnType<typeof createLocalization>;

/** Returns the translator and every formatter for `language`. */
export const getLocalization = memoize(createLocalization);

function isValidationCode(code: string): code is ValidationCode {
  return code in common.validation;
}

function createLocalization(language: Language) {
  const t = getTranslator(language);

  function formatScheduleTypeName({ id, name }: Pick<ScheduleType, 'id' | 'name'>): string {
    return name ?? (isPresetTypeId(id) ? t(`common.scheduleTypes.${id}`) : id);
  }

  /** Translates a message from `domain/validation`. Any other `message` is already translated. */
  function formatValidationError(message: string): string {
    const [code = '', limit] = message.split(':');
    return isValidationCode(code) ? t(`common.validation.${code}`, { limit }) : message;
  }

  return {
    language,
    t,
    ...createDateFormatters(language, t),
    ...createAmountFormatters(language, t),
    formatScheduleTypeName,
    formatValidationError,
  };
}
