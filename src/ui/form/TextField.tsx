import { View } from 'react-native';

import { Text } from '../Text';
import { FieldError } from './FieldError';
import { TextInput, type TextInputProps } from './TextInput';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII } from '../theme/tokens';

export interface TextFieldProps extends TextInputProps {
  error?: string | null;
}

/** A labelled input with its error below it. */
export function TextField({ error, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" weight="semibold" color="secondary" style={styles.label}>
        {inputProps.label}
      </Text>
      <TextInput
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          Boolean(error) && styles.invalidInput,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
  input: {
    minHeight: 48,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.tones.overdue.text },
}));
