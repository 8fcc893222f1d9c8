import type { WorkItemForm } from './useWorkItemForm';
import { suggestEndTime } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { FieldError } from '../../../ui/form/FieldError';
import { TextField } from '../../../ui/form/TextField';
import { TimeField } from '../../../ui/form/TimeField';
import { ListCard } from '../../../ui/ListCard';

interface ItemDetailFieldsProps {
  form: WorkItemForm;
  /** The field that is ready for input when the panel opens. */
  initialField: 'time' | 'location';
}

export function ItemDetailFields({ form, initialField }: ItemDetailFieldsProps) {
  const { t } = useLocalization();
  const { values, setFields } = form;
  return (
    <>
      <TextField
        label={t('jobEditor.item.location')}
        placeholder={t('jobEditor.item.locationPlaceholder')}
        autoFocus={initialField === 'location'}
        returnKeyType="done"
        value={values.location}
        error={form.locationError}
        onChangeText={(location) => setFields({ location })}
      />
      <ListCard>
        <TimeField
          label={t('jobEditor.item.startTime')}
          time={values.startTime}
          isInitiallyOpen={initialField === 'time'}
          onChange={(startTime) => setFields({ startTime })}
          onClear={() => setFields({ startTime: null, endTime: null })}
        />
        {values.startTime !== null && (
          <TimeField
            label={t('jobEditor.item.endTime')}
            time={values.endTime}
            defaultTime={suggestEndTime(values.startTime)}
            onChange={(endTime) => setFields({ endTime })}
            onClear={() => setFields({ endTime: null })}
          />
        )}
      </ListCard>
      <FieldError message={form.timeError} />
    </>
  );
}
