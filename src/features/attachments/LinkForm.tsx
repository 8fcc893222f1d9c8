import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { linkUrlSchema } from '../../domain/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/form/FormTextField';

const linkFormSchema = z.object({ url: linkUrlSchema });

interface LinkFormProps {
  onSubmit: (url: string) => void;
  onCancel: () => void;
}

export function LinkForm({ onSubmit, onCancel }: LinkFormProps) {
  const { t } = useLocalization();
  const { control, handleSubmit } = useForm({
    defaultValues: { url: '' },
    resolver: zodResolver(linkFormSchema, { error: () => t('attachments.errors.invalidLink') }),
  });
  const submitForm = handleSubmit(({ url }) => onSubmit(url));

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="url"
        label={t('attachments.linkField')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <View style={styles.actions}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={onCancel}
        />
        <Button label={t('attachments.add.link')} size="small" style={styles.action} onPress={submitForm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingVertical: 12 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
