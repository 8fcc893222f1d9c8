import { uniq } from 'es-toolkit';

import type { SeriesForm } from './useSeriesForm';
import { getYearMonth } from '../../../domain/dates';
import { MAX_OCCURRENCE_COUNT } from '../../../domain/recurrence';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/form/FieldError';
import { Text } from '../../../ui/Text';

interface SeriesFooterProps {
  form: SeriesForm;
  step: 'dates' | 'fee';
  onPress: () => void;
}

/** The result of the options of `step`, and the button that accepts it. */
export function SeriesFooter({ form, step, onPress }: SeriesFooterProps) {
  const { t, formatAmount, formatDateWithWeekday } = useLocalization();
  const { currentDate } = useStoreState();
  const { dates, fee } = form.plan;

  function describeResult(): string {
    if (step === 'dates' || !fee) {
      const date = formatDateWithWeekday(dates.at(-1) ?? currentDate, currentDate);
      return t('jobEditor.repeat.occurrences', { count: dates.length, date });
    }
    const monthCount = uniq(dates.map(getYearMonth)).length;
    const total = fee.amount * (fee.basis === 'month' ? monthCount : dates.length);
    return t('jobEditor.repeat.total', { count: monthCount, amount: formatAmount(total) });
  }

  return (
    <>
      {form.dateError ? (
        <FieldError message={t(`jobEditor.repeat.${form.dateError}`, { limit: MAX_OCCURRENCE_COUNT })} />
      ) : (
        <Text weight="semibold" color="received" align="center" aria-live="polite">
          {describeResult()}
        </Text>
      )}
      <Button
        label={
          step === 'dates'
            ? t('jobEditor.repeat.next')
            : t('jobEditor.repeat.confirm', { count: dates.length })
        }
        isDisabled={form.dateError !== null}
        onPress={onPress}
      />
    </>
  );
}
