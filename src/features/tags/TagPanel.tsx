import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { saveTag } from '../../database/commands/tags';
import { createTagSchema, suggestColor, type Tag } from '../../domain/tag';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStoreState } from '../../store/useStore';
import { FormActions } from '../../ui/form/FormActions';
import { FormColorPicker } from '../../ui/form/FormColorPicker';
import { FormTextField } from '../../ui/form/FormTextField';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

interface TagPanelProps {
  /** The tag to edit. Without it, the panel creates one. */
  tag?: Tag;
  onSaved: (tag: Tag) => void;
  onDelete?: () => void;
  onBack?: () => void;
}

export function TagPanel({ tag, onSaved, onDelete, onBack }: TagPanelProps) {
  const { t } = useLocalization();
  const { generateId } = useServices();
  const { tags } = useStoreState();
  const executeCommand = useExecuteCommand();
  const [tagId] = useState(() => tag?.id ?? generateId());
  const tagSchema = createTagSchema({
    existingNames: tags.filter(({ id }) => id !== tagId).map(({ name }) => name),
    duplicateMessage: t('settings.tags.duplicate'),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tagSchema),
    defaultValues: tag ?? { name: '', color: suggestColor(tags) },
  });

  const submitForm = handleSubmit((fields) => {
    const savedTag = { id: tagId, ...fields };
    if (executeCommand(saveTag, savedTag).isCommitted) onSaved(savedTag);
  });

  return (
    <SheetPanel
      title={t(tag ? 'settings.tags.editTitle' : 'settings.tags.addTitle')}
      footer={<FormActions onSave={submitForm} onDelete={onDelete} />}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name')}
        placeholder={t('settings.tags.placeholder')}
        autoFocus={!tag}
        returnKeyType="done"
      />
      <FormColorPicker control={control} name="color" />
    </SheetPanel>
  );
}
