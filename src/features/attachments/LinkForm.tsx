import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { linkUrlSchema } from '../../domain/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/form/FormTextField';

const linkFormSchema = z.object({ url: linkUrlSchema });

/** An invalid link blocks the job's save, so its error appears after this pause in typing. */
const ERROR_DELAY_MS = 800;

interface LinkFormProps {
  /** Called on each edit, so that saving the job keeps a pasted link. `url` is `null` while the text is empty. */
  onChange: (url: string | null) => void;
  onClose: () => void;
}

export function LinkForm({ onChange, onClose }: LinkFormProps) {
  const { t } = useLocalization();
  const { control, handleSubmit, subscribe } = useForm({
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    defaultValues: { url: '' },
    resolver: zodResolver(linkFormSchema, { error: () => t('attachments.errors.invalidLink') }),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          onChange(linkUrlSchema.safeParse(values.url).data ?? (values.url.trim() || null)),
      }),
    [subscribe, onChange],
  );

  const submitForm = handleSubmit(() => onClose());

  function cancelLink(): void {
    onChange(null);
    onClose();
  }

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
          onPress={cancelLink}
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
