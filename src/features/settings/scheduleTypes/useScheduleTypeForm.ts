import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { saveScheduleType } from '../../../database/commands/scheduleTypes';
import { countItemsOfType } from '../../../database/queries/scheduleTypes';
import {
  createScheduleTypeSchema,
  getPaymentFlagLock,
  type ScheduleType,
} from '../../../domain/scheduleType';
import { suggestColor } from '../../../domain/tag';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';

/** Edits `storedType`, or a new type when it is `undefined`. */
export function useScheduleTypeForm(storedType: ScheduleType | undefined, onSaved: () => void) {
  const { t, formatScheduleTypeName } = useLocalization();
  const { generateId } = useServices();
  const { scheduleTypes } = useStoreState();
  const executeCommand = useExecuteCommand();
  const [typeId] = useState(() => storedType?.id ?? generateId());
  const itemCount = useQuery(countItemsOfType, typeId);
  const typeSchema = createScheduleTypeSchema({
    existingNames: scheduleTypes.filter(({ id }) => id !== typeId).map(formatScheduleTypeName),
    duplicateMessage: t('settings.scheduleTypes.duplicate'),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typeSchema),
    defaultValues: storedType
      ? { ...storedType, name: formatScheduleTypeName(storedType) }
      : { name: '', color: suggestColor(scheduleTypes), isPayment: false },
  });

  const submitForm = handleSubmit((fields) => {
    // A preset that has its default name stores `null`, so that it follows the language.
    const hasDefaultName = fields.name === formatScheduleTypeName({ id: typeId, name: null });
    const scheduleType = { ...fields, id: typeId, name: hasDefaultName ? null : fields.name };
    if (executeCommand(saveScheduleType, scheduleType).isCommitted) onSaved();
  });

  return { control, paymentFlagLock: getPaymentFlagLock(typeId, itemCount), submitForm };
}
