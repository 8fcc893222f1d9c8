import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { JobText } from '../../../domain/job';
import { useLocalization } from '../../../i18n/useLocalization';
import { FieldError } from '../../../ui/form/FieldError';
import { TextInput, type TextInputProps } from '../../../ui/form/TextInput';

interface TitleFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  control: Control<JobText>;
}

export function TitleField({ control, ...inputProps }: TitleFieldProps) {
  const { t } = useLocalization();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'title' });
  return (
    <View style={styles.field}>
      <TextInput
        {...inputProps}
        ref={ref}
        label={t('jobEditor.title')}
        placeholder={t('jobEditor.titlePlaceholder')}
        variant="title"
        multiline
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        style={styles.input}
        value={value}
        onChangeText={onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 4, paddingBottom: 2 },
  input: { paddingTop: 8, paddingBottom: 6 },
});
