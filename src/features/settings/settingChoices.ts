import { SUNDAY_INDEX } from '../../domain/dates';
import type { Settings } from '../../domain/settings';
import { NONZERO_WITHHOLDING_RATES } from '../../domain/tax';
import type { Localization } from '../../i18n/localization';

/** The settings whose value is one of a few options. */
export type ChoiceKey = 'language' | 'colorScheme' | 'firstWeekday' | 'defaultWithholdingRate';

interface Choice<Value> {
  title: string;
  subtitle?: string;
  options: { value: Value; label: string; description?: string }[];
}

export function getSettingChoices({ t, formatWeekday }: Localization): {
  [Key in ChoiceKey]: Choice<Settings[Key]>;
} {
  return {
    language: {
      title: t('settings.language'),
      // A language is named in itself, so that a user who cannot read the current one can find it.
      options: [
        { value: 'system', label: t('settings.followDevice') },
        { value: 'ko', label: '한국어' },
        { value: 'en', label: 'English' },
      ],
    },
    colorScheme: {
      title: t('settings.theme.title'),
      options: [
        { value: 'system', label: t('settings.followDevice') },
        { value: 'light', label: t('settings.theme.light') },
        { value: 'dark', label: t('settings.theme.dark') },
      ],
    },
    firstWeekday: {
      title: t('settings.firstWeekday'),
      options: [
        { value: 'sunday', label: formatWeekday(SUNDAY_INDEX) },
        { value: 'monday', label: formatWeekday(SUNDAY_INDEX + 1) },
      ],
    },
    defaultWithholdingRate: {
      title: t('settings.withholding.title'),
      subtitle: t('settings.withholding.subtitle'),
      options: NONZERO_WITHHOLDING_RATES.map((rate) => ({
        value: rate,
        label: t(`common.withholdingRates.${rate}`),
        description: t(`settings.withholding.${rate}`),
      })),
    },
  };
}
