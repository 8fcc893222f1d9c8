import type { PaymentDelay } from '../../../domain/income/clientIncome';
import type { Localization } from '../../../i18n/localization';

/** `Usually on time`, `Usually 3 days late` */
export function formatUsualDelay({ dayCount }: PaymentDelay, t: Localization['t']): string {
  return dayCount === 0
    ? t('income.client.usuallyOnTime')
    : t('income.client.usuallyLate', { count: dayCount });
}
