import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { updateRoomPreferences } from '../../../database/commands/roomPreferences';
import { catNameSchema } from '../../../domain/room/cat';
import { useLocalization } from '../../../i18n/useLocalization';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/form/FormTextField';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';

export function CatNamePanel({ catName, onSaved }: { catName: string | null; onSaved: () => void }) {
  const { t } = useLocalization();
  const executeCommand = useExecuteCommand();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(catNameSchema),
    defaultValues: { catName: catName ?? '' },
  });
  const saveName = handleSubmit((changes) => {
    if (executeCommand(updateRoomPreferences, changes).isCommitted) onSaved();
  });

  return (
    <SheetPanel title={t('room.cat.rename')} footer={<Button label={t('common.save')} onPress={saveName} />}>
      <FormTextField
        control={control}
        name="catName"
        label={t('room.cat.name')}
        placeholder={t('room.cat.namePlaceholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
    </SheetPanel>
  );
}
