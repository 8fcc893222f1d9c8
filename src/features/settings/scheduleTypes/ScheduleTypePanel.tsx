import Lock from 'lucide-react-native/icons/lock';
import { Controller } from 'react-hook-form';

import { useScheduleTypeForm } from './useScheduleTypeForm';
import type { ScheduleType } from '../../../domain/scheduleType';
import { useLocalization } from '../../../i18n/useLocalization';
import { FormActions } from '../../../ui/form/FormActions';
import { FormColorPicker } from '../../../ui/form/FormColorPicker';
import { FormTextField } from '../../../ui/form/FormTextField';
import { ListCard } from '../../../ui/ListCard';
import { Notice } from '../../../ui/Notice';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { SwitchRow } from '../../../ui/SwitchRow';

interface ScheduleTypePanelProps {
  /** The type to edit. Without it, the panel creates one. */
  scheduleType?: ScheduleType;
  onSaved: () => void;
  onDelete?: () => void;
}

export function ScheduleTypePanel({ scheduleType, onSaved, onDelete }: ScheduleTypePanelProps) {
  const { t } = useLocalization();
  const { control, paymentFlagLock, submitForm } = useScheduleTypeForm(scheduleType, onSaved);

  return (
    <SheetPanel
      title={t(scheduleType ? 'settings.scheduleTypes.editTitle' : 'settings.scheduleTypes.addTitle')}
      footer={<FormActions onSave={submitForm} onDelete={onDelete} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name')}
        placeholder={t('settings.scheduleTypes.placeholder')}
        autoFocus={!scheduleType}
        returnKeyType="done"
      />
      <FormColorPicker control={control} name="color" />
      <ListCard>
        <Controller
          control={control}
          name="isPayment"
          render={({ field }) => (
            <SwitchRow
              title={t('settings.scheduleTypes.isPayment')}
              subtitle={t('settings.scheduleTypes.isPaymentHint')}
              isOn={field.value}
              isDisabled={paymentFlagLock !== null}
              onChange={field.onChange}
            />
          )}
        />
      </ListCard>
      {paymentFlagLock && (
        <Notice
          icon={Lock}
          tone="neutral"
          message={t(`settings.scheduleTypes.paymentFlagLocks.${paymentFlagLock}`)}
        />
      )}
    </SheetPanel>
  );
}
