import { useState } from 'react';

import { ScheduleTypePanel } from './ScheduleTypePanel';
import { deleteScheduleType } from '../../../database/commands/scheduleTypes';
import { countItemsOfType } from '../../../database/queries/scheduleTypes';
import { isPresetTypeId, listReplacementTypes, type ScheduleType } from '../../../domain/scheduleType';
import { useLocalization } from '../../../i18n/useLocalization';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import { useDestructiveConfirmation } from '../../../ui/useDestructiveConfirmation';
import { ReplacementPanel } from '../ReplacementPanel';

interface StoredTypePanelProps {
  scheduleType: ScheduleType;
  onClose: () => void;
}

/** Edits `scheduleType`, or deletes it unless it is a preset. */
export function StoredTypePanel({ scheduleType, onClose }: StoredTypePanelProps) {
  const { t, formatScheduleTypeName } = useLocalization();
  const { scheduleTypes } = useStoreState();
  const typeId = scheduleType.id;
  const itemCount = useQuery(countItemsOfType, typeId);
  const executeCommand = useExecuteCommand();
  const confirmDeletion = useDestructiveConfirmation();
  const [isChoosingReplacement, setIsChoosingReplacement] = useState(false);
  const deleteTitle = t('settings.scheduleTypes.deleteTitle', { name: formatScheduleTypeName(scheduleType) });

  function commitDeletion(replacementTypeId: string | null) {
    const toast = { message: t('settings.scheduleTypes.deleted') };
    if (executeCommand(deleteScheduleType, { typeId, replacementTypeId }, toast).isCommitted) onClose();
  }

  async function requestDeletion() {
    const dialog = {
      title: deleteTitle,
      message: t('settings.scheduleTypes.unused'),
      actionLabel: t('common.delete'),
    };
    if (itemCount > 0) setIsChoosingReplacement(true);
    else if (await confirmDeletion(dialog)) commitDeletion(null);
  }

  if (!isChoosingReplacement) {
    const onDelete = isPresetTypeId(typeId) ? undefined : requestDeletion;
    return <ScheduleTypePanel scheduleType={scheduleType} onSaved={onClose} onDelete={onDelete} />;
  }
  return (
    <ReplacementPanel
      title={deleteTitle}
      subtitle={t('settings.scheduleTypes.usage', { count: itemCount })}
      replacements={listReplacementTypes(scheduleTypes, scheduleType).map((replacement) => ({
        ...replacement,
        name: formatScheduleTypeName(replacement),
      }))}
      onConfirm={commitDeletion}
      onBack={() => setIsChoosingReplacement(false)}
    />
  );
}
